export const tabs = [
  { id: 'home', route: 'index', href: '/', icon: 'home' },
  { id: 'chats', route: 'chats', href: '/chats', icon: 'chatbubbles' },
  { id: 'saved', route: 'saved', href: '/saved', icon: 'bookmark' },
  { id: 'circle', route: 'circle', href: '/circle', icon: 'people' },
];

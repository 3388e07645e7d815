export const kindIcons = {
  messages: 'chatbubble',
  quotes: 'receipt',
  connections: 'people',
  recommendations: 'thumbs-up',
  asks: 'help-circle',
};

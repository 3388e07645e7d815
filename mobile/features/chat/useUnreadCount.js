import { useConversations } from './queries';

export const useUnreadCount = () => useConversations().data?.pages[0].unreadCount ?? 0;

import { useUnreadCount } from '#mobile/features/chat/useUnreadCount';
import { useIncomingCount } from '#mobile/features/circle/queries';

export const useTabCounts = () => ({ chats: useUnreadCount(), circle: useIncomingCount() });

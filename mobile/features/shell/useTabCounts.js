import { useUnreadCount } from '../chat/useUnreadCount';
import { useIncomingCount } from '../circle/queries';

export const useTabCounts = () => ({ chats: useUnreadCount(), circle: useIncomingCount() });

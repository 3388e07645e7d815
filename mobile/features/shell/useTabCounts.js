import { useClaimedReferrals } from '#mobile/entities/referral/own';
import { useAskCount, useReceivedListCount } from '#mobile/features/asks/queries';
import { useUnreadCount } from '#mobile/features/chat/useUnreadCount';
import { useIncomingCount } from '#mobile/features/circle/queries';

export const useTabCounts = () => ({
  chats: useUnreadCount(),
  saved: useClaimedReferrals().length + useReceivedListCount(),
  circle: useIncomingCount() + useAskCount(),
});

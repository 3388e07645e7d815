import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects, which is no reason to fail the action.
const ignore = () => {};

export const haptics = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};

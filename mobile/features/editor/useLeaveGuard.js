import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirmDiscard } from '#mobile/components';

/** Asks before the screen closes with unsaved edits, by button, gesture or hardware key. */
export function useLeaveGuard({ unsaved, discard }) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    discard();
    navigation.dispatch(data.action);
  });
}

import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon, Text } from '#mobile/components';

const SWIPE_TO_REMOVE = 110;

export function SwipeToRemove({ id, disabled, onRemove, onSwiping, children }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const swipe = useRef(null);
  const leaving = useRef(null);

  // The list reuses this row for another professional, who must not inherit its swipe.
  useLayoutEffect(() => swipe.current.closeRowWithoutAnimation(), [id]);

  function finish() {
    leaving.current?.();
    leaving.current = null;
  }

  return (
    <SwipeRow
      ref={swipe}
      disableRightSwipe
      disableLeftSwipe={disabled}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={disabled ? Infinity : 12}
      rightActivationValue={-SWIPE_TO_REMOVE}
      rightActionValue={-width}
      restDisplacementThreshold={width / 3}
      restSpeedThreshold={width}
      useNativeDriver={Platform.OS !== 'web'}
      setScrollEnabled={(enabled) => onSwiping(!enabled)}
      onRowOpen={() => (leaving.current = onRemove)}
      onRightAction={finish}
    >
      <View
        aria-hidden
        className="m-px flex-1 flex-row items-center justify-end gap-2 rounded-card bg-danger px-6"
      >
        <Icon name="trash" tone="onDanger" />
        <Text variant="name" tone="onDanger">
          {t('remove')}
        </Text>
      </View>
      <View>{children}</View>
    </SwipeRow>
  );
}

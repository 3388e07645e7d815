import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Text as PaperText, Snackbar, useTheme } from 'react-native-paper';
import { SECOND } from '#rules/time.js';
import { layout, radii } from '#rules/tokens.js';
import { useAnnouncement } from '#mobile/hooks/useAnnouncement';
import { useTabBarOffset } from '#mobile/hooks/useBottomSpace';
import { useToasts } from '#mobile/platform/toast';
import { Tappable } from './Tappable';

// Older ones wait, and get their time once there is room.
const MOST_AT_ONCE = 3;

function Toast({ message, onUndo, action, dismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The Snackbar is a live region, which iOS doesn't have.
  useAnnouncement(Platform.OS === 'ios' && message);

  const offer = onUndo ? { title: t('undo'), run: onUndo } : action;

  function takeOffer() {
    dismiss();
    offer.run();
  }

  return (
    <Snackbar
      visible
      duration={(offer ? 8 : 4) * SECOND}
      onDismiss={dismiss}
      wrapperStyle={{ position: 'relative', paddingBottom: 0, maxWidth: layout.sheet }}
      style={{ borderRadius: radii.card, marginHorizontal: layout.gutter, marginTop: 0 }}
      contentStyle={{ marginVertical: 0 }}
    >
      <View className="flex-row items-center gap-3">
        <PaperText
          variant="bodyMedium"
          style={{ flex: 1, marginVertical: 14, color: colors.inverseOnSurface }}
        >
          {message}
        </PaperText>
        {/* The Snackbar's own button would take both halves of a double tap. */}
        {offer && (
          <Tappable
            label={offer.title}
            accessibilityHint={message}
            onPress={takeOffer}
            className="min-h-touch min-w-touch items-center justify-center"
          >
            <PaperText variant="labelLarge" style={{ color: colors.inversePrimary }}>
              {offer.title}
            </PaperText>
          </Tappable>
        )}
      </View>
    </Snackbar>
  );
}

/** Above the tab bar, and so above a form's buttons too. */
export function Toasts() {
  const { toasts } = useToasts();
  const bottom = useTabBarOffset() + layout.tabBarHeight;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 items-center" style={{ bottom }}>
      {toasts.slice(-MOST_AT_ONCE).map(({ id, ...shown }) => (
        <Toast key={id} {...shown} />
      ))}
    </View>
  );
}

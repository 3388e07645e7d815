import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radii } from '#rules/tokens.js';
import { scrollsByKeyboard } from '#mobile/constants/scrolling';
import { useBottomInset } from '#mobile/hooks/useBottomInset';
import { FloatingTabsContext } from '#mobile/hooks/useBottomSpace';
import { useColors } from '#mobile/hooks/useColors';
import { useWide } from '#mobile/hooks/useWide';
import { confirm } from '#mobile/platform/dialog';
import { claimTap } from '#mobile/platform/first-tap';
import { i18n } from '#mobile/platform/i18n';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('discard.title'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });

/** From the bottom on phones, centred on wide screens. While `dirty`, closing asks first. */
export function Sheet({
  visible = true,
  title,
  action,
  footer,
  dirty = false,
  scroll = true,
  tall = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const wide = useWide();
  if (!visible) return null;

  async function requestClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  const header = (
    <View className="flex-row items-center gap-3 border-b border-line px-4 py-3">
      <IconButton icon="close" variant="grey" label={t('close')} onPress={requestClose} />
      <Text
        variant="heading"
        testID="sheet-title"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </Text>
      {action}
    </View>
  );
  const panel = {
    width: '100%',
    maxWidth: wide ? layout.sheet : undefined,
    height: tall ? 720 : undefined,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    ...(!wide && {
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
      paddingBottom: bottom,
    }),
  };

  return (
    <Backdrop label={title} onDismiss={requestClose}>
      <View
        className={`flex-1 items-center ${wide ? 'justify-center pb-6' : 'justify-end'}`}
        style={{ paddingTop: top + 24 }}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => claimTap(event) && requestClose()}
        />
        <SheetPanel header={header} style={panel} onDragClosed={requestClose}>
          <FloatingTabsContext value={false}>
            {scroll ? (
              <ScrollView
                {...scrollsByKeyboard}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 p-4"
              >
                {children}
              </ScrollView>
            ) : (
              <View className={tall ? 'flex-1' : 'shrink'}>{children}</View>
            )}
            {footer ? <View className="gap-3 border-t border-line p-4">{footer}</View> : null}
          </FloatingTabsContext>
        </SheetPanel>
        <Overlays inSheet />
      </View>
    </Backdrop>
  );
}

import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '#rules/tokens.js';
import { scrollsByKeyboard } from '#mobile/constants/scrolling';
import { useBottomSpace } from '#mobile/hooks/useBottomSpace';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';

/** The frame of every screen: safe areas, keyboard, header, Offline banner and a capped width. */
export function Screen({
  title,
  back,
  actions,
  header,
  footer,
  updatedAt,
  scroll = false,
  fullWidth = false,
  children,
}) {
  const { top, left, right } = useSafeAreaInsets();
  const bottomSpace = useBottomSpace();
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it pads like iOS.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        role="main"
        className="flex-1 items-center bg-page"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <View className={`w-full flex-1 ${fullWidth ? '' : 'max-w-content'}`}>
          {header ??
            (title || back ? <Header title={title} back={back} actions={actions} /> : null)}
          <OfflineBanner updatedAt={updatedAt} />
          {scroll ? (
            <ScrollView
              {...scrollsByKeyboard}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                flexGrow: 1,
                gap: layout.cardGap,
                paddingTop: 4,
                paddingHorizontal: layout.gutter,
                paddingBottom: footer ? layout.gutter : bottomSpace,
              }}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? (
            <View className="gap-3 px-4 pt-3" style={{ paddingBottom: bottomSpace }}>
              {footer}
            </View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

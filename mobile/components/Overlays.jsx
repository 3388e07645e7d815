import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { SECOND } from '#rules/time.js';
import { layout, radii } from '#rules/tokens.js';
import { useAnnouncement } from '#mobile/hooks/useAnnouncement';
import { useTabBarOffset } from '#mobile/hooks/useBottomSpace';
import { useWide } from '#mobile/hooks/useWide';
import { useDialog } from '#mobile/platform/dialog';
import { dismissToast, useToast } from '#mobile/platform/toast';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Text } from './Text';

function ConfirmDialog() {
  const { t } = useTranslation();
  const { question } = useDialog();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Backdrop label={title} onDismiss={() => answer(false)}>
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
        <View className="w-full max-w-sm gap-2 rounded-sheet bg-card p-6">
          <Text variant="heading">{title}</Text>
          {message ? <Text>{message}</Text> : null}
          <View className="mt-4 flex-row flex-wrap gap-3">
            <Button
              variant="grey"
              title={cancelLabel ?? t('cancel')}
              onPress={() => answer(false)}
              className="grow"
            />
            <Button
              variant={destructive ? 'danger' : 'filled'}
              title={confirmLabel ?? t('continue')}
              onPress={() => answer(true)}
              className="grow"
            />
          </View>
        </View>
      </ScrollView>
    </Backdrop>
  );
}

function Toast() {
  const { t } = useTranslation();
  const { shown, serial } = useToast();
  const aboveTabBar = useTabBarOffset() + layout.tabBarHeight;
  const wide = useWide();
  // The Snackbar is a live region, which iOS doesn't have.
  useAnnouncement(Platform.OS === 'ios' && shown?.message);
  if (!shown) return null;
  const undo = {
    label: t('undo'),
    onPress: shown.onUndo,
    contentStyle: { minHeight: layout.touchTarget },
  };
  return (
    <Snackbar
      key={serial}
      visible
      duration={(shown.onUndo ? 8 : 4) * SECOND}
      onDismiss={dismissToast}
      action={shown.onUndo && undo}
      wrapperStyle={{
        bottom: wide ? layout.gutter : aboveTabBar,
        paddingBottom: 0,
        maxWidth: layout.sheet,
        alignSelf: 'center',
      }}
      style={{ borderRadius: radii.card, marginHorizontal: layout.gutter }}
    >
      {shown.message}
    </Snackbar>
  );
}

const useOpenSheets = create(() => ({ ids: [] }));

/**
 * The one toast and the one dialog. A native modal covers whatever is mounted at the root, so
 * each open sheet hosts them too, and only the topmost host draws.
 */
export function Overlays({ inSheet = false }) {
  const id = useId();
  useEffect(() => {
    if (!inSheet) return;
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id, inSheet]);
  const topSheet = useOpenSheets(({ ids }) => ids.at(-1));
  if (topSheet !== (inSheet ? id : undefined)) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}

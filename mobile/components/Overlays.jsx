import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { useDialog } from '#mobile/platform/dialog';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Text } from './Text';
import { Toasts } from './Toasts';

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

const useOpenSheets = create(() => ({ ids: [] }));

/**
 * The toasts and the one dialog. A native modal covers whatever is mounted at the root, so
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
      <Toasts />
      <ConfirmDialog />
    </>
  );
}

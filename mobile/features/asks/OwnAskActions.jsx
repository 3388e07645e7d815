import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, goBack, Sheet, Text } from '#mobile/components';
import { LinkToShare } from '#mobile/components/LinkToShare';
import { api } from '#mobile/platform/api';
import { formatDate } from '#mobile/platform/dates';
import { confirm } from '#mobile/platform/dialog';
import { toastError } from '#mobile/platform/toast';
import { useAskChange } from './queries';

function LinkSheet({ ask: { text, url }, onClose }) {
  const { t } = useTranslation('asks');
  return (
    <Sheet title={t('link.title')} onClose={onClose}>
      <Text variant="secondary">{t('link.text')}</Text>
      <LinkToShare
        link={url}
        message={`${text}\n${url}`}
        labels={{ code: t('link.code'), share: t('common:share'), copy: t('link.copy') }}
      />
    </Sheet>
  );
}

/** While an ask is open: its link, and Close. After that: Delete. */
export function OwnAskActions({ ask }) {
  const { t } = useTranslation('asks');
  const [isSharing, setSharing] = useState(false);
  const isOpen = ask.state === 'open';
  const ending = isOpen ? 'close' : 'remove';
  const end = useAskChange(
    () => (isOpen ? api.post(`/asks/${ask.id}/close`) : api.delete(`/asks/${ask.id}`).then(goBack)),
    { onError: toastError },
  );

  async function confirmEnd() {
    const isSure = await confirm({
      title: t(`${ending}.title`),
      message: t(`${ending}.text`),
      confirmLabel: t(`${ending}.confirm`),
      destructive: !isOpen,
    });
    if (isSure) end.mutate();
  }

  const names = ask.to.map(({ displayName }) => displayName).join(', ');
  const facts = [
    !ask.toEveryone && (names ? t('sentTo', { names }) : t('linkOnly')),
    isOpen && t('openUntil', { date: formatDate(ask.closesAt) }),
  ].filter(Boolean);
  return (
    <>
      {facts.length > 0 && (
        <Text variant="caption" numberOfLines={4}>
          {facts.join(' ')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {isOpen && (
          <Button
            small
            variant={ask.answerCount > 0 ? 'tinted' : 'filled'}
            icon="share-outline"
            title={t('link.action')}
            className="grow"
            onPress={() => setSharing(true)}
          />
        )}
        <Button
          small
          variant="outlined"
          title={t(`${ending}.action`)}
          loading={end.isPending}
          className="grow"
          onPress={confirmEnd}
        />
      </View>
      {isSharing && isOpen && <LinkSheet ask={ask} onClose={() => setSharing(false)} />}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  goBack,
  IconButton,
  PagedList,
  QueryState,
  Screen,
  Text,
} from '#mobile/components';
import { ProfessionalCard } from '#mobile/entities/professional/ProfessionalCard';
import { ReachButton } from '#mobile/entities/referral/ReachButton';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { reloadSaved } from '#mobile/entities/saved/queries';
import { contactTexts } from '#mobile/features/referrals/contact-text';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';
import { isRefusal } from '#mobile/platform/api-error';
import { confirm } from '#mobile/platform/dialog';
import { againIfUnanswered } from '#mobile/platform/retry.js';
import { useAccount } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';
import { receivedPath, reloadReceivedLists, useReceivedEntries, useReceivedList } from './received';
import { ReceivedCard } from './ReceivedLists';

function Entry({ entry: { professional, referral, note }, senderName }) {
  const { t } = useTranslation('lists');
  const sendersNote = note ? (
    <View className="rounded-control bg-fill px-3 py-2">
      <Text variant="caption">{t('received.note', { name: senderName })}</Text>
      <Text variant="secondary" tone="body">
        {note}
      </Text>
    </View>
  ) : null;
  if (professional) {
    return <ProfessionalCard professional={professional}>{sendersNote}</ProfessionalCard>;
  }
  return (
    <Card role="group" aria-label={referral.name} padded={false} className="gap-3 p-3">
      <View className="flex-row">
        <ReferredSummary referral={referral} facts={contactTexts(referral).slice(0, 1)} />
      </View>
      {sendersNote}
      <ReachButton referral={referral} variant="tinted" className="self-start" />
    </Card>
  );
}

/** Keeps or dismisses, by `call`, and goes on to Saved with the list that it gives, if any. */
function useAnswer(call) {
  const { queryClient } = useAccount();
  return useMutation({
    mutationFn: call,
    ...againIfUnanswered,
    onSuccess: (listId) => router.dismissTo({ pathname: '/saved', params: { list: listId } }),
    onError: toastError,
    onSettled: () => void reloadReceivedLists(queryClient),
  });
}

export function ReceivedListScreen() {
  const { t } = useTranslation('lists');
  const { id } = useLocalSearchParams();
  const { api, queryClient, saved } = useAccount();
  const query = useReceivedList(id);
  const entries = useReceivedEntries(id);

  const keeping = useAnswer(async () => {
    const kept = savedKinds.list.toRow(await api.post(`${receivedPath(id)}/keep`));
    await saved.learn(kept.id, kept);
    reloadSaved(queryClient);
    toast(t('received.kept', { list: kept.name }));
    return kept.id;
  });
  const dismissal = useAnswer(async () => void (await api.delete(receivedPath(id))));

  const list = isRefusal(query.error) ? null : query.data;
  if (!list) {
    return (
      <Screen back scroll title={t('received.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const senderName = list.sender.displayName;
  async function dismiss() {
    const isSure = await confirm({
      title: t('received.dismiss'),
      message: t('received.dismissText', { name: senderName }),
      confirmLabel: t('received.dismissConfirm'),
      destructive: true,
    });
    if (isSure) dismissal.mutate();
  }

  return (
    <Screen
      back
      title={t('received.title')}
      updatedAt={query.dataUpdatedAt}
      actions={
        <>
          <IconButton icon="trash-outline" label={t('received.dismiss')} onPress={dismiss} />
          <SafetyButton person={list.sender} content={{ kind: 'list', id }} onBlocked={goBack} />
        </>
      }
      footer={
        list.count > 0 && (
          <Button
            icon="bookmark"
            title={t('received.keep')}
            loading={keeping.isPending}
            onPress={() => keeping.mutate()}
          />
        )
      }
    >
      <PagedList
        query={entries}
        header={<ReceivedCard list={list} />}
        keyExtractor={({ position }) => String(position)}
        getItemType={({ professional }) => (professional ? 'professional' : 'referral')}
        renderItem={({ item }) => <Entry entry={item} senderName={senderName} />}
        empty={<EmptyState icon="eye-off" title={t('received.empty')} />}
      />
    </Screen>
  );
}

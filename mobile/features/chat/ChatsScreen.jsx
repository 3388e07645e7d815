import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { useAccount } from '#mobile/platform/session';
import { ConversationCard } from './ConversationCard';
import { chatKeys } from './keys';
import { useConversations } from './queries';
import { MESSAGE } from './sending';

/** Conversations with something unsent come first, also those that the server doesn't list yet. */
function withUnsent(listed, entries, findOpened) {
  const lastUnsent = new Map(entries.map((entry) => [entry.payload.conversationId, entry]));
  const waiting = [...lastUnsent].flatMap(([id, unsent]) => {
    const conversation = listed.find((known) => known.id === id) ?? findOpened(id);
    return conversation ? { ...conversation, unsent } : [];
  });
  return [...waiting, ...listed.filter(({ id }) => !lastUnsent.has(id))];
}

const renderItem = ({ item }) => <ConversationCard conversation={item} />;

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const { queryClient } = useAccount();
  const query = useConversations();
  const items = withUnsent(itemsOf(query.data), useOutboxEntries(MESSAGE), (id) =>
    queryClient.getQueryData(chatKeys.conversation(id)),
  );
  return (
    <Screen title={t('common:tabs.chats')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="chatbubbles"
            title={t('empty.title')}
            text={t('empty.text')}
            action={{ title: t('empty.action'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { useAccount } from '#mobile/platform/session';
import { chatList } from './unsent.js';
import { ConversationCard } from './ConversationCard';
import { chatKeys } from './keys';
import { useConversations } from './queries';
import { MESSAGE } from './sending';

const renderItem = ({ item }) => <ConversationCard conversation={item} />;

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const { queryClient } = useAccount();
  const query = useConversations();
  const items = chatList(itemsOf(query.data), useOutboxEntries(MESSAGE), (id) =>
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

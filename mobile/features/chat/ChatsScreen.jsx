import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { chatList } from './unsent.js';
import { ConversationCard } from './ConversationCard';
import { useCachedConversation, useConversations } from './queries';
import { MESSAGE } from './sending';

const renderItem = ({ item }) => <ConversationCard conversation={item} />;

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const cachedConversation = useCachedConversation();
  const query = useConversations();
  const items = chatList(itemsOf(query.data), useOutboxEntries(MESSAGE), cachedConversation);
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

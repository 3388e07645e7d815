import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchBox,
  SectionLabel,
} from '#mobile/components';
import { useFriendSearch } from '#mobile/entities/person/useFriendSearch';
import { CircleAsks } from '#mobile/features/asks/CircleAsks';
import { AddPersonSheet } from './AddPersonSheet';
import { ContactSuggestions } from './ContactSuggestions';
import { FriendRow } from './FriendRow';
import { InviteCard } from './InviteCard';
import { refreshCircle } from './queries';
import { Requests } from './Requests';

const renderFriend = ({ item }) => <FriendRow friend={item} />;

export function CircleScreen() {
  const { t } = useTranslation('circle');
  const queryClient = useQueryClient();
  const [adding, setAdding] = useState(false);
  const { query: friends, search, total, searchBox } = useFriendSearch();
  const add = () => setAdding(true);

  const header = (
    <>
      {searchBox && <SearchBox {...searchBox} />}
      {!search && (
        <>
          <InviteCard />
          <Requests direction="incoming" />
          <CircleAsks />
          <ContactSuggestions />
          <Requests direction="sent" />
          {total > 0 && <SectionLabel>{t('friends.title', { count: total })}</SectionLabel>}
        </>
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon={search ? 'search' : 'people'}
      title={search ? t('friends.noMatch', { search }) : t('friends.emptyTitle')}
      text={search ? undefined : t('friends.emptyText')}
      action={{ title: t('friends.emptyAction'), icon: 'person-add', onPress: add }}
    />
  );

  return (
    <Screen
      title={t('common:tabs.circle')}
      updatedAt={friends.dataUpdatedAt}
      actions={<IconButton icon="person-add-outline" label={t('add.title')} onPress={add} />}
    >
      <PagedList
        query={{ ...friends, refetch: () => refreshCircle(queryClient) }}
        header={header}
        empty={empty}
        renderItem={renderFriend}
      />
      {adding && <AddPersonSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

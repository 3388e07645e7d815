import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Notice,
  QueryState,
  RadioList,
  SearchBox,
  Sheet,
  SwitchRow,
  Text,
} from '#mobile/components';
import { useFriendSearch } from '#mobile/entities/person/useFriendSearch';
import { SAVED_CHANGE } from '#mobile/entities/saved/saved-changes.js';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { newId } from '#mobile/platform/ids';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { againIfUnanswered } from '#mobile/platform/retry.js';
import { useAccount } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';

function FriendPicker({ friend, onPick }) {
  const { t } = useTranslation('lists');
  const { query, search, searchBox } = useFriendSearch();
  const friends = itemsOf(query.data).map(({ person }) => person);
  const choices = () =>
    friends.length === 0 ? (
      <Text variant="secondary">{t(search ? 'send.noMatch' : 'send.noCircle')}</Text>
    ) : (
      <RadioList
        label={t('send.friend')}
        options={friends.map(({ id, displayName }) => ({ value: id, title: displayName }))}
        value={friend?.id}
        onChange={(id) => onPick(friends.find((each) => each.id === id))}
      />
    );
  return (
    <>
      {searchBox && <SearchBox onCard {...searchBox} />}
      <QueryState query={query}>{choices}</QueryState>
      {query.hasNextPage && <Text variant="caption">{t('send.more')}</Text>}
    </>
  );
}

/** The server makes the copy, so what it has not heard yet would be missing from it. */
function useIsUnsynced(list) {
  const isPartOfList = ({ payload: { row } }) =>
    row.id === list.id || list.itemIds.includes(row.id);
  return useOutboxEntries(SAVED_CHANGE).some(isPartOfList);
}

export function SendSheet({ list, onClose }) {
  const { t } = useTranslation('lists');
  const { api } = useAccount();
  const [friend, setFriend] = useState(null);
  const [withNotes, setWithNotes] = useState(false);
  const isUnsynced = useIsUnsynced(list);
  const name = friend?.displayName;
  const sending = useMutation({
    mutationFn: (body) => api.post(`/lists/${list.id}/send`, body),
    ...againIfUnanswered,
    onSuccess() {
      onClose();
      toast(t('send.sent', { name }));
    },
  });

  const footer = (
    <>
      {isUnsynced && <Notice tone="warning" text={t('send.unsynced')} />}
      <ErrorNotice error={sending.error} />
      <Button
        title={friend ? t('send.confirm', { name }) : t('send.choose')}
        disabled={!friend || isUnsynced}
        loading={sending.isPending}
        onPress={() => sending.mutate({ id: newId(), to: friend.id, withNotes })}
      />
    </>
  );
  return (
    <Sheet title={t('send.title', { list: list.name })} footer={footer} onClose={onClose}>
      <Text variant="secondary">{t('send.text')}</Text>
      <SwitchRow title={t('send.withNotes')} value={withNotes} onChange={setWithNotes} />
      <FriendPicker friend={friend} onPick={setFriend} />
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useFriends } from './friends';

const SEARCHABLE_FROM = 8;

/** The friends who match what is typed. `searchBox` is a SearchBox's props, or null for a few. */
export function useFriendSearch() {
  const { t } = useTranslation('circle');
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 200);
  const query = useFriends(search);
  const total = query.data?.pages[0].total ?? 0;
  const isSearchable = typed !== '' || search !== '' || total >= SEARCHABLE_FROM;
  const searchBox = isSearchable
    ? { value: typed, onChangeText: setTyped, placeholder: t('friends.search') }
    : null;
  return { query, search, total, searchBox };
}

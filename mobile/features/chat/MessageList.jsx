import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { layout } from '#rules/tokens.js';
import { Button, EmptyState, ErrorState, RefetchNotice } from '#mobile/components';
import { keyboardDismissMode } from '#mobile/constants/scrolling';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { emptyTranscript, hasOlder } from './transcript.js';
import { JumpToLatest } from './JumpToLatest';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { conversationRows } from './rows';
import { MESSAGE } from './sending';
import { useReadMark } from './useReadMark';
import { nameOf } from './wording';

const keyOf = ({ message }) => message.id;

// New messages leave a reader where they are, unless they are at the end already.
const NEAR_THE_END = 120;
const holdPosition = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_THE_END };

const content = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  width: '100%',
  maxWidth: layout.content,
  alignSelf: 'center',
  paddingHorizontal: layout.gutter,
  paddingVertical: 8,
};

function Beginning({ query, older }) {
  const { t } = useTranslation('chat');
  if (!query.data) return query.error && <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!hasOlder(query.data)) return null;
  return (
    <Button
      small
      variant="plain"
      title={t(older.isError ? 'olderFailed' : 'older')}
      loading={older.isPending}
      onPress={() => older.mutate()}
    />
  );
}

export function MessageList({ conversation, query, older }) {
  const { t } = useTranslation('chat');
  const list = useRef(null);
  const [selected, setSelected] = useState(null);
  const transcript = query.data ?? emptyTranscript;
  const entries = useOutboxEntries(MESSAGE);
  const rows = useMemo(
    () => conversationRows(conversation, transcript, entries),
    [conversation, transcript, entries],
  );
  const [isAtEnd, setIsAtEnd] = useState(true);
  const unreadCount = useReadMark(conversation, transcript, isAtEnd);
  const showLatest = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );

  const justQueued = rows[0]?.status === 'pending' && rows[0].message.id;
  useEffect(() => {
    if (justQueued) showLatest();
  }, [justQueued, showLatest]);

  if (query.data && rows.length === 0) {
    const name = nameOf(conversation);
    return (
      <EmptyState
        icon="chatbubble-ellipses"
        title={t('start.title')}
        text={t('start.text', { name })}
      />
    );
  }

  const loadOlder = () =>
    hasOlder(transcript) && !older.isPending && !older.isError && older.mutate();
  const renderItem = ({ item }) => (
    <MessageRow
      {...item}
      actingAs={conversation.closed ? null : conversation.role}
      professionalId={conversation.professionalId}
      clockOffset={item.message.quote ? transcript.clockOffset : 0}
      onMenu={setSelected}
    />
  );

  return (
    <View className="flex-1">
      <RefetchNotice query={query} className="m-2" />
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={20}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y <= NEAR_THE_END)}
        scrollEventThrottle={50}
        onEndReached={loadOlder}
        onEndReachedThreshold={0.5}
        ListFooterComponent={<Beginning query={query} older={older} />}
        maintainVisibleContentPosition={holdPosition}
        keyboardDismissMode={keyboardDismissMode}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={content}
      />
      {!isAtEnd && <JumpToLatest unreadCount={unreadCount} onPress={showLatest} />}
      {selected && <MessageMenu message={selected} onClose={() => setSelected(null)} />}
    </View>
  );
}

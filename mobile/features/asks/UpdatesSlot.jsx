import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstName } from '#rules/first-name.js';
import { Avatar, Card, Icon, IconButton, IconDisc, Tappable, Text } from '#mobile/components';
import { categoryOne } from '#mobile/entities/category/category';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { openSheet } from '#mobile/platform/sheets';
import { answerAsk, showAsk } from './open';
import { useMarkSeen, useUpdates } from './queries';
import { useNews } from './useNews';
import { useReminder } from './useReminder';
import { withTrade } from './wording';

const askEntry = (t, ask) => ({
  key: ask.id,
  ask,
  text: ask.text,
  ...(ask.isOwn
    ? {
        icon: 'chatbubbles',
        title: t('newAnswers', { count: ask.newAnswerCount }),
        open: () => showAsk(ask),
      }
    : {
        person: ask.author,
        title: withTrade('asks', ask.category, { name: firstName(ask.author.displayName) }),
        open: () => answerAsk(ask),
      }),
});

const reminderEntry = (t, { id, name, open, dismiss }) => ({
  key: id,
  icon: 'thumbs-up',
  title: t('reminder.title'),
  text: t('reminder.text', { name }),
  open,
  dismiss,
});

function newsEntry(t, { items, markShown, dismiss }) {
  const [{ author, category }] = items;
  const names = {
    author: firstName(author.displayName),
    ...categoryOne(category),
    count: items.length - 1,
  };
  return {
    key: 'news',
    person: author,
    title: t('news.title'),
    text: t(items.length > 1 ? 'news.several' : 'news.first', names),
    open: () => openSheet('news', { items }),
    onShown: markShown,
    dismiss,
  };
}

function Pager({ at, count, onPress }) {
  const { t } = useTranslation('asks');
  return (
    <Tappable
      repeatable
      label={t('next', { position: at + 1, total: count })}
      onPress={onPress}
      className="min-h-touch min-w-touch items-center justify-center"
    >
      <Icon name="chevron-forward" size={18} tone="brand" />
      <Text variant="caption" tone="brand" weight="semibold">
        {at + 1}/{count}
      </Text>
    </Tappable>
  );
}

/** One place above Home's first card for asks, "How did it go?" and news, shown one at a time. */
export function UpdatesSlot() {
  const { t } = useTranslation('asks');
  const updates = useUpdates();
  const reminder = useReminder(updates);
  const news = useNews(updates.data?.news);
  const isFocused = useIsFocused();
  const isNarrow = useNarrow();
  const [chosen, setChosen] = useState(null);
  const asks = updates.data?.asks ?? [];
  const entries = [
    ...asks.filter(({ isOwn }) => isOwn).map((ask) => askEntry(t, ask)),
    ...asks.filter(({ isOwn }) => !isOwn).map((ask) => askEntry(t, ask)),
    reminder && reminderEntry(t, reminder),
    news.items.length > 0 && newsEntry(t, news),
  ].filter(Boolean);
  const at = Math.max(
    0,
    entries.findIndex(({ key }) => key === chosen),
  );
  const entry = entries[at];
  useMarkSeen(entry?.ask, updates.dataUpdatedAt);
  useEffect(() => {
    if (isFocused) entry?.onShown?.();
  });
  if (!entry) return null;

  const { person, icon, title, text, open, dismiss } = entry;
  const next = () => setChosen(entries[(at + 1) % entries.length].key);
  return (
    <Card padded={false} testID="updates" className="min-h-[76px] flex-row items-center pr-1">
      <Tappable
        onPress={open}
        className="flex-1 flex-row items-center gap-3 self-stretch py-2 pl-3 pr-2"
      >
        {person ? (
          <Avatar size={44} name={person.displayName} photoUrl={person.photoUrl} />
        ) : (
          <IconDisc name={icon} size={44} />
        )}
        <View className="flex-1">
          <Text variant="label" tone="heading" numberOfLines={isNarrow ? undefined : 1}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {text}
          </Text>
        </View>
      </Tappable>
      {dismiss && (
        <IconButton
          icon="close"
          variant="plain"
          tone="secondary"
          label={t('dismiss', { title })}
          onPress={dismiss}
        />
      )}
      {entries.length > 1 && <Pager at={at} count={entries.length} onPress={next} />}
    </Card>
  );
}

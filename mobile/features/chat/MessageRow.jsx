import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteStanding } from '#rules/quotes.js';
import { Badge, IconButton, Text } from '#mobile/components';
import { formatDay } from '#mobile/platform/dates';
import { Bubble } from './Bubble';
import { linkedParts } from './LinkedText';
import { QuoteCard, quoteBadges } from './QuoteCard';
import { UnsentNote } from './UnsentNote';
import { summaryOf } from './wording';

function DayPill({ date }) {
  return (
    <View className="my-3 flex-row items-center gap-3">
      <View className="h-px flex-1 bg-line" />
      <Text
        variant="caption"
        weight="medium"
        className="overflow-hidden rounded-full bg-fill px-3 py-1"
      >
        {formatDay(date)}
      </Text>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}

function Entry({ message, status, onMenu, ...quoteProps }) {
  const { t } = useTranslation('chat');
  const text = message.quote?.description ?? (message.media ? message.text : summaryOf(message));
  const parts = useMemo(() => linkedParts(text), [text]);
  if (message.kind === 'decision') {
    return (
      <Badge {...quoteBadges[quoteStanding(message.quote)]} className="my-1 max-w-full self-center">
        {summaryOf(message)}
      </Badge>
    );
  }
  const received = status === 'received';
  const hasControls = Boolean(message.media || message.quote) || parts.some(({ href }) => href);
  const openMenu = () => onMenu(message);
  return (
    <View className={`flex-row items-center ${received ? 'justify-start' : 'justify-end'}`}>
      {message.kind === 'quote' ? (
        <QuoteCard message={message} parts={parts} status={status} {...quoteProps} />
      ) : (
        <Bubble
          message={message}
          parts={parts}
          status={status}
          onPress={received && message.kind === 'text' && !hasControls ? openMenu : null}
        />
      )}
      {/* Files, quotes and links are controls themselves, so their menu sits beside them. */}
      {received && hasControls ? (
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          tone="secondary"
          label={t('messageOptions')}
          onPress={openMenu}
        />
      ) : null}
    </View>
  );
}

export const MessageRow = memo(function MessageRow({ startsDay, ...props }) {
  const { message } = props;
  return (
    <View className="py-1">
      {startsDay && <DayPill date={message.createdAt} />}
      <Entry {...props} />
      {message.unsent && <UnsentNote {...message.unsent} />}
    </View>
  );
});

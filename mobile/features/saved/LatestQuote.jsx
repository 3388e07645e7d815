import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteStanding, quoteStands } from '#rules/quotes.js';
import { Badge, Tappable, Text } from '#mobile/components';
import { quoteBadges } from '#mobile/features/chat/QuoteCard';
import { quoteAmount } from '#mobile/features/chat/wording';
import { useNow } from '#mobile/hooks/useNow';
import { formatDate } from '#mobile/platform/dates';

export function OpensQuote({ quote, className, ...props }) {
  const open = () => router.push(`/chat/${quote.conversationId}`);
  return <Tappable onPress={open} className={`min-h-touch ${className}`} {...props} />;
}

/** The amount and the state. `className` gives their direction. */
export function QuoteAmount({ quote, className }) {
  const { t } = useTranslation('chat');
  const now = new Date(useNow());
  const state = quoteStanding(quote, now);
  return (
    <View className={`max-w-full flex-wrap items-center justify-between gap-x-2 ${className}`}>
      <Text variant="name" weight="bold" tone={quoteStands(quote, now) ? 'heading' : 'secondary'}>
        {quoteAmount(quote)}
      </Text>
      <Badge {...quoteBadges[state]}>{t(`quote.states.${state}`)}</Badge>
    </View>
  );
}

export function LatestQuote({ quote }) {
  const { t } = useTranslation('saved');
  return (
    <OpensQuote quote={quote} className="gap-0.5 rounded-control border border-line px-3 py-2">
      <QuoteAmount quote={quote} className="flex-row" />
      <Text variant="secondary" numberOfLines={2}>
        {quote.description}
      </Text>
      <Text variant="caption">{t('latestQuote', { date: formatDate(quote.createdAt) })}</Text>
    </OpensQuote>
  );
}

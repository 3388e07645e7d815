import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteStanding } from '#rules/quotes.js';
import { Badge, Tappable, Text } from '#mobile/components';
import { quoteBadges } from '#mobile/features/chat/QuoteCard';
import { quoteAmount } from '#mobile/features/chat/wording';
import { useNow } from '#mobile/hooks/useNow';
import { formatDate } from '#mobile/platform/dates';

/** The amount stands at the same place in every row, so that quotes compare at a glance. */
export function LatestQuote({ quote }) {
  const { t } = useTranslation('saved');
  const state = quoteStanding(quote, new Date(useNow()));
  const stands = state === 'sent' || state === 'accepted';
  return (
    <Tappable
      onPress={() => router.push(`/chat/${quote.conversationId}`)}
      className="min-h-touch gap-0.5 rounded-control border border-line px-3 py-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="name" weight="bold" tone={stands ? 'heading' : 'secondary'}>
          {quoteAmount(quote)}
        </Text>
        <Badge {...quoteBadges[state]}>{t(`chat:quote.states.${state}`)}</Badge>
      </View>
      <Text variant="secondary" numberOfLines={2}>
        {quote.description}
      </Text>
      <Text variant="caption">{t('latestQuote', { date: formatDate(quote.createdAt) })}</Text>
    </Tappable>
  );
}

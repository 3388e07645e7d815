import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteState } from '#rules/quotes.js';
import { Badge, Button, Card, IconDisc, Text } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { useNow } from '#mobile/hooks/useNow';
import { errorMessage, isRefusal } from '#mobile/platform/api-error';
import { formatDate, formatTime } from '#mobile/platform/dates';
import { haptics } from '#mobile/platform/haptics';
import { useAccount } from '#mobile/platform/session';
import { Stamp } from './Bubble';
import { receiveQuote } from './live';
import { quoteAmount } from './wording';

export const quoteBadges = {
  sent: { tone: 'onPill', icon: 'hourglass-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  expired: { tone: 'warning', icon: 'time' },
};

function useDecision({ id }) {
  const account = useAccount();
  return useMutation({
    mutationFn: (verb) => account.api.post(`/quotes/${id}/${verb}`),
    onSuccess(quote) {
      receiveQuote(account, quote);
      haptics.success();
    },
    // It expired, or was decided on another device: show it as it now stands.
    async onError(error) {
      const current =
        isRefusal(error) && (await account.api.get(`/quotes/${id}`).catch(() => null));
      if (current) receiveQuote(account, current);
    },
  });
}

function Decision({ quote, expired }) {
  const { t } = useTranslation('chat');
  const decision = useDecision(quote);
  const button = (verb) => ({
    small: true,
    className: 'grow',
    title: t(`quote.${verb}`),
    disabled: expired || decision.isPending,
    loading: decision.isPending && decision.variables === verb,
    onPress: () => decision.mutate(verb),
  });
  return (
    <>
      <FieldError message={decision.error && errorMessage(decision.error)} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="grey" {...button('decline')} />
        <Button {...button('accept')} />
      </View>
    </>
  );
}

/** `clockOffset` turns this device's time into the server's, by which a quote expires. */
export function QuoteCard({ message, status, mayDecide, clockOffset }) {
  const { t } = useTranslation('chat');
  const { quote } = message;
  const state = quoteState(quote, new Date(useNow() + clockOffset));
  const undecided = state === 'sent' || state === 'expired';
  const end = { date: formatDate(quote.expiresAt), time: formatTime(quote.expiresAt) };
  return (
    <Card
      role="group"
      aria-label={t('quote.title')}
      className="w-[300px] shrink gap-2 border border-line"
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <IconDisc name="receipt-outline" size={32} />
        <Text variant="label" className="grow">
          {t('quote.title')}
        </Text>
        <Badge {...quoteBadges[state]}>{t(`quote.states.${state}`)}</Badge>
      </View>
      <Text variant="title" aria-level={2} tone={state === 'expired' ? 'secondary' : 'heading'}>
        {quoteAmount(quote)}
      </Text>
      <Text selectable>{quote.description}</Text>
      {undecided && (
        <Text variant="secondary">
          {t(state === 'sent' ? 'quote.validUntil' : 'quote.wasValid', {
            ...end,
            count: quote.validDays,
          })}
        </Text>
      )}
      {undecided && mayDecide && <Decision quote={quote} expired={state === 'expired'} />}
      <Stamp message={message} status={status} tone="secondary" />
    </Card>
  );
}

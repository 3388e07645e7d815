import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteStanding } from '#rules/quotes.js';
import { Badge, Button, Card, IconDisc, Text } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { useNow } from '#mobile/hooks/useNow';
import { errorMessage } from '#mobile/platform/api-error';
import { formatDate, formatTime } from '#mobile/platform/dates';
import { confirm } from '#mobile/platform/dialog';
import { haptics } from '#mobile/platform/haptics';
import { useAccount } from '#mobile/platform/session';
import { Stamp } from './Bubble';
import { LinkedText } from './LinkedText';
import { receiveQuote } from './live';
import { RecommendButton } from './RecommendButton';
import { quoteAmount } from './wording';

export const quoteBadges = {
  sent: { tone: 'onPill', icon: 'hourglass-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  expired: { tone: 'warning', icon: 'time' },
  withdrawn: { tone: 'secondary', icon: 'arrow-undo' },
};

function useDecision({ id }) {
  const account = useAccount();
  return useMutation({
    mutationFn: (verb) => account.api.post(`/quotes/${id}/${verb}`),
    onSuccess(quote) {
      receiveQuote(account, quote);
      haptics.success();
    },
    // It expired, was decided elsewhere, or only the reply was lost: show it as it now stands.
    async onError() {
      const current = await account.api.get(`/quotes/${id}`).catch(() => null);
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

function Withdrawal({ quote }) {
  const { t } = useTranslation('chat');
  const decision = useDecision(quote);
  async function withdraw() {
    const isSure = await confirm({
      title: t('quote.withdrawQuestion'),
      message: t('quote.withdrawText'),
      confirmLabel: t('quote.withdrawConfirm'),
      destructive: true,
    });
    if (isSure) decision.mutate('withdraw');
  }
  return (
    <>
      <FieldError message={decision.error && errorMessage(decision.error)} />
      <Button
        small
        variant="grey"
        title={t('quote.withdraw')}
        loading={decision.isPending}
        onPress={withdraw}
      />
    </>
  );
}

/** `clockOffset` turns this device's time into the server's, by which a quote expires. */
export function QuoteCard({ message, parts, status, actingAs, professionalId, clockOffset }) {
  const { t } = useTranslation('chat');
  const { quote } = message;
  const state = quoteStanding(quote, new Date(useNow() + clockOffset));
  const undecided = state === 'sent' || state === 'expired';
  const isOver = state === 'expired' || state === 'withdrawn';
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
      <Text variant="title" aria-level={2} tone={isOver ? 'secondary' : 'heading'}>
        {quoteAmount(quote)}
      </Text>
      <LinkedText selectable parts={parts} />
      {undecided && (
        <Text variant="secondary">
          {t(state === 'sent' ? 'quote.validUntil' : 'quote.wasValid', {
            ...end,
            count: quote.validDays,
          })}
        </Text>
      )}
      {undecided && actingAs === 'seeker' && <Decision quote={quote} expired={isOver} />}
      {state === 'sent' && actingAs === 'professional' && <Withdrawal quote={quote} />}
      {state === 'accepted' && actingAs === 'seeker' && professionalId && (
        <RecommendButton professionalId={professionalId} quote={quote} />
      )}
      <Stamp message={message} status={status} tone="secondary" />
    </Card>
  );
}

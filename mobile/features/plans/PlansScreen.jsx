import { useTranslation } from 'react-i18next';
import { limits } from '#rules/limits.js';
import { Button, ErrorNotice, Notice, QueryState, Screen, Text } from '#mobile/components';
import { formatDate } from '#mobile/platform/dates';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { useOffline } from '#mobile/platform/reachability';
import { useAccount } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';
import { PlanCard } from './PlanCard';
import { useBuy, usePlan, useRestore } from './queries';
import { RECEIPT } from './receipts';

function PlanState({ plan }) {
  const { t } = useTranslation('plans');
  if (!plan.expiresAt) return null;
  const date = formatDate(plan.expiresAt);
  return plan.tier === 'plus' ? (
    <Notice tone="success" text={t('activeUntil', { date })} />
  ) : (
    <Notice tone="warning" text={t('lapsed', { date, count: limits.galleryImages.free })} />
  );
}

function PurchaseButtons({ plan }) {
  const { t } = useTranslation('plans');
  const offline = useOffline();
  const { outbox } = useAccount();
  const [buying, restoring] = [useBuy(), useRestore()];
  const [receipt] = useOutboxEntries(RECEIPT);
  const unable = offline || !plan.purchasesAvailable || buying.isPending || restoring.isPending;
  const error = buying.error ?? restoring.error;

  const buy = () => buying.mutate(plan.product.id);
  const restore = () =>
    restoring.mutate(undefined, {
      onSuccess: (entitlement) => toast(t(entitlement?.active ? 'restored' : 'nothingToRestore')),
    });
  const retry = receipt?.refusal && (
    <Button
      small
      variant="outlined"
      title={t('common:retry')}
      onPress={() => outbox.retry(receipt.id)}
    />
  );

  return (
    <>
      {!plan.purchasesAvailable && <Notice text={t('unavailable')} />}
      <ErrorNotice error={error} />
      {receipt && <Notice icon="time" text={t('confirming')} action={retry} />}
      <Button
        title={t('buy')}
        disabled={unable || Boolean(receipt) || plan.tier === 'plus'}
        loading={buying.isPending}
        onPress={buy}
      />
      <Button
        variant="outlined"
        title={t('restore')}
        disabled={unable}
        loading={restoring.isPending}
        onPress={restore}
      />
      {plan.purchasesAvailable && (
        <Text variant="caption" className="text-center">
          {t('renewal', { price: plan.product.price })}
        </Text>
      )}
      {plan.purchasesAvailable && plan.product.isTest && (
        <Text variant="caption" className="text-center">
          {t('testPurchase')}
        </Text>
      )}
    </>
  );
}

export function PlansScreen() {
  const { t } = useTranslation('plans');
  const query = usePlan();
  return (
    <Screen scroll back title={t('title')} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query}>
        {(plan) => (
          <>
            <PlanState plan={plan} />
            <PlanCard
              highlighted
              name={t('plus')}
              price={plan.purchasesAvailable && plan.product.price}
              period={t('perMonth')}
              current={plan.tier === 'plus'}
              benefits={[
                ['images', t('images', { count: limits.galleryImages.plus })],
                ['star', t('ordering')],
              ]}
            >
              <PurchaseButtons plan={plan} />
            </PlanCard>
            <PlanCard
              name={t('free')}
              current={plan.tier === 'free'}
              benefits={[
                ['images', t('imagesInOrder', { count: limits.galleryImages.free })],
                ['chatbubbles', t('everythingElse')],
              ]}
            />
            <Notice icon="shield-checkmark" text={t('rankNotForSale')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { limits } from '#rules/limits.js';
import { Button, Notice, QueryState, Screen, Text } from '#mobile/components';
import { errorMessage } from '#mobile/platform/api-error';
import { Billing } from '#mobile/platform/billing';
import { formatDate } from '#mobile/platform/dates';
import { useOffline } from '#mobile/platform/reachability';
import { toast } from '#mobile/platform/toast';
import { PlanCard } from './PlanCard';
import { usePlan, useRedeem } from './queries';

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
  const redeem = useRedeem();
  const restoring = redeem.variables === Billing.restore;
  const unable = offline || !plan.purchasesAvailable || redeem.isPending;

  const buy = () =>
    redeem.mutate(() => Billing.buy(plan.product.id), {
      onSuccess: (entitlement) => entitlement && toast(t('bought')),
    });
  const restore = () =>
    redeem.mutate(Billing.restore, {
      onSuccess: (entitlement) => toast(t(entitlement?.active ? 'restored' : 'nothingToRestore')),
    });

  return (
    <>
      {!plan.purchasesAvailable && <Notice text={t('unavailable')} />}
      {redeem.error && <Notice tone="danger" text={errorMessage(redeem.error)} />}
      <Button
        title={t('buy')}
        disabled={unable || plan.tier === 'plus'}
        loading={redeem.isPending && !restoring}
        onPress={buy}
      />
      <Button
        variant="outlined"
        title={t('restore')}
        disabled={unable}
        loading={redeem.isPending && restoring}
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

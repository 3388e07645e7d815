import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Text } from '#mobile/components';
import { confirm } from '#mobile/platform/dialog';
import { toast, toastError } from '#mobile/platform/toast';
import { PendingReasons } from './PendingReasons';
import { useWithdraw } from './queries';
import { RecommendationText } from './RecommendationText';

const states = {
  verified: { tone: 'success', icon: 'checkmark-circle', isActive: true },
  pending: { tone: 'warning', icon: 'time', isActive: true },
  rejected: { tone: 'danger', icon: 'close-circle', isActive: false },
  withdrawn: { tone: 'secondary', icon: 'arrow-undo', isActive: false },
};

/** The viewer's own recommendation, with its state. `heading` replaces "Your recommendation". */
export function OwnRecommendation({ recommendation, heading, onReplace }) {
  const { t } = useTranslation('recommendations');
  const withdrawal = useWithdraw();
  const { id, state } = recommendation;
  const outcome = recommendation.takenDown ? 'takenDown' : state;
  const { tone, icon, isActive } = states[state];

  async function withdraw() {
    const isSure = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.text'),
      confirmLabel: t('withdraw.action'),
      destructive: true,
    });
    if (isSure) await withdrawal.mutateAsync(id).then(() => toast(t('withdraw.done')), toastError);
  }

  return (
    <Card className="gap-3" testID="own-recommendation">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-40 flex-1">
          {heading ?? <Text variant="name">{t('yours')}</Text>}
        </View>
        <Badge tone={tone} icon={icon}>
          {t(`state.${outcome}`)}
        </Badge>
      </View>
      <RecommendationText recommendation={recommendation} />
      {state === 'pending' && <PendingReasons recommendation={recommendation} />}
      {state === 'rejected' && <Text variant="secondary">{t(outcome)}</Text>}
      {isActive && (
        <View className="flex-row flex-wrap gap-2">
          {onReplace && recommendation.spamReason !== 'taken-down' && (
            <Button
              small
              variant="tinted"
              title={t('replace')}
              className="grow"
              onPress={onReplace}
            />
          )}
          <Button
            small
            variant="grey"
            title={t('withdraw.action')}
            className="grow"
            loading={withdrawal.isPending && withdrawal.variables === id}
            onPress={withdraw}
          />
        </View>
      )}
    </Card>
  );
}

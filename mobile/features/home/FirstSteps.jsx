import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, SettingsRow, Text } from '#mobile/components';
import { ProgressBar } from '#mobile/components/ProgressBar';
import { useOwnReferrals } from '#mobile/entities/referral/own';
import { addReferral } from '#mobile/entities/referral/sheets';
import { openSheet } from '#mobile/platform/sheets';
import { useFriends } from '#mobile/entities/person/friends';
import { useCanVerifyPhone } from '#mobile/hooks/useConfig';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useMe } from '#mobile/platform/session';

const ENOUGH = 3;

function useSteps() {
  const { phoneVerified } = useMe();
  const canVerifyPhone = useCanVerifyPhone();
  const friends = itemsOf(useFriends('').data).length;
  const names = useOwnReferrals().length;
  return [
    {
      id: 'friends',
      icon: 'people',
      done: friends,
      total: ENOUGH,
      go: () => router.navigate('/circle'),
    },
    {
      id: 'names',
      icon: 'person-add',
      done: names,
      total: ENOUGH,
      go: () => addReferral({ shared: true }),
    },
    (canVerifyPhone || phoneVerified) && {
      id: 'phone',
      icon: 'call',
      done: Number(phoneVerified),
      total: 1,
      go: () => openSheet('phone'),
    },
  ].filter(Boolean);
}

const isDone = ({ done, total }) => done >= total;

function StepRow({ step }) {
  const { t } = useTranslation('referrals', { keyPrefix: 'steps' });
  const { id, icon, done, total, go } = step;
  const progress = isDone(step) ? t('done') : total > 1 && t('count', { done, total });
  return (
    <SettingsRow
      flat
      icon={icon}
      title={t(`${id}.title`)}
      text={t(`${id}.text`)}
      trailing={
        progress ? (
          <Badge tone={isDone(step) ? 'success' : 'onPill'} icon={isDone(step) && 'checkmark'}>
            {progress}
          </Badge>
        ) : (
          <Icon name="chevron-forward" size={18} />
        )
      }
      onPress={go}
    />
  );
}

/** What would fill an empty Home, and how far along the user is with each. */
export function FirstSteps() {
  const { t } = useTranslation('referrals', { keyPrefix: 'steps' });
  const steps = useSteps();
  const [done, total] = [steps.filter(isDone).length, steps.length];
  return (
    <Card role="group" aria-label={t('title')} className="gap-2">
      <Text variant="heading">{t('title')}</Text>
      <ProgressBar label={t('progress', { done, total })} number={done} total={total} />
      <View>
        {steps.map((step) => (
          <StepRow key={step.id} step={step} />
        ))}
      </View>
    </Card>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Badge, Card, ErrorNotice, IconDisc, Tappable, Text } from '#mobile/components';
import { useColors } from '#mobile/hooks/useColors';

const icons = { seeker: 'search', professional: 'hammer', newcomer: 'sparkles' };

/** The demo's one-tap accounts. `onChoose(identifier)` signs in, or fails. */
export function SampleAccounts({ sample, onChoose }) {
  const { t } = useTranslation('sign-in');
  const colors = useColors();
  const choice = useMutation({ mutationFn: (identifier) => onChoose(identifier) });
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="name">{t('sample.title', sample)}</Text>
        <Badge tone="warning" icon="flask">
          {t('sample.badge')}
        </Badge>
      </View>
      <View className="flex-row gap-2">
        {sample.accounts.map(({ role, displayName, identifier }) => (
          <Tappable
            key={role}
            label={t('sample.signInAs', { name: displayName, role: t(`sample.roles.${role}`) })}
            disabled={choice.isPending}
            onPress={() => choice.mutate(identifier)}
            className="flex-1 items-center gap-1 rounded-control bg-tint px-1 py-3"
          >
            <View className="h-9 justify-center">
              {choice.isPending && choice.variables === identifier ? (
                <ActivityIndicator aria-hidden color={colors.brand} />
              ) : (
                <IconDisc name={icons[role]} />
              )}
            </View>
            <Text variant="label" tone="heading" className="text-center">
              {t(`sample.roles.${role}`)}
            </Text>
            <Text variant="caption" tone="body" className="text-center">
              {displayName}
            </Text>
          </Tappable>
        ))}
      </View>
      <ErrorNotice error={choice.error} />
    </Card>
  );
}

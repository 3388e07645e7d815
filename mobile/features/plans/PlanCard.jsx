import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, IconDisc, Text } from '#mobile/components';

/** `benefits` are `[icon, text]` pairs. */
export function PlanCard({ name, price, period, benefits, current, highlighted, children }) {
  const { t } = useTranslation('plans');
  return (
    <Card className={`gap-3 border-2 ${highlighted ? 'border-brand' : 'border-card'}`}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading">{name}</Text>
        {current && (
          <Badge tone="success" icon="checkmark-circle">
            {t('current')}
          </Badge>
        )}
      </View>
      {price && (
        <View className="flex-row flex-wrap items-baseline gap-2">
          <Text variant="wordmark">{price}</Text>
          <Text variant="secondary">{period}</Text>
        </View>
      )}
      {benefits.map(([icon, text]) => (
        <View key={icon} className="flex-row items-center gap-3">
          <IconDisc name={icon} size={32} tone={highlighted ? 'brand' : 'secondary'} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
      {children}
    </Card>
  );
}

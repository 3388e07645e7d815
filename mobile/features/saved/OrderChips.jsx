import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '#mobile/components';

export function OrderChips({ orders, order, onOrder, grouped, onGrouped }) {
  const { t } = useTranslation('saved');
  return (
    <View className="-my-2">
      <ChipRow>
        <View role="radiogroup" aria-label={t('sortBy')} className="flex-row gap-2">
          {orders.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              title={t(`order.${choice}`)}
              selected={choice === order}
              onPress={() => onOrder(choice)}
            />
          ))}
        </View>
        <Chip title={t('group')} selected={grouped} onPress={() => onGrouped(!grouped)} />
      </ChipRow>
    </View>
  );
}

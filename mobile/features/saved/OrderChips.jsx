import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, Icon } from '#mobile/components';

export function OrderChips({ orders, order, onOrder, grouped, onGrouped }) {
  const { t } = useTranslation('saved');
  return (
    <View className="-my-2">
      <ChipRow>
        <View role="radiogroup" aria-label={t('sortBy')} className="flex-row items-center">
          <View className="pl-1 pr-2">
            <Icon name="swap-vertical" size={18} />
          </View>
          {orders.map((choice) => (
            <Chip
              key={choice}
              quiet
              role="radio"
              title={t(`order.${choice}`)}
              selected={choice === order}
              onPress={() => onOrder(choice)}
            />
          ))}
        </View>
        <Chip
          quiet
          icon="grid-outline"
          title={t('group')}
          selected={grouped}
          onPress={() => onGrouped(!grouped)}
        />
      </ChipRow>
    </View>
  );
}

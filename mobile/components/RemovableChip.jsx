import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Something that applies now, and that a tap takes away. */
export function RemovableChip({ title, icon, onRemove }) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t('removeNamed', { name: title })}
      onPress={onRemove}
      className="min-h-touch max-w-full justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-pill bg-tint py-1 pl-3 pr-2">
        {icon && <Icon name={icon} size={16} tone="brand" />}
        <Text variant="label" tone="brand" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Icon name="close" size={16} tone="brand" />
      </View>
    </Tappable>
  );
}

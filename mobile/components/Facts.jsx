import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from './Icon';
import { Text } from './Text';

export function Fact({ icon, tone, title, text }) {
  return (
    <View className="flex-row gap-3">
      <IconDisc name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="name">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </View>
    </View>
  );
}

/** A Fact for each name in `icons`, worded by the `title` and `text` under `prefix.name`. */
export function Facts({ prefix, icons, values }) {
  const { t } = useTranslation();
  return Object.entries(icons).map(([name, icon]) => (
    <Fact
      key={name}
      icon={icon}
      title={t(`${prefix}.${name}.title`, values)}
      text={t(`${prefix}.${name}.text`, values)}
    />
  ));
}

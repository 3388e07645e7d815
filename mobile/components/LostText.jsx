import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A text that gave way to a change on another device, with the choice to take it after all. */
export function LostText({ title, text, useTitle, dismissTitle, onUse, onDismiss }) {
  const { t } = useTranslation();
  return (
    <View role="status" className="gap-2 rounded-card bg-warning-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="git-compare" size={18} tone="warning" />
        <Text variant="label" tone="warning" className="flex-1">
          {title}
        </Text>
      </View>
      <Text selectable tone="heading">
        {text}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          small
          variant="outlined"
          title={dismissTitle ?? t('lost.dismiss')}
          onPress={onDismiss}
        />
        <Button small title={useTitle ?? t('lost.use')} onPress={onUse} />
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '#mobile/components';

function Key({ swatch, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-3 w-3 rounded-full border-2 ${swatch}`} />
      <Text variant="caption" tone="body" weight="medium">
        {children}
      </Text>
    </View>
  );
}

/** What the pins' colours mean, and whether any are left out. */
export function MapNotes({ count, capped, emptyText }) {
  const { t } = useTranslation('map');
  const note = capped ? t('capped', { count }) : count === 0 && emptyText;
  if (count === 0 && !note) return null;
  return (
    <View pointerEvents="none" className="absolute left-3 right-16 top-3 items-start">
      <Card padded={false} className="gap-1 px-3 py-1.5">
        {count > 0 && (
          <View className="flex-row flex-wrap gap-x-3">
            <Key swatch="border-brand bg-brand">{t('legend.circle')}</Key>
            <Key swatch="border-input-border bg-card">{t('legend.local')}</Key>
          </View>
        )}
        {note && (
          <Text role="status" variant="caption" tone="body">
            {note}
          </Text>
        )}
      </Card>
    </View>
  );
}

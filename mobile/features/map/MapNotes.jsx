import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, Text } from '#mobile/components';

const ROOM_FOR_LEGEND = 300;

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

/** What the pins' colours mean, and whether any are left out or lie `outside` the view. */
export function MapNotes({
  view: { size, covered },
  count,
  capped,
  emptyText,
  outside,
  onShowAll,
}) {
  const { t } = useTranslation('map');
  const note = capped ? t('capped', { count }) : count === 0 && emptyText;
  const hasRoom = size.height - covered.top - covered.bottom >= ROOM_FOR_LEGEND;
  const hasLegend = count > 0 && hasRoom;
  const chip = outside > 0 && (
    <Chip
      icon="expand"
      title={t('outside', { count: outside })}
      label={t('showOutside', { count: outside })}
      onPress={onShowAll}
    />
  );
  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute left-4 right-16 items-start"
        style={{ top: covered.top + (hasRoom ? 12 : 0) }}
      >
        {!hasRoom && chip}
        {(hasLegend || note) && (
          <Card padded={false} className="gap-1 px-3 py-1.5">
            {hasLegend && (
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
        )}
      </View>
      {hasRoom && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-3 items-center"
          style={{ bottom: covered.bottom + 20 }}
        >
          {chip}
        </View>
      )}
    </>
  );
}

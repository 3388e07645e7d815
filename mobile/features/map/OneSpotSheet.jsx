import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Sheet } from '#mobile/components';
import { PinRow } from './PinRow';

/** The professionals whom no zoom would part, best first. */
export function OneSpotSheet({ pins, onClose }) {
  const { t } = useTranslation('map');
  return (
    <Sheet scroll={false} title={t('oneSpot', { count: pins.length })} onClose={onClose}>
      <FlatList
        data={pins}
        contentContainerStyle={{ paddingVertical: 8 }}
        renderItem={({ item }) => <PinRow pin={item} onOpen={onClose} />}
      />
    </Sheet>
  );
}

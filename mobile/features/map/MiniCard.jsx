import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '#mobile/components';
import { ProfessionalCard } from '#mobile/entities/professional/ProfessionalCard';
import { useProfile } from '#mobile/entities/professional/queries';
import { floating, MapButton } from './MapButton';
import { PinRow } from './PinRow';

const GAP = 24;

/** The tapped pin's card. It shows what the pin knows at once, and the rest when that arrives. */
export function MiniCard({ pin, bottom, onHeight, onClose }) {
  const { t } = useTranslation('map');
  const { data: profile } = useProfile(pin.id);
  return (
    <View
      role="group"
      aria-label={t('selected')}
      pointerEvents="box-none"
      className="absolute inset-x-3 z-10 max-w-md gap-2"
      style={{ bottom: bottom + GAP }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + GAP)}
    >
      <MapButton icon="close" label={t('closeCard')} onPress={onClose} />
      <Card padded={false} style={floating}>
        {profile ? <ProfessionalCard compact professional={profile} /> : <PinRow pin={pin} />}
      </Card>
    </View>
  );
}

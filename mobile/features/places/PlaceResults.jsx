import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { distanceKm } from '#rules/distance.js';
import { formatPoint } from '#rules/map-links.js';
import {
  Bone,
  EmptyState,
  ErrorNotice,
  Icon,
  IconButton,
  IconDisc,
  Notice,
  QueryState,
  Skeleton,
  Tappable,
  Text,
} from '#mobile/components';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { isRefusal } from '#mobile/platform/api-error';

const DISTANCE_TOLD_WITHIN_KM = 300;

function PlaceRow({ place, near, onChoose, onAdjust }) {
  const { t } = useTranslation('places');
  const distanceText = useDistanceText();
  const km = near ? distanceKm(near, place) : Infinity;
  const warning =
    place.warning && t(`warnings.${place.warning}`, { distance: near && distanceText(km) });
  const away =
    km <= DISTANCE_TOLD_WITHIN_KM &&
    place.warning !== 'far' &&
    t('away', { distance: distanceText(km) });
  const notes = {
    address: t('townOnly'),
    postcode: t('postcodeArea'),
    coordinates: t('atPoint', { point: formatPoint(place, 4) }),
  };
  const details = [place.area, away].filter(Boolean).join(' · ');
  return (
    <View className="flex-row items-center gap-1">
      <Tappable
        label={place.label}
        accessibilityHint={[warning, notes[place.match]].filter(Boolean).join(' ') || undefined}
        onPress={() => onChoose(place)}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
      >
        <IconDisc name="location" />
        <View className="flex-1">
          <Text variant="name">{place.name}</Text>
          {details ? <Text variant="secondary">{details}</Text> : null}
          {warning && (
            <View className="flex-row items-center gap-1">
              <Icon name="alert-circle" size={14} tone="warning" />
              <Text variant="caption" tone="warning" weight="medium" className="shrink">
                {warning}
              </Text>
            </View>
          )}
          {notes[place.match] && (
            <Text variant="caption" tone="brand">
              {notes[place.match]}
            </Text>
          )}
        </View>
      </Tappable>
      {place.match !== 'address' && (
        <IconButton
          icon="map-outline"
          variant="plain"
          tone="secondary"
          label={t('adjust', { place: place.name })}
          onPress={() => onAdjust(place)}
        />
      )}
    </View>
  );
}

const loading = (
  <Skeleton>
    {[0, 1, 2].map((row) => (
      <Bone key={row} className="my-2 h-10" />
    ))}
  </Skeleton>
);

export function PlaceResults({ query, ...rowProps }) {
  const { t } = useTranslation('places');
  if (isRefusal(query.error)) return <ErrorNotice error={query.error} />;
  return (
    <QueryState query={query} skeleton={loading}>
      {({ items, notice }) =>
        items.length === 0 ? (
          <EmptyState icon="search" title={t('nothingTitle')} text={notice ?? t('nothingText')} />
        ) : (
          <>
            {notice && <Notice text={notice} />}
            {items.map((place) => (
              <PlaceRow
                key={`${place.label} ${place.lat} ${place.lng}`}
                place={place}
                {...rowProps}
              />
            ))}
          </>
        )
      }
    </QueryState>
  );
}

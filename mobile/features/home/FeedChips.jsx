import { ChipRow } from '#mobile/components';
import { PlaceChip } from '#mobile/features/places/PlaceChip';
import { CategoryChips } from './CategoryChips';

/** One row for where to look and for what. */
export function FeedChips({ choices, counts, shows }) {
  const { filters, radii, near, show, setNear, setCategory } = choices;
  const { mode, category } = filters;
  return (
    <ChipRow>
      {shows.place && (
        <PlaceChip
          near={near}
          onNearChange={setNear}
          radiusKm={radii[mode]}
          onRadiusChange={(radiusKm) => show(mode, radiusKm)}
          counts={counts?.[mode]}
        />
      )}
      {shows.chips && (
        <CategoryChips counts={counts?.categories} selected={category} onSelect={setCategory} />
      )}
    </ChipRow>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, RemovableChip, Text } from '#mobile/components';
import { categoryIcon, categoryNames } from '#mobile/entities/category/category';
import { shortName } from '#mobile/entities/place/short-name';

// An older server, and a feed that was kept from one, give only `categories` and `relaxed`.
function chipsOf({ categories, narrowedBy = [], place }) {
  return [
    categories.length > 0 && {
      part: 'trade',
      icon: categoryIcon(categories[0]),
      title: categoryNames(categories),
    },
    narrowedBy.length > 0 && { part: 'words', icon: 'funnel', title: narrowedBy.join(' ') },
    place && { part: 'place', icon: 'location', title: shortName(place) },
  ].filter(Boolean);
}

/** How the server read a search. Removing a chip ignores that part, and the last one clears it. */
export function SearchChips({ search, onIgnore, onClear }) {
  const { t } = useTranslation('home');
  const chips = chipsOf(search);
  if (chips.length === 0) return null;
  // Without its town, a search that is no trade's still has its words.
  const remove = (part) => (chips.length === 1 && part !== 'place' ? onClear() : onIgnore(part));
  return (
    <View
      role="group"
      aria-label={t('search.reading')}
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <Text variant="secondary" className="pl-1">
        {t(search.relaxed ? 'search.closest' : 'search.understood')}
      </Text>
      {chips.map(({ part, ...chip }) => (
        <RemovableChip key={part} {...chip} onRemove={() => remove(part)} />
      ))}
    </View>
  );
}

/** Ends a narrowed list: "3 more in Plumbing". */
export function MoreInTrade({ search, onIgnore }) {
  const { t } = useTranslation('home');
  if (!search?.more) return null;
  return (
    <Button
      variant="outlined"
      icon={categoryIcon(search.categories[0])}
      title={t('search.more', { count: search.more, categories: categoryNames(search.categories) })}
      onPress={() => onIgnore('words')}
    />
  );
}

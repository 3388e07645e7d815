import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton } from '#mobile/components';
import { useCatalogue } from '#mobile/entities/category/catalogue';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { CategoryGrid } from './CategoryGrid';

const countIn = (counts, id) => (counts ? (counts[id] ?? 0) : undefined);

/** Opens the grid of every category. The `round` one stands in for the chips, and shows the choice. */
export function AllCategories({ round = false, counts, selected, onSelect }) {
  const { t } = useTranslation('home');
  const [showsGrid, setShowsGrid] = useState(false);
  const label = t('categories.title');
  const open = () => setShowsGrid(true);

  function pick(id) {
    setShowsGrid(false);
    onSelect(id === selected ? null : id);
  }

  return (
    <>
      {round ? (
        <IconButton
          icon={selected ? categoryIcon(selected) : 'grid-outline'}
          variant={selected ? 'filled' : 'tinted'}
          label={selected ? `${label}: ${categoryName(selected)}` : label}
          onPress={open}
        />
      ) : (
        <Chip icon="grid" title={t('categories.all')} label={label} onPress={open} />
      )}
      {showsGrid && (
        <CategoryGrid
          countOf={(id) => countIn(counts, id)}
          selected={selected}
          onPick={pick}
          onClose={() => setShowsGrid(false)}
        />
      )}
    </>
  );
}

/** The categories in which the viewer has somebody to trust. The grid holds them all. */
export const CategoryChips = memo(function CategoryChips({ counts, selected, onSelect }) {
  const { t } = useTranslation('home');
  // A choice that was made elsewhere moves to the front, where it can be seen.
  const [tapped, setTapped] = useState(null);
  const [leading, setLeading] = useState(selected);
  if (selected && selected !== tapped && selected !== leading) setLeading(selected);

  const { items } = useCatalogue();
  const ids = new Set([leading, ...items.map(({ id }) => id), ...Object.keys(counts ?? {})]);
  const offered = [...ids].filter((id) => id && (counts?.[id] > 0 || id === selected));

  function toggle(id) {
    setTapped(id === selected ? null : id);
    onSelect(id === selected ? null : id);
  }

  return (
    <>
      <AllCategories counts={counts} selected={selected} onSelect={onSelect} />
      {offered.map((id) => {
        const [name, count] = [categoryName(id), countIn(counts, id)];
        return (
          <Chip
            key={id}
            icon={categoryIcon(id)}
            title={name}
            label={counts && t('categories.label', { name, count })}
            count={count || undefined}
            selected={id === selected}
            onPress={() => toggle(id)}
          />
        );
      })}
    </>
  );
});

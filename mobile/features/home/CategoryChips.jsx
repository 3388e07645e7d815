import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '#mobile/components';
import { useCatalogue } from '#mobile/entities/category/catalogue';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { CategoryGrid } from './CategoryGrid';

/** The categories in which the viewer has somebody to trust. The grid holds them all. */
export function CategoryChips({ counts, selected, onSelect }) {
  const { t } = useTranslation('home');
  const [showsGrid, setShowsGrid] = useState(false);
  // A choice from the grid moves to the front, where it can be seen.
  const [leading, setLeading] = useState(selected);

  const { items } = useCatalogue();
  const ids = new Set([...items.map(({ id }) => id), ...Object.keys(counts ?? {})]);
  const offered = [...ids].filter((id) => counts?.[id] > 0 || id === selected);
  const ordered = [
    ...offered.filter((id) => id === leading),
    ...offered.filter((id) => id !== leading),
  ];
  const countOf = (id) => (counts ? (counts[id] ?? 0) : undefined);
  const toggle = (id) => onSelect(id === selected ? null : id);

  function pickFromGrid(id) {
    setShowsGrid(false);
    setLeading(id);
    toggle(id);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="grid"
          title={t('categories.all')}
          label={t('categories.title')}
          onPress={() => setShowsGrid(true)}
        />
        {ordered.map((id) => (
          <Chip
            key={id}
            icon={categoryIcon(id)}
            title={categoryName(id)}
            label={counts && t('categories.label', { name: categoryName(id), count: countOf(id) })}
            count={countOf(id) || undefined}
            selected={id === selected}
            onPress={() => toggle(id)}
          />
        ))}
      </ChipRow>
      {showsGrid && (
        <CategoryGrid
          countOf={countOf}
          selected={selected}
          onPick={pickFromGrid}
          onClose={() => setShowsGrid(false)}
        />
      )}
    </>
  );
}

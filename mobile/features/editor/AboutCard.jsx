import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categoriesIn, categoryGroups } from '#rules/categories.js';
import { limits } from '#rules/limits.js';
import { Sheet } from '#mobile/components';
import { SelectField } from '#mobile/components/SelectField';
import { TextField } from '#mobile/components/TextField';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { Choices } from './Choices';
import { EditorCard } from './EditorCard';

function CategorySheet({ value, onPick, onClose }) {
  const { t, i18n } = useTranslation('editor');
  return (
    <Sheet title={t('about.chooseCategory')} onClose={onClose}>
      {categoryGroups.map((group) => (
        <Choices
          key={group.id}
          label={group.name[i18n.language]}
          options={categoriesIn(group).map(({ id, icon }) => ({
            value: id,
            title: categoryName(id),
            icon,
          }))}
          value={value}
          onChange={onPick}
        />
      ))}
    </Sheet>
  );
}

export function AboutCard({ form }) {
  const { t } = useTranslation('editor');
  const [choosing, setChoosing] = useState(false);
  const { category, bio } = form.values;

  function pick(id) {
    form.change({ category: id });
    setChoosing(false);
  }

  return (
    <EditorCard title={t('about.title')}>
      <SelectField
        label={t('about.category')}
        placeholder={t('about.chooseCategory')}
        value={category && categoryName(category)}
        icon={category ? categoryIcon(category) : undefined}
        error={form.errors.category}
        onPress={() => setChoosing(true)}
      />
      <TextField
        multiline
        numberOfLines={6}
        label={t('about.bio')}
        placeholder={t('about.bioExample')}
        value={bio}
        max={limits.bio}
        error={form.errors.bio}
        onChangeText={(text) => form.change({ bio: text })}
      />
      {choosing && (
        <CategorySheet value={category} onPick={pick} onClose={() => setChoosing(false)} />
      )}
    </EditorCard>
  );
}

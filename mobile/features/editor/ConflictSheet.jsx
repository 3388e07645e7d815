import { useTranslation } from 'react-i18next';
import { Sheet, Text } from '#mobile/components';
import { LostText } from '#mobile/components/LostText';
import { categoryName, categoryNames } from '#mobile/entities/category/category';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';

/** Before a save replaces what another device wrote, shows that and lets the user choose. */
export function ConflictSheet({ form }) {
  const { t } = useTranslation('editor');
  const wordings = {
    category: categoryName,
    otherCategories: categoryNames,
    radiusKm: useDistanceText(),
  };
  const theirs = (name) => (wordings[name] ?? String)(form.saved[name]) || t('conflict.empty');
  return (
    <Sheet title={t('conflict.title')} onClose={form.forgetProblems}>
      <Text variant="secondary">{t('conflict.text')}</Text>
      {form.conflicts.map((name) => (
        <LostText
          key={name}
          title={t(`fields.${name}`)}
          text={theirs(name)}
          dismissTitle={t('conflict.keepMine')}
          onUse={() => form.resolve(name, { takeTheirs: true })}
          onDismiss={() => form.resolve(name, { takeTheirs: false })}
        />
      ))}
    </Sheet>
  );
}

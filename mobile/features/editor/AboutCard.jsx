import { useTranslation } from 'react-i18next';
import { limits } from '#rules/limits.js';
import { TextField } from '#mobile/components/TextField';
import { EditorCard } from './EditorCard';
import { TradesField } from './TradesField';

export function AboutCard({ form }) {
  const { t } = useTranslation('editor');
  const { bio } = form.values;
  return (
    <EditorCard title={t('about.title')}>
      <TradesField form={form} />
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
    </EditorCard>
  );
}

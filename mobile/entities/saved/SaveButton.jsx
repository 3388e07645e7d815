import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '#mobile/components';
import { savedKinds } from './kinds.js';
import { useSavedRow } from './queries';
import { useSavedActions } from './useSavedActions';

export function SaveButton({ professional, labelled = false, ...props }) {
  const { t } = useTranslation('saved');
  const { save, remove } = useSavedActions();
  const row = useSavedRow(professional.id);
  const item = { professionalId: professional.id, available: true, professional };
  const control = {
    icon: row ? 'bookmark' : 'bookmark-outline',
    label: t(row ? 'removeName' : 'saveName', { name: professional.displayName }),
    onPress: () => (row ? remove(row) : save(savedKinds.professional.toRow(item))),
    ...props,
  };
  return labelled ? (
    <Button
      variant={row ? 'tinted' : 'outlined'}
      title={t(row ? 'isSaved' : 'save')}
      {...control}
    />
  ) : (
    <IconButton label={control.label} {...control} />
  );
}

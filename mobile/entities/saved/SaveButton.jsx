import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '#mobile/components';
import { savedKinds } from './kinds.js';
import { useSavedRow } from './queries';
import { chooseListsFor, useSavedActions } from './useSavedActions';

/** A tap saves or removes. A long press saves and opens the lists. */
export function SaveButton({ professional, labelled = false, ...props }) {
  const { t } = useTranslation('saved');
  const { save, bookmark, remove } = useSavedActions();
  const row = useSavedRow(professional.id);
  const item = { professionalId: professional.id, available: true, professional };

  function openLists() {
    if (!row) save(savedKinds.professional.toRow(item));
    chooseListsFor(professional.id);
  }

  const control = {
    icon: row ? 'bookmark' : 'bookmark-outline',
    label: t(row ? 'removeName' : 'saveName', { name: professional.displayName }),
    onPress: () => (row ? remove(row) : bookmark(savedKinds.professional.toRow(item))),
    onLongPress: openLists,
    accessibilityActions: [{ name: 'longpress', label: t('addToList') }],
    onAccessibilityAction: openLists,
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

import { useTranslation } from 'react-i18next';
import { SettingsRow } from '#mobile/components';
import { SafetyButton } from '#mobile/features/safety/SafetyMenu';

const look = { variant: 'plain', tone: 'secondary' };

/** Report and Block, and for a friend `onRemove`, which resolves to whether it went ahead. */
export function PersonMenu({ person, onRemove }) {
  const { t } = useTranslation('circle');
  const removal = (close) => (
    <SettingsRow
      flat
      icon="person-remove"
      title={t('remove.action')}
      onPress={async () => (await onRemove()) && close()}
    />
  );
  return <SafetyButton person={person} look={look} rows={onRemove && removal} />;
}

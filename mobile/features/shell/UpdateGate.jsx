import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '#mobile/components';
import { useConfig } from '#mobile/hooks/useConfig';
import app from '#mobile/package.json';

const sortable = (version) => version.replace(/\d+/g, (part) => part.padStart(6, '0'));

/** An app that is too old for its server says so, and not a string of odd errors. */
export function UpdateGate({ children }) {
  const { t } = useTranslation();
  const oldest = useConfig().data?.oldestApp;
  if (!oldest || sortable(app.version) >= sortable(oldest)) return children;
  return (
    <Screen>
      <EmptyState icon="cloud-download" title={t('update.title')} text={t('update.text')} />
    </Screen>
  );
}

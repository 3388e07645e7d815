import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, Sheet } from '#mobile/components';
import { ReportSheet } from '#mobile/features/safety/ReportSheet';
import { useBlock } from '#mobile/features/safety/useBlock';

/** Reports a recommendation, or blocks its author. */
export function SafetyMenu({ recommendation: { id, author }, onClose }) {
  const { t } = useTranslation('recommendations');
  const { block } = useBlock();
  const [reporting, setReporting] = useState(false);
  const name = author.displayName;
  return (
    <Sheet title={t('menu.title', { name })} onClose={onClose}>
      <SettingsRow flat icon="flag" title={t('menu.report')} onPress={() => setReporting(true)} />
      <SettingsRow
        flat
        danger
        icon="ban"
        title={t('menu.block', { name })}
        onPress={async () => (await block(author)) && onClose()}
      />
      {reporting && <ReportSheet target={{ kind: 'recommendation', id }} onClose={onClose} />}
    </Sheet>
  );
}

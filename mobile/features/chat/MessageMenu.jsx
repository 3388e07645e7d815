import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsRow, Sheet } from '#mobile/components';
import { ReportSheet } from '#mobile/features/safety/ReportSheet';
import { copyText } from '#mobile/platform/clipboard';

/** What can be done with a received message. */
export function MessageMenu({ message, onClose }) {
  const { t } = useTranslation('chat');
  const [reporting, setReporting] = useState(false);
  return (
    <Sheet title={t('message')} onClose={onClose}>
      <View>
        {message.text ? (
          <SettingsRow
            flat
            icon="copy-outline"
            title={t('copy')}
            onPress={() => copyText(message.text).then(onClose)}
          />
        ) : null}
        <SettingsRow
          flat
          danger
          icon="flag-outline"
          title={t('safety:report.title.message')}
          onPress={() => setReporting(true)}
        />
      </View>
      <ReportSheet
        target={reporting ? { kind: 'message', id: message.id } : null}
        onClose={onClose}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { limits } from '#rules/limits.js';
import { LOCAL_KM } from '#rules/trust.js';
import { Card, Facts, Screen } from '#mobile/components';

const icons = {
  identifier: 'key',
  name: 'person',
  home: 'home',
  contacts: 'book',
  recommendations: 'thumbs-up',
  chats: 'chatbubbles',
  saved: 'bookmark',
  professional: 'briefcase',
  deletion: 'trash',
};
const values = { km: LOCAL_KM, lookupDays: limits.lookupDays, erasureDays: limits.erasureDays };

export function YourDataScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll back title={t('data.title')}>
      <Card className="gap-5">
        <Facts prefix="settings:data" icons={icons} values={values} />
      </Card>
    </Screen>
  );
}

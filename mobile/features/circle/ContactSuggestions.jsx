import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatIdentifier } from '#rules/identifier.js';
import { Button, Notice, SettingsRow, Skeleton } from '#mobile/components';
import { PersonRow } from '#mobile/entities/person/PersonRow';
import { api } from '#mobile/platform/api';
import { toast } from '#mobile/platform/toast';
import { useCircleChange } from './queries';
import { ShortList } from './ShortList';
import { useContactSuggestions } from './useContactSuggestions';

function SuggestionRow({ item: { name, number } }) {
  const { t } = useTranslation('circle');
  const shownNumber = formatIdentifier(number);
  const request = useCircleChange(async () => {
    const { connected } = await api.post('/connections/look-up', { identifier: number });
    toast(t(connected ? 'add.connected' : 'add.sent', { name }));
  });
  return (
    <PersonRow
      person={{ displayName: name }}
      text={shownNumber === name ? undefined : shownNumber}
      actions={
        <Button
          small
          variant="tinted"
          icon="person-add"
          title={t('contacts.connect')}
          label={t('contacts.connectLabel', { name })}
          loading={request.isPending}
          onPress={() => request.mutate()}
        />
      }
    />
  );
}

/** With `explain`, it also says why there is nothing to show. */
export function ContactSuggestions({ explain = false }) {
  const { t } = useTranslation('circle');
  const { access, ask, query } = useContactSuggestions();

  if (access === 'undecided') {
    return (
      <SettingsRow
        icon="book"
        title={t('contacts.find')}
        text={t('contacts.privacy')}
        onPress={ask}
      />
    );
  }
  if (access === 'denied' || access === 'blocked') {
    const allow = access === 'denied' ? ask : () => Linking.openSettings();
    return (
      <Notice
        text={t('contacts.denied')}
        action={<Button small variant="plain" title={t('contacts.allow')} onPress={allow} />}
      />
    );
  }
  if (access !== 'granted') return null;
  if (query.isLoading) return <Skeleton rows={1} />;
  if (explain && query.data?.items.length === 0) return <Notice text={t('contacts.nobody')} />;
  return <ShortList title={t('contacts.title')} query={query} Row={SuggestionRow} />;
}

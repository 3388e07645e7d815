import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readInviteCode } from '#rules/invite-code.js';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  goBack,
  QueryState,
  Screen,
  Text,
} from '#mobile/components';
import { api } from '#mobile/platform/api';
import { invitationQuery, useCircleChange } from './queries';

function Answer({ code, person, relation }) {
  const { t } = useTranslation('circle', { keyPrefix: 'invitation' });
  const acceptance = useCircleChange(() => api.post(`/invites/${code}/accept`));
  if (relation === 'none') {
    return (
      <>
        <Button
          icon="person-add"
          title={t('accept')}
          loading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
        />
        <Button variant="grey" title={t('notNow')} onPress={goBack} />
      </>
    );
  }
  return (
    <>
      {relation === 'connected' && (
        <Button title={t('seeTrusted')} onPress={() => router.replace(`/person/${person.id}`)} />
      )}
      <Button
        variant="outlined"
        title={t('toCircle')}
        onPress={() => router.dismissTo('/circle')}
      />
    </>
  );
}

function Invitation({ code }) {
  const { t } = useTranslation('circle', { keyPrefix: 'invitation' });
  const query = useQuery(invitationQuery(code));
  return (
    <QueryState query={query}>
      {({ person, relation }) => (
        <Card padded={false} className="w-full max-w-md gap-6 self-center p-6">
          <View className="items-center gap-2">
            <Avatar size={96} name={person.displayName} photoUrl={person.photoUrl} />
            <Text variant="heading" className="mt-2 text-center">
              {t(`${relation}.title`, { name: person.displayName })}
            </Text>
            <Text tone="secondary" className="text-center">
              {t(`${relation}.text`)}
            </Text>
          </View>
          <View className="gap-3">
            <Answer code={code} person={person} relation={relation} />
          </View>
        </Card>
      )}
    </QueryState>
  );
}

/** Opening an invitation connects nobody: that takes a tap. */
export function InvitationScreen() {
  const { t } = useTranslation('circle');
  const code = readInviteCode(useLocalSearchParams().code);
  return (
    <Screen scroll back title={t('invitation.title')}>
      {code ? (
        <Invitation code={code} />
      ) : (
        <EmptyState icon="link" title={t('invitation.broken')} text={t('common:missing.text')} />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInviteCode } from '#rules/invite-code.js';
import { Button, QueryState, Sheet, Text } from '#mobile/components';
import { LinkToShare } from '#mobile/components/LinkToShare';
import { confirm } from '#mobile/platform/dialog';
import { useOwnInvite, useRenewInvite } from './queries';

function Invitation({ invite }) {
  const { t } = useTranslation('circle', { keyPrefix: 'invite' });
  const renewal = useRenewInvite();
  const code = formatInviteCode(invite.code);

  async function renew() {
    const question = { title: t('renewTitle'), message: t('renewText'), confirmLabel: t('renew') };
    if (await confirm(question)) renewal.mutate();
  }

  return (
    <>
      <Text variant="secondary">{t('explanation')}</Text>
      <LinkToShare
        link={invite.url}
        message={t('message', { link: invite.url, code })}
        labels={{ code: t('qr'), share: t('share'), copy: t('copy') }}
      />
      <View className="flex-row flex-wrap items-center justify-between rounded-control bg-tint py-2 pl-4">
        <View>
          <Text variant="caption" tone="body">
            {t('code')}
          </Text>
          <Text selectable variant="name" className="tracking-widest">
            {code}
          </Text>
        </View>
        <Button
          small
          variant="plain"
          icon="refresh"
          title={t('renew')}
          loading={renewal.isPending}
          onPress={renew}
        />
      </View>
    </>
  );
}

export function InviteSheet({ onClose }) {
  const { t } = useTranslation('circle');
  const query = useOwnInvite();
  return (
    <Sheet title={t('invite.sheetTitle')} onClose={onClose}>
      <QueryState query={query}>{(invite) => <Invitation invite={invite} />}</QueryState>
    </Sheet>
  );
}

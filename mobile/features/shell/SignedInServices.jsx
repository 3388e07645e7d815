import { useEffect } from 'react';
import { useCatalogueSync } from '#mobile/entities/category/catalogue';
import { closeReferralSheet, useReferralSheet } from '#mobile/entities/referral/sheets';
import { useLiveChat } from '#mobile/features/chat/useLiveChat';
import { useLiveCircle } from '#mobile/features/circle/queries';
import { useLiveTrust } from '#mobile/features/home/useLiveTrust';
import { Banners } from '#mobile/features/notifications/Banners';
import { useSavedSync } from '#mobile/features/saved/sync';
import { i18n } from '#mobile/platform/i18n';
import { useAccount } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';
import { useLivePeople } from './useLivePeople';
import { deferred } from './deferred';

const ReferralSheets = deferred('ReferralSheets');

function OpenReferralSheet() {
  const sheet = useReferralSheet();
  // One left open belongs to the account that just left.
  useEffect(() => closeReferralSheet, []);
  return sheet.name && <ReferralSheets {...sheet} />;
}

function useUnknownChangesNotice() {
  const { length: count } = useAccount().outbox.unknown;
  useEffect(() => {
    if (count > 0) toast(i18n.t('unsent.unknown', { count }));
  }, [count]);
}

/** What runs on every screen while somebody is signed in. */
export function SignedInServices() {
  useUnknownChangesNotice();
  useCatalogueSync();
  useSavedSync();
  useLiveTrust();
  useLivePeople();
  useLiveCircle();
  useLiveChat();
  return (
    <>
      <Banners />
      <OpenReferralSheet />
    </>
  );
}

import { useEffect } from 'react';
import { useCatalogueSync } from '#mobile/entities/category/catalogue';
import { useLiveAsks } from '#mobile/features/asks/queries';
import { useLiveChat } from '#mobile/features/chat/useLiveChat';
import { useLiveCircle } from '#mobile/features/circle/queries';
import { useLiveTrust } from '#mobile/features/home/useLiveTrust';
import { Banners } from '#mobile/features/notifications/Banners';
import { useSavedSync } from '#mobile/features/saved/sync';
import { i18n } from '#mobile/platform/i18n';
import { useAccount } from '#mobile/platform/session';
import { closeSheet, useOpenSheet } from '#mobile/platform/sheets';
import { toast } from '#mobile/platform/toast';
import { useLivePeople } from './useLivePeople';
import { deferred } from './deferred';

const RootSheets = deferred('RootSheets');

function OpenSheet() {
  const sheet = useOpenSheet();
  // One left open belongs to the account that just left.
  useEffect(() => closeSheet, []);
  return sheet.name && <RootSheets {...sheet} />;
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
  useLiveAsks();
  return (
    <>
      <Banners />
      <OpenSheet />
    </>
  );
}

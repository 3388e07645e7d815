import { openSaved } from '#mobile/entities/saved/open-saved';
import '../../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { ErrorState, Screen } from '#mobile/components';
import { Overlays } from '#mobile/components/Overlays';
import { Sidebar } from '#mobile/components/TabBar';
import { Theme } from '#mobile/components/Theme';
import { useWide } from '#mobile/hooks/useWide';
import { localError } from '#mobile/platform/api-error';
import { createQueryClient } from '#mobile/platform/query-cache';
import { watchReachability } from '#mobile/platform/reachability';
import { refreshMe, startSession, useAccount, useSession } from '#mobile/platform/session';
import { dismissToasts } from '#mobile/platform/toast';
import { loadDeferred } from './deferred';
import { outboxHandlers } from './outbox-handlers';
import { RouteGuard, useGate } from './RouteGuard';
import { SignedInServices } from './SignedInServices';
import { UpdateGate } from './UpdateGate';
import { useLanguageReady } from './useLanguageReady';
import { useTabCounts } from './useTabCounts';
import { WhileFocused } from './WhileFocused';

SplashScreen.preventAutoHideAsync();

const guarded = (props) => (
  <WhileFocused>
    <RouteGuard {...props} />
  </WhileFocused>
);

// In a browser a covered screen would otherwise leave the layout, and its list lose its place.
const screenOptions = {
  headerShown: false,
  ...(Platform.OS === 'web' && { presentation: 'transparentModal' }),
};

function CountedSidebar() {
  return <Sidebar counts={useTabCounts()} />;
}

function Navigation() {
  const accountId = useAccount()?.id;
  const inside = useGate() === null;
  const wide = useWide();
  // An Undo left on screen belongs to the account that just left.
  useEffect(() => dismissToasts, [accountId]);
  return (
    <View className="flex-1 flex-row">
      {inside && wide && <CountedSidebar key={accountId} />}
      <View className="flex-1">
        <Stack screenOptions={screenOptions} screenLayout={guarded} />
        {inside && <SignedInServices key={accountId} />}
      </View>
    </View>
  );
}

export function AppFrame() {
  const hasTexts = useLanguageReady();
  const phase = useSession((session) => (hasTexts ? session.phase : 'starting'));
  const account = useAccount();
  const [visitorQueries] = useState(createQueryClient);
  const queryClient = account?.queryClient ?? visitorQueries;

  useEffect(watchReachability, []);
  useEffect(() => startSession({ outboxHandlers, openSaved }), []);
  useEffect(() => {
    if (phase === 'starting') return;
    SplashScreen.hide();
    loadDeferred(queryClient);
  }, [phase, queryClient]);

  return (
    <Theme>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <View className="flex-1 bg-page">
          {phase === 'ready' && (
            <UpdateGate>
              <Navigation />
            </UpdateGate>
          )}
          {phase === 'unreachable' && (
            <Screen>
              <ErrorState error={localError('offline')} onRetry={refreshMe} />
            </Screen>
          )}
          <Overlays />
        </View>
      </QueryClientProvider>
    </Theme>
  );
}

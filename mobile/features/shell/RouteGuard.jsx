import { router, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, useState } from 'react';
import { useOnboardingProgress } from '#mobile/hooks/useOnboardingProgress';
import { useSession } from '#mobile/platform/session';
import { rememberWantedLink, takeWantedLink } from '#mobile/platform/wanted-link';

const gates = ['welcome', 'onboarding', 'deletion-status'];

/** The one screen that a session is held at, or null when the whole app is open to it. */
export function useGate() {
  // Onboarding's last step comes after the account is complete.
  const [progress] = useOnboardingProgress();
  return useSession(({ user, deletion }) => {
    if (deletion) return 'deletion-status';
    if (!user) return 'welcome';
    return user.onboarded && !progress ? null : 'onboarding';
  });
}

// In a browser the app lives under a path, which the router puts before each address.
const base = process.env.EXPO_BASE_URL ?? '';
const withoutBase = (href) => (href.startsWith(`${base}/`) ? href.slice(base.length) : href);

// The app's own starting points are no links, and must not replace the one that is waiting.
const isLink = (href) => !['', ...gates].includes(href.slice(1).split('?')[0]);

function openWantedLink(navigation) {
  const link = takeWantedLink();
  navigation.reset({ index: 0, routes: [{ name: '(tabs)' }] });
  if (link) router.navigate(link);
}

/** Wraps every route, so a new screen needs a signed-in, onboarded user without saying so. */
export function RouteGuard({ route, navigation, children }) {
  const gate = useGate();
  const accountId = useSession((session) => session.account?.id);
  const focused = useIsFocused();
  const href = withoutBase(useUnstableGlobalHref());
  const isGate = gates.includes(route.name);
  const allowed = gate ? route.name === gate : !isGate;
  // A screen left by signing out is no link to return to, least of all for the next account.
  const [arrivedLocked] = useState(!allowed);
  const wanted = arrivedLocked && !isGate && isLink(href) ? href : null;

  useEffect(() => {
    if (allowed || !focused) return;
    // The navigator takes no action until it has finished mounting.
    const timer = setTimeout(() => {
      if (!gate) return openWantedLink(navigation);
      if (wanted) rememberWantedLink(wanted);
      navigation.reset({ index: 0, routes: [{ name: gate }] });
    });
    return () => clearTimeout(timer);
  }, [allowed, focused, gate, wanted, navigation]);

  return allowed ? <Fragment key={accountId}>{children}</Fragment> : null;
}

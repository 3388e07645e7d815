// Features register their outbox handlers on import, so unsent changes go out from any screen.
import { useLiveChat } from '../chat/useLiveChat';
import { useLiveCircle } from '../circle/queries';
import { useLiveTrust } from '../home/useLiveTrust';
import { Banners } from '../notifications/Banners';
import { useSavedSync } from '../saved/sync';

/** What runs on every screen while somebody is signed in. */
export function SignedInServices() {
  useSavedSync();
  useLiveTrust();
  useLiveCircle();
  useLiveChat();
  return <Banners />;
}

// Features register their outbox handlers on import, so unsent changes go out from any screen.
import { useSavedSync } from '../saved/sync';

/** What runs on every screen while somebody is signed in. */
export function SignedInServices() {
  useSavedSync();
  return null;
}

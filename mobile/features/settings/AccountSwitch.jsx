import { useMutation } from '@tanstack/react-query';
import { SwitchRow } from '#mobile/components';
import { toastError } from '#mobile/platform/toast';
import { changeMe } from './account';

/** A switch that is saved at once. `changes(on)` gives what to change in the account. */
export function AccountSwitch({ saved, changes, ...row }) {
  const change = useMutation({
    mutationFn: (on) => changeMe(changes(on)),
    // Quick taps then reach the server in the order in which they were made.
    scope: { id: 'account-switches' },
    onError: toastError,
  });
  return (
    <SwitchRow
      {...row}
      value={change.isPending ? change.variables : saved}
      onChange={(on) => change.mutate(on)}
    />
  );
}

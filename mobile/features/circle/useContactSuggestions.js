import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { askForContacts, contactsAccess } from '#mobile/platform/contacts';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';
import { matchContacts } from './match-contacts';
import { circleKey } from '#mobile/entities/person/friends';

const accessKey = ['contacts-access'];

// Read again on every return to the app, since the system's settings may have changed it.
const useContactsAccess = () =>
  useQuery({ queryKey: accessKey, queryFn: contactsAccess, staleTime: 0, networkMode: 'always' })
    .data;

export function useContactSuggestions() {
  const account = useAccount();
  const queryClient = useQueryClient();
  const access = useContactsAccess();
  const asking = useMutation({
    mutationFn: askForContacts,
    onSuccess: (answer) => queryClient.setQueryData(accessKey, answer),
    onError: toastError,
  });
  const query = useQuery({
    queryKey: [...circleKey, 'suggestions'],
    queryFn: async () => ({ items: await matchContacts(account) }),
    enabled: access === 'granted',
  });
  return { access, ask: () => asking.mutate(), query };
}

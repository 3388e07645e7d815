import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenModals = create(() => []);
const change = (update) => useOpenModals.setState(update, true);

/** Whether a later modal lies over this one, which then loses its role but stays in the page. */
export function useIsCovered() {
  const id = useId();
  useEffect(() => {
    change((open) => [...open, id]);
    return () => change((open) => open.filter((other) => other !== id));
  }, [id]);
  return useOpenModals((open) => open.includes(id) && open.at(-1) !== id);
}

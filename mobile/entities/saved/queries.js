import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { limits } from '#rules/limits.js';
import { api } from '#mobile/platform/api';
import { useOutboxEntries } from '#mobile/platform/outbox';
import { applyChanges, fitRows, hasProfile } from './saved-changes.js';

export const SAVED_CHANGE = 'saved';

// Each row costs the server a profile, so a longer list is renewed less often.
const FRESH_MS_PER_ROW = 100;

async function fetchAllRows({ signal }) {
  const rows = [];
  let cursor;
  do {
    const page = await api.get('/saved', { limit: limits.pageSize, cursor }, { signal });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

// Rows are matched by id, not position, so that one new save doesn't redraw and refold them all.
function keepUnchangedRows(before = [], rows) {
  const known = new Map(before.map((row) => [row.professionalId, row]));
  const kept = rows.map((row) => replaceEqualDeep(known.get(row.professionalId), row));
  const isSame = kept.length === before.length && kept.every((row, at) => row === before[at]);
  return isSame ? before : kept;
}

// The whole list is on the device, with every profile, since it must work with no signal.
export const savedQuery = {
  queryKey: ['saved'],
  queryFn: fetchAllRows,
  structuralSharing: keepUnchangedRows,
  staleTime: ({ state }) => (state.data?.length ?? 0) * FRESH_MS_PER_ROW,
  meta: { persist: 'always', shrink: fitRows, followsTrust: true },
};

// SavedSync keeps the list fresh. A button that scrolls into view only reads it.
const readOnly = { ...savedQuery, enabled: false };

function useUnsentChanges() {
  const entries = useOutboxEntries(SAVED_CHANGE);
  return useMemo(() => entries.map(({ payload }) => payload), [entries]);
}

/** The server's rows with the unsent changes laid over them, so a refetch can't undo those. */
export function useSaved() {
  const query = useQuery(readOnly);
  const changes = useUnsentChanges();
  const rows = useMemo(() => applyChanges(query.data ?? [], changes), [query.data, changes]);
  const unsentIds = useMemo(
    () => new Set(changes.map((change) => change.professionalId)),
    [changes],
  );
  return { query, rows, unsentIds };
}

export function useSavedRow(professionalId) {
  const isTarget = (item) => item.professionalId === professionalId;
  const { data = [] } = useQuery({ ...readOnly, select: (rows) => rows.filter(isTarget) });
  return applyChanges(data, useUnsentChanges().filter(isTarget))[0];
}

/** A saved professional's profile as last loaded, which lets it open offline. */
export function useSavedProfile(idOrSlug) {
  const { query, rows } = useSaved();
  const row = rows.find(({ professional }) =>
    [professional?.id, professional?.slug].includes(idOrSlug),
  );
  return row && hasProfile(row)
    ? { profile: row.professional, updatedAt: query.dataUpdatedAt }
    : null;
}

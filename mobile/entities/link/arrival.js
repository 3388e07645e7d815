import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { handedFields, handoverKey } from '#rules/handover.js';
import { api } from '#mobile/platform/api';
import { readJson, removeKeys } from '#mobile/platform/storage';
import { peekWantedLink } from '#mobile/platform/wanted-link';

const linkPath = /^\/(invite|claim|recommend|ask)\/[\w-]+/;

const once = {
  staleTime: Infinity,
  gcTime: 0,
  refetchOnMount: 'always',
  networkMode: 'always',
  retry: false,
};

const readHandover = async (path) => handedFields(await readJson(handoverKey(path)), Date.now());

/** What the visitor typed on the link page at `path`, as `data`, or null. */
export const useHandover = (path) =>
  useQuery({ ...once, queryKey: ['handover', path], queryFn: () => readHandover(path) });

/** Call it once what was typed has been sent or discarded. */
export const forgetHandover = (path) => removeKeys([handoverKey(path)]).catch(() => {});

async function readArrival() {
  const [path, kind] = (await peekWantedLink())?.match(linkPath) ?? [];
  if (!path) return null;
  const [reason, typed] = await Promise.all([
    api.get(`/links${path}`).catch(() => null),
    readHandover(path),
  ]);
  return {
    kind,
    typed,
    headline: reason?.headline,
    name: typed?.displayName ?? reason?.suggestedName,
  };
}

/** The link that brought a visitor here: its `kind` and `headline`, and their likely `name`. */
export function useArrival() {
  const { language } = useTranslation().i18n;
  return useQuery({ ...once, queryKey: ['arrival', language], queryFn: readArrival });
}

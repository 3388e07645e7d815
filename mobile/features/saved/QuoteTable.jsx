import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#mobile/components';
import { nameOf } from '#mobile/entities/saved/kinds.js';
import { OpensQuote, QuoteAmount } from './LatestQuote';
import { sortSaved } from './saved-search.js';

const MOST_COMPARED = 5;

/** The lowest quotes of a list, one to a line, since whole rows are too tall to compare. */
export function QuoteTable({ rows }) {
  const { t } = useTranslation('saved');
  const quoted = rows.filter((row) => row.latestQuote);
  if (quoted.length < 2) return null;
  const lowest = sortSaved(quoted, 'quote').slice(0, MOST_COMPARED);
  return (
    <View role="group" aria-label={t('quotes')} className="rounded-control bg-card px-3">
      {lowest.map((row, at) => (
        <OpensQuote
          key={row.id}
          quote={row.latestQuote}
          className={`flex-row flex-wrap items-center gap-x-2 py-1 ${at > 0 ? 'border-t border-line' : ''}`}
          style={{ alignContent: 'center' }}
        >
          <Text variant="secondary" tone="body" className="min-w-20 flex-1">
            {nameOf(row)}
          </Text>
          <QuoteAmount quote={row.latestQuote} className="flex-row-reverse" />
        </OpensQuote>
      ))}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#mobile/components';
import { FriendsWords } from '#mobile/entities/professional/ProfessionalCard';

// A match has two lines, so a late one needs the text before it cut short.
const LETTERS_BEFORE = 30;

const icons = {
  service: 'pricetag-outline',
  bio: 'person-outline',
  recommendation: 'chatbubble-ellipses-outline',
};

/** A match's text from shortly before its first mark, with the marked words picked out. */
function MarkedText({ match: { text, marks = [] } }) {
  const firstAt = marks[0]?.[0] ?? 0;
  const from = firstAt > LETTERS_BEFORE ? text.lastIndexOf(' ', firstAt - LETTERS_BEFORE) + 1 : 0;
  const marked = marks.flatMap(([start, end], at) => [
    text.slice(marks[at - 1]?.[1] ?? from, start),
    <Text key={start} variant="label" tone="brand">
      {text.slice(start, end)}
    </Text>,
  ]);
  return [from > 0 && '…', ...marked, text.slice(marks.at(-1)?.[1] ?? 0)];
}

function MatchLine({ match }) {
  const { t } = useTranslation('home');
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-fill px-3 py-2">
      <Icon name={icons[match.source]} size={16} />
      <Text variant="secondary" tone="body" numberOfLines={2} className="flex-1">
        {match.authorName ? `${match.authorName}:` : t(`search.source.${match.source}`)}{' '}
        <MarkedText match={match} />
      </Text>
    </View>
  );
}

/** The friend's words, and where the search found its own. A name or category shows already. */
export function SearchMatch({ professional }) {
  const { match, excerpt } = professional;
  const isInExcerpt = match?.source === 'recommendation' && match.text === excerpt?.text;
  return (
    <>
      <FriendsWords professional={professional}>
        {isInExcerpt ? <MarkedText match={match} /> : null}
      </FriendsWords>
      {icons[match?.source] && !isInExcerpt && <MatchLine match={match} />}
    </>
  );
}

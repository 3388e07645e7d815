import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '#mobile/components';
import { Excerpt } from '#mobile/entities/professional/Excerpt';
import { markMatches } from './mark-matches';

function Marked({ text, query }) {
  return markMatches(text, query).map((part, position) =>
    part.isMatch ? (
      <Text key={position} variant="label" tone="brand">
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

/** A name or category is on the card already, so only the other sources need showing. */
export const needsShowing = (match) => ['service', 'bio', 'recommendation'].includes(match?.source);

/** Where on a professional's profile the search found its words. */
export function SearchMatch({ match: { source, text, authorName }, query }) {
  const { t } = useTranslation('home');
  const marked = <Marked text={text} query={query} />;
  if (source === 'recommendation') return <Excerpt caption={authorName}>{marked}</Excerpt>;
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-fill px-3 py-2">
      <Icon name={source === 'service' ? 'pricetag-outline' : 'person-outline'} size={16} />
      <Text variant="secondary" tone="body" numberOfLines={2} className="flex-1">
        {t(`search.source.${source}`)} {marked}
      </Text>
    </View>
  );
}

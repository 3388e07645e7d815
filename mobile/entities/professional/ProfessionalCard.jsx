import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Tappable } from '#mobile/components';
import { SaveButton } from '#mobile/entities/saved/SaveButton';
import { Excerpt } from './Excerpt';
import { ProfessionalSummary } from './ProfessionalSummary';
import { useOpenProfile } from './queries';
import { TrustLine } from './TrustLine';

function ScoreButton({ professional, onPress }) {
  const { t } = useTranslation('profile');
  const { displayName: name, trustScore: count } = professional;
  return (
    <Tappable
      label={t('rank.open', { name, count })}
      onPress={onPress}
      className="min-h-touch min-w-touch items-center justify-center px-2"
    >
      <Badge icon="shield-checkmark" className="py-1">
        {count}
      </Badge>
    </Tappable>
  );
}

/** The friend's words that a card quotes. `children` may set them out differently. */
export function FriendsWords({ professional: { excerpt, recommenders }, children }) {
  if (!excerpt) return null;
  // The trust line names the first friend already.
  const quoted = excerpt.authorId === recommenders[0]?.id ? null : excerpt.authorName;
  return <Excerpt caption={quoted}>{children ?? excerpt.text}</Excerpt>;
}

/**
 * A professional in a list. `children` take the place of the friend's words, and `onExplain` adds
 * the score. The buttons lie outside the main one, because controls must not nest.
 */
export function ProfessionalCard({ professional, onOpen, onExplain, children }) {
  const openProfile = useOpenProfile();

  function open() {
    onOpen?.(professional);
    openProfile(professional);
  }

  return (
    <Card padded={false} testID="professional-card">
      <Tappable onPress={open} className="gap-2.5 p-3 pb-1">
        <ProfessionalSummary professional={professional} />
        {children ?? <FriendsWords professional={professional} />}
      </Tappable>
      <View className={`flex-row items-center pb-1.5 pl-3 ${onExplain ? 'pr-1' : 'pr-3'}`}>
        <TrustLine
          linksFriends
          professional={professional}
          onPress={open}
          className="min-h-touch flex-1"
        />
        {onExplain && (
          <ScoreButton professional={professional} onPress={() => onExplain(professional)} />
        )}
      </View>
      <View className="absolute right-1 top-1">
        <SaveButton variant="plain" professional={professional} />
      </View>
    </Card>
  );
}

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

/**
 * A professional in a list. `children` follow the friend's words, which `markedWords` may set out,
 * and `onExplain` adds the score. The buttons lie outside the main one: controls must not nest.
 */
export function ProfessionalCard({ professional, onOpen, onExplain, markedWords, children }) {
  const openProfile = useOpenProfile();
  const { excerpt, recommenders } = professional;
  // The trust line names the first friend already.
  const quoted = excerpt?.authorId === recommenders[0]?.id ? null : excerpt?.authorName;

  function open() {
    onOpen?.(professional);
    openProfile(professional);
  }

  return (
    <Card padded={false} testID="professional-card">
      <Tappable onPress={open} className="gap-2.5 p-3 pb-1">
        <ProfessionalSummary professional={professional} />
        {excerpt && <Excerpt caption={quoted}>{markedWords ?? excerpt.text}</Excerpt>}
        {children}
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

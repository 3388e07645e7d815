import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tappable, Text } from '#mobile/components';
import { SaveButton } from '#mobile/entities/saved/SaveButton';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { useAccount } from '#mobile/platform/session';
import { CallButton } from './CallButton';
import { Excerpt } from './Excerpt';
import { ProfessionalSummary } from './ProfessionalSummary';
import { useOpenProfile } from './queries';
import { TrustLine } from './TrustLine';
import { WorkPhoto } from './WorkPhoto';

function Score({ professional, onExplain }) {
  const { t } = useTranslation('profile');
  const { displayName: name, trustScore: score } = professional;
  const row = 'min-h-touch shrink grow flex-row items-center gap-1.5';
  const content = (
    <>
      <Icon name="shield-checkmark" size={18} tone="brand" />
      <Text variant="secondary" className="shrink">
        {`${t('rank.score')} `}
        <Text variant="label" weight="bold" tone="heading">
          {score}
        </Text>
      </Text>
    </>
  );
  if (!onExplain) return <View className={row}>{content}</View>;
  return (
    <Tappable
      label={t('rank.open', { name, score })}
      onPress={() => onExplain(professional)}
      className={row}
    >
      {content}
      <Icon name="information-circle-outline" size={16} />
    </Tappable>
  );
}

/** The friend's words that a card quotes. `children` may set them out differently. */
export function FriendsWords({ professional, lines, children }) {
  const { excerpt, recommenders, workPhotoUrl } = professional;
  if (!excerpt) return null;
  // The trust line names the first friend already.
  const quoted = excerpt.authorId === recommenders[0]?.id ? null : excerpt.authorName;
  return (
    <Excerpt caption={quoted} lines={lines ?? (workPhotoUrl ? 2 : 3)}>
      {children ?? excerpt.text}
    </Excerpt>
  );
}

/**
 * A professional in a list: who recommends them, in what words, the work, and then who they are.
 * `children` take the place of the friend's words, and `compact` leaves out both words and work.
 * The buttons lie outside the main one, because controls must not nest.
 */
export function ProfessionalCard({ professional, compact = false, onOpen, onExplain, children }) {
  const openProfile = useOpenProfile();
  const isOwn = professional.userId === useAccount().id;
  const callLook = useNarrow() ? {} : { labelled: true, small: true, variant: 'tinted' };

  function open() {
    onOpen?.(professional);
    openProfile(professional);
  }

  return (
    <Card padded={false} testID="professional-card">
      <TrustLine leads professional={professional} onPress={open} className="px-3 pt-2.5" />
      <Tappable onPress={open} className="gap-2.5 px-3 pb-2.5 pt-2">
        {!compact && (children ?? <FriendsWords professional={professional} />)}
        {!compact && professional.workPhotoUrl ? (
          <WorkPhoto professional={professional} className="aspect-[21/10] max-h-72 w-full" />
        ) : null}
        <ProfessionalSummary professional={professional} />
      </Tappable>
      <View className="mx-3 flex-row flex-wrap items-center justify-end border-t border-line py-1.5">
        <Score professional={professional} onExplain={onExplain} />
        {!isOwn && (
          <View className="flex-row gap-1">
            <SaveButton variant="plain" professional={professional} />
            <CallButton {...callLook} professional={professional} />
          </View>
        )}
      </View>
    </Card>
  );
}

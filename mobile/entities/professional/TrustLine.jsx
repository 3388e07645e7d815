import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '#mobile/components';
import { Faces, FriendFaces } from '#mobile/entities/person/Faces';
import { useNarrow } from '#mobile/hooks/useNarrow';

// A longer name would push the count after it out of sight.
const NAME_LENGTH = 28;

// Stands for the friend's name in a translated sentence, so that the name can be set in bold.
const NAME = '\uFFFC';

function shortName(name) {
  const letters = [...name];
  return letters.length > NAME_LENGTH
    ? `${letters
        .slice(0, NAME_LENGTH - 1)
        .join('')
        .trim()}…`
    : name;
}

// Friends who live nearby are told as friends, so that nobody is mentioned twice.
function localsText(t, { recommendedByViewer, recommenderCount, circleCount }) {
  const count = recommenderCount - circleCount;
  if (count === 0) return null;
  if (!recommendedByViewer) return t('trust.locals', { count });
  return count === 1 ? t('trust.you') : t('trust.youAndLocals', { count: count - 1 });
}

function friendsText(t, { circleCount }) {
  if (circleCount === 0) return null;
  return circleCount === 1 ? NAME : t('trust.friends', { name: NAME, count: circleCount - 1 });
}

function Sentence({ professional }) {
  const { t } = useTranslation('profile');
  if (professional.recommenderCount === 0)
    return <Text variant="secondary">{t('trust.none')}</Text>;
  const friends = friendsText(t, professional);
  const locals = localsText(t, professional);
  const [before, after] = t('trust.by', { who: friends ?? locals }).split(NAME);
  return (
    <>
      <Text variant="secondary" tone="body">
        {before}
        {friends && (
          <Text variant="label" weight="bold" tone="heading">
            {shortName(professional.recommenders[0].displayName)}
          </Text>
        )}
        {after}
      </Text>
      {friends && locals ? (
        <Text variant="caption">{t('trust.alsoBy', { who: locals })}</Text>
      ) : null}
    </>
  );
}

/**
 * Who recommends a professional, as faces and a sentence. Where it `leads` a card the faces are
 * large, and friends' faces open everyone they trust, so it can't be inside another control.
 */
export function TrustLine({ professional, leads = false, onPress, className = '' }) {
  const { recommenders } = professional;
  const friends = recommenders.filter(({ inCircle }) => inCircle);
  const people = friends.length > 0 ? friends : recommenders;
  const isLinked = leads && friends.length > 0;
  const isNarrow = useNarrow();
  const size = leads && !isNarrow ? 36 : 26;
  // `onPress` only widens a neighbouring control's target, so it is no stop of its own.
  const Rest = onPress ? Pressable : View;
  return (
    <View className={`flex-row items-center ${className}`}>
      {isLinked && <FriendFaces friends={friends} size={size} />}
      <Rest
        {...(onPress && { onPress, accessible: false, tabIndex: -1 })}
        className="flex-1 flex-row items-center gap-2 self-stretch"
      >
        {!isLinked && people.length > 0 && <Faces people={people} size={size} />}
        <View className="flex-1 py-0.5">
          <Sentence professional={professional} />
        </View>
      </Rest>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '#mobile/components';
import { Faces, FriendFaces } from '#mobile/entities/person/Faces';

// A longer name would push the count after it out of sight.
const NAME_LENGTH = 28;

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

function friendsText(t, { recommenders, circleCount }) {
  if (circleCount === 0) return null;
  const name = shortName(recommenders[0].displayName);
  return circleCount === 1 ? name : t('trust.friends', { name, count: circleCount - 1 });
}

function Sentence({ professional }) {
  const { t } = useTranslation('profile');
  if (professional.recommenderCount === 0)
    return <Text variant="secondary">{t('trust.none')}</Text>;
  const friends = friendsText(t, professional);
  const locals = localsText(t, professional);
  return (
    <>
      <Text variant="label" weight="medium" tone={friends ? 'heading' : 'body'}>
        {t('trust.by', { who: friends ?? locals })}
      </Text>
      {friends && locals ? (
        <Text variant="caption">{t('trust.alsoBy', { who: locals })}</Text>
      ) : null}
    </>
  );
}

/**
 * Who recommends a professional, as faces and a sentence. With `linksFriends`, which a line
 * inside another control cannot have, friends' faces lead to everyone they trust.
 */
export function TrustLine({ professional, linksFriends = false, onPress, className = '' }) {
  const { recommenders } = professional;
  const friends = recommenders.filter(({ inCircle }) => inCircle);
  const people = friends.length > 0 ? friends : recommenders;
  const isLinked = linksFriends && friends.length > 0;
  // `onPress` only widens a neighbouring control's target, so it is no stop of its own.
  const Rest = onPress ? Pressable : View;
  return (
    <View className={`flex-row items-center ${className}`}>
      {isLinked && <FriendFaces friends={friends} />}
      <Rest
        {...(onPress && { onPress, accessible: false, tabIndex: -1 })}
        className="flex-1 flex-row items-center gap-2 self-stretch"
      >
        {!isLinked && people.length > 0 && <Faces people={people} />}
        <View className="flex-1 py-0.5">
          <Sentence professional={professional} />
        </View>
      </Rest>
    </View>
  );
}

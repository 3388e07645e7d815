import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text } from '../../components';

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
function localsText(t, { recommenders, recommenderCount, circleCount }) {
  const count = recommenderCount - circleCount;
  if (count === 0) return null;
  if (!recommenders.some((person) => person.isViewer)) return t('trust.locals', { count });
  return count === 1 ? t('trust.you') : t('trust.youAndLocals', { count: count - 1 });
}

function friendsText(t, { recommenders, circleCount }) {
  if (circleCount === 0) return null;
  const name = shortName(recommenders[0].displayName);
  return circleCount === 1 ? name : t('trust.friends', { name, count: circleCount - 1 });
}

function Faces({ people }) {
  return (
    <View className="flex-row pl-2.5">
      {people.map((person) => (
        <View key={person.id} className="-ml-3 rounded-full border-2 border-card">
          <Avatar name={person.displayName} photoUrl={person.photoUrl} size={24} />
        </View>
      ))}
    </View>
  );
}

/** Who recommends a professional, as faces and a sentence. */
export function TrustLine({ professional, className = '' }) {
  const { t } = useTranslation('profile');
  if (professional.recommenderCount === 0) {
    return (
      <Text variant="secondary" className={className}>
        {t('trust.none')}
      </Text>
    );
  }
  const friends = friendsText(t, professional);
  const locals = localsText(t, professional);
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Faces people={professional.recommenders.filter(({ inCircle }) => inCircle || !friends)} />
      <View className="flex-1">
        <Text variant="label" weight="medium" tone={friends ? 'heading' : 'body'}>
          {t('trust.by', { who: friends ?? locals })}
        </Text>
        {friends && locals ? (
          <Text variant="caption">{t('trust.alsoBy', { who: locals })}</Text>
        ) : null}
      </View>
    </View>
  );
}

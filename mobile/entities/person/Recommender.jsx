import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Tappable, Text } from '#mobile/components';

// On that friend's own page, `navigate` does not pile up another copy of it.
export const openFriend = ({ id }) => router.navigate(`/person/${id}`);

function relation({ inCircle, isLocal }) {
  if (!inCircle) return 'local';
  return isLocal ? 'circleAndLocal' : 'circle';
}

/** A recommendation's author. A friend's row leads to everything that they trust. */
export function Recommender({ recommendation, onLeave }) {
  const { t } = useTranslation('recommendations');
  const { author, inCircle, isViewer } = recommendation;
  const row = 'min-h-touch flex-1 flex-row items-center gap-3';
  const content = (
    <>
      <Avatar size={40} name={author.displayName} photoUrl={author.photoUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="name" numberOfLines={2} className="shrink">
            {isViewer ? t('you') : author.displayName}
          </Text>
          {inCircle && <Icon name="chevron-forward" size={14} />}
        </View>
        <Text variant="caption" tone={inCircle ? 'brand' : 'secondary'}>
          {t(`relation.${relation(recommendation)}`)}
        </Text>
      </View>
    </>
  );
  if (!inCircle) return <View className={row}>{content}</View>;

  function open() {
    onLeave?.();
    openFriend(author);
  }
  return (
    <Tappable accessibilityHint={t('person.hint')} onPress={open} className={row}>
      {content}
    </Tappable>
  );
}

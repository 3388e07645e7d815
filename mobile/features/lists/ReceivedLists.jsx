import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Icon, ShowMore, Text } from '#mobile/components';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useReceivedLists } from './received';

/** Who sent which list. With `onPress` it leads to the list. */
export function ReceivedCard({ list: { name, sender, count }, onPress }) {
  const { t } = useTranslation('lists');
  return (
    <Card
      tinted
      padded={false}
      onPress={onPress}
      className="flex-row items-center gap-3 border border-pill p-3"
    >
      <Avatar name={sender.displayName} photoUrl={sender.photoUrl} />
      <View className="flex-1">
        <Text variant="secondary" tone="body">
          {t('received.from', { name: sender.displayName })}
        </Text>
        <Text variant="name">{`${name} · ${t('count', { count })}`}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

/** The lists that wait to be kept or dismissed. */
export function ReceivedLists() {
  const { t } = useTranslation('lists');
  const query = useReceivedLists();
  return (
    <>
      {itemsOf(query.data).map((list) => (
        <ReceivedCard
          key={list.id}
          list={list}
          onPress={() => router.push(`/received/${list.id}`)}
        />
      ))}
      <ShowMore query={query} title={t('received.more')} />
    </>
  );
}

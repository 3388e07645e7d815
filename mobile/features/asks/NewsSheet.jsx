import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Sheet } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { formatAge } from '#mobile/platform/dates';
import { NameRow } from './NameRow';
import { useUpdates } from './queries';

/** Those of `items` that still stand. Someone without a profile is found on their friend's page. */
export function NewsSheet({ items, onClose }) {
  const { t } = useTranslation('asks');
  const { news } = useUpdates().data;

  function open({ professionalId, author }) {
    onClose();
    router.push(professionalId ? `/pro/${professionalId}` : `/person/${author.id}`);
  }

  return (
    <Sheet title={t('news.title')} onClose={onClose}>
      <View>
        {news
          .filter(({ id }) => items.some((item) => item.id === id))
          .map((item) => (
            <NameRow
              key={item.id}
              square={false}
              title={t('news.single', { author: item.author.displayName, name: item.name })}
              name={item.author.displayName}
              photoUrl={item.author.photoUrl}
              text={`${categoryName(item.category)} · ${formatAge(item.postedAt)}`}
              onPress={() => open(item)}
            >
              <Icon name="chevron-forward" size={18} />
            </NameRow>
          ))}
      </View>
    </Sheet>
  );
}

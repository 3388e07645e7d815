import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Text } from '#mobile/components';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { formatAge } from '#mobile/platform/dates';

/** An ask as a post: who asks, their words, and the trade. `children` are further badges. */
export function Question({ ask, lines, children }) {
  const { t } = useTranslation('asks');
  const { author, isOwn, createdAt, toEveryone, text, category } = ask;
  const audience = `to.${isOwn ? 'own' : 'friend'}.${toEveryone ? 'everyone' : 'some'}`;
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar size={40} name={author.displayName} photoUrl={author.photoUrl} />
        <View className="flex-1">
          <Text variant="name" numberOfLines={2}>
            {isOwn ? t('yours') : author.displayName}
          </Text>
          {createdAt && <Text variant="caption">{`${formatAge(createdAt)} · ${t(audience)}`}</Text>}
        </View>
      </View>
      <Text tone="heading" numberOfLines={lines}>
        {text}
      </Text>
      {(category || children) && (
        <View className="flex-row flex-wrap gap-2">
          {category && <Badge icon={categoryIcon(category)}>{categoryName(category)}</Badge>}
          {children}
        </View>
      )}
    </View>
  );
}

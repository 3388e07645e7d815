import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Card, Icon, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { formatDay, formatTime, isSameDay } from '#mobile/platform/dates';
import { unsentMessage } from './unsent.js';
import { hasProfile, isNameless, nameOf, summaryOf } from './wording';

const stamp = (date) => (isSameDay(date, Date.now()) ? formatTime(date) : formatDay(date));

export function ConversationCard({ conversation }) {
  const { t } = useTranslation('chat');
  const { id, other, unreadCount, unsent } = conversation;
  const message = unsent ? unsentMessage(unsent) : conversation.lastMessage;
  const summary = summaryOf(message).replace(/\s+/g, ' ');
  const line = message.senderId === other.id ? summary : t('fromYou', { text: summary });
  const status = unsent && t(unsent.refusal ? 'status.refused' : 'status.pending');
  const name = nameOf(conversation);
  const trade =
    hasProfile(conversation) && !conversation.closed && categoryName(conversation.category);
  const unread = unreadCount > 0;
  const isNarrow = useNarrow();
  const lines = isNarrow ? 2 : 1;

  return (
    <Card
      label={[
        name,
        stamp(message.createdAt),
        trade,
        line,
        unread && t('unread', { count: unreadCount }),
        status,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/chat/${id}`)}
      className="flex-row items-center gap-3"
    >
      <Avatar
        name={isNameless(conversation) ? null : name}
        photoUrl={other.photoUrl}
        size={isNarrow ? 40 : 56}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            variant="name"
            numberOfLines={lines}
            className={isNarrow ? 'shrink grow' : 'flex-1'}
          >
            {name}
          </Text>
          <Text variant="caption" tone={unread ? 'brand' : 'secondary'}>
            {stamp(message.createdAt)}
          </Text>
        </View>
        {trade && (
          <Text variant="caption" tone="brand" weight="semibold">
            {trade}
          </Text>
        )}
        <View className="flex-row items-center gap-1.5">
          {unsent && (
            <Icon
              name={unsent.refusal ? 'alert-circle' : 'time-outline'}
              tone={unsent.refusal ? 'danger' : 'secondary'}
              size={16}
            />
          )}
          <Text
            variant="secondary"
            tone={unread ? 'heading' : 'secondary'}
            weight={unread ? 'medium' : 'normal'}
            numberOfLines={lines}
            className="flex-1"
          >
            {line}
          </Text>
          {unread && <Badge tone="onBrand">{unreadCount > 99 ? '99+' : unreadCount}</Badge>}
        </View>
      </View>
    </Card>
  );
}

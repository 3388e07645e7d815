import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '#mobile/components';
import { formatTime } from '#mobile/platform/dates';
import { DocumentAttachment, PhotoAttachment } from './Attachments';
import { LinkedText } from './LinkedText';

const marks = {
  pending: 'time-outline',
  refused: 'alert-circle',
  delivered: 'checkmark',
  read: 'checkmark-done',
};

/** The time, and on one's own messages a clock or ticks. */
export function Stamp({ message, status, tone }) {
  const { t } = useTranslation('chat');
  const word = marks[status] && t(`status.${status}`);
  return (
    <View className="flex-row items-center gap-1 self-end">
      <Text variant="caption" tone={tone}>
        {message.unsent ? word : formatTime(message.createdAt)}
      </Text>
      {word ? (
        <View accessible role="img" aria-label={word}>
          <Icon name={marks[status]} size={15} tone={tone} />
        </View>
      ) : null}
    </View>
  );
}

/** `parts` is its text, from `linkedParts`. */
export function Bubble({ message, parts, status, onPress }) {
  const own = status !== 'received';
  const tone = own ? 'onBrand' : 'heading';
  const Surface = onPress ? Tappable : View;
  const Attachment = message.kind === 'image' ? PhotoAttachment : DocumentAttachment;
  return (
    <Surface
      {...(onPress && { onPress, onLongPress: onPress })}
      className={`max-w-[80%] rounded-bubble p-1 ${own ? 'rounded-tr-md bg-brand' : 'rounded-tl-md bg-line'}`}
    >
      {message.media && <Attachment message={message} />}
      <View className="gap-0.5 px-2.5 py-1">
        {parts.length > 0 && (
          <LinkedText
            parts={parts}
            tone={tone}
            selectable={!onPress}
            className={message.kind === 'erased' ? 'italic' : ''}
          />
        )}
        <Stamp message={message} status={status} tone={own ? 'onBrand' : 'body'} />
      </View>
    </Surface>
  );
}

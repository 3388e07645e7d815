import { View } from 'react-native';
import { useAnnouncement } from '#mobile/hooks/useAnnouncement';
import { errorMessage } from '#mobile/platform/api-error';
import { Icon } from './Icon';
import { Text } from './Text';

const tones = {
  brand: { surface: 'bg-tint', icon: 'information-circle' },
  success: { surface: 'bg-success-tint', icon: 'checkmark-circle' },
  warning: { surface: 'bg-warning-tint', icon: 'time' },
  danger: { surface: 'bg-danger-tint', icon: 'alert-circle' },
};

export function Notice({ text, tone = 'brand', icon, action, className = '' }) {
  useAnnouncement(tone === 'danger' && text);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-2 rounded-control px-3 py-2.5 ${tones[tone].surface} ${className}`}
    >
      <Icon name={icon ?? tones[tone].icon} size={18} tone={tone} />
      <Text variant="secondary" tone={tone === 'brand' ? 'body' : tone} className="flex-1">
        {text}
      </Text>
      {action}
    </View>
  );
}

/** Nothing while there is no `error`. */
export function ErrorNotice({ error, ...props }) {
  return error ? <Notice tone="danger" text={errorMessage(error)} {...props} /> : null;
}

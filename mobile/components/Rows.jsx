import { View } from 'react-native';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { Card } from './Card';
import { Icon, IconDisc } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function SectionLabel({ children, className = '' }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="secondary"
      className={`px-1 pt-2 ${className}`}
    >
      {children}
    </Text>
  );
}

/** Only decoration, so it gives way where long words need the room. */
const RowIcon = (props) => (useNarrow() ? null : <IconDisc {...props} />);

function RowText({ title, text, tone }) {
  return (
    <View className="flex-1">
      <Text variant="name" weight="medium" tone={tone}>
        {title}
      </Text>
      {text ? <Text variant="secondary">{text}</Text> : null}
    </View>
  );
}

/** A card with an icon disc and a chevron. `flat` drops the card, for menus in a sheet. */
export function SettingsRow({
  icon,
  title,
  text,
  danger = false,
  flat = false,
  trailing,
  ...props
}) {
  const tone = danger ? 'danger' : undefined;
  const content = (
    <>
      <RowIcon name={icon} tone={tone} />
      <RowText title={title} text={text} tone={tone} />
      {trailing ?? (danger || flat ? null : <Icon name="chevron-forward" size={18} />)}
    </>
  );
  const row = 'min-h-14 flex-row items-center gap-3 py-2.5';
  return flat ? (
    <Tappable className={row} {...props}>
      {content}
    </Tappable>
  ) : (
    <Card padded={false} className={`${row} px-4`} {...props}>
      {content}
    </Card>
  );
}

/** The whole row is the control, so the target is large. `checkbox` draws a tick box instead. */
export function SwitchRow({ icon, title, text, value, onChange, checkbox = false, ...props }) {
  return (
    <Tappable
      role={checkbox ? 'checkbox' : 'switch'}
      label={title}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 py-1"
      {...props}
    >
      {checkbox && (
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          tone={value ? 'brand' : 'secondary'}
        />
      )}
      {icon && <RowIcon name={icon} />}
      <RowText title={title} text={text} />
      {!checkbox && (
        <View
          className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-brand' : 'items-start bg-input-border'}`}
        >
          <View className="h-6 w-6 rounded-full bg-card" />
        </View>
      )}
    </Tappable>
  );
}

/** A lesser action inside a card: an icon and a few blue words. */
export function RowLink({ icon, title, ...props }) {
  return (
    <Tappable className="min-h-touch max-w-full flex-row items-center gap-2 px-1" {...props}>
      <Icon name={icon} size={16} tone="brand" />
      <Text variant="label" tone="brand" numberOfLines={2} className="shrink">
        {title}
      </Text>
    </Tappable>
  );
}

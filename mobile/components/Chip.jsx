import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A choice if `selected` is given, else a small button. The target is taller than the pill. */
export function Chip({
  title,
  label,
  icon,
  trailingIcon,
  count,
  selected,
  role,
  lines = 1,
  ...props
}) {
  const isChoice = selected !== undefined;
  return (
    <Tappable
      role={role ?? (isChoice ? 'checkbox' : 'button')}
      label={label}
      aria-checked={selected}
      className="min-h-touch max-w-full justify-center"
      {...props}
    >
      <View
        className={`min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${selected ? 'border-brand bg-brand' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} tone={selected ? 'onBrand' : 'brand'} />}
        <Text
          variant="label"
          tone={selected ? 'onBrand' : 'body'}
          numberOfLines={lines}
          className="shrink"
        >
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} />}
        {count !== undefined && (
          <Text variant="caption" tone={selected ? 'onBrand' : 'secondary'}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

/** A row of chips that scrolls sideways, out to the edges of the gutter. */
export function ChipRow({ children, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      {...props}
    >
      {children}
    </ScrollView>
  );
}

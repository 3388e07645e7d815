import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const looks = {
  usual: {
    idle: { pill: 'border-line bg-card', tone: 'body' },
    chosen: { pill: 'border-brand bg-brand', tone: 'onBrand' },
  },
  quiet: {
    idle: { pill: 'border-transparent', tone: 'body' },
    chosen: { pill: 'border-brand bg-pill', tone: 'onPill' },
  },
};

/**
 * A choice if `selected` is given, else a small button. The target is taller than the pill. A
 * `quiet` one is for a second row, which should not compete with the first.
 */
export function Chip({
  title,
  label,
  icon,
  trailingIcon,
  count,
  selected,
  role,
  quiet = false,
  lines = 1,
  ...props
}) {
  const isChoice = selected !== undefined;
  const { pill, tone } = looks[quiet ? 'quiet' : 'usual'][selected ? 'chosen' : 'idle'];
  return (
    <Tappable
      role={role ?? (isChoice ? 'checkbox' : 'button')}
      label={label}
      aria-checked={selected}
      className="min-h-touch max-w-full justify-center"
      {...props}
    >
      <View
        className={`min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${pill}`}
      >
        {icon && <Icon name={icon} size={16} tone={selected ? tone : 'brand'} />}
        <Text variant="label" tone={tone} numberOfLines={lines} className="shrink">
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} />}
        {count !== undefined && (
          <Text variant="caption" tone={selected ? tone : 'secondary'}>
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { limits } from '#rules/limits.js';
import { fontSizes } from '#rules/tokens.js';
import { useColors } from '#mobile/hooks/useColors';
import { useNarrow } from '#mobile/hooks/useNarrow';
import { IconButton } from './Button';
import { cardShadow } from './Card';
import { Icon } from './Icon';

/** White on the page; pass `onCard` for the grey one that sits in a sheet. */
export function SearchBox({
  value,
  onChangeText,
  placeholder,
  label,
  onCard = false,
  onFocus,
  ...props
}) {
  const { t } = useTranslation();
  const colors = useColors();
  // A hint can't wrap, so one word stands in for it where it would be cut.
  const hint = useNarrow() && placeholder ? t('searchHint') : placeholder;
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={onCard ? undefined : cardShadow}
      className={`min-h-12 flex-row items-center gap-2 rounded-control border-2 pl-3 ${onCard ? 'bg-fill' : 'bg-card'} ${focused ? 'border-brand' : 'border-transparent'}`}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label ?? placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={hint}
        placeholderTextColor={colors.secondary}
        maxLength={limits.searchText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        className="min-h-touch min-w-0 flex-1 text-heading web:outline-none"
        style={{ fontSize: fontSizes.body }}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          variant="plain"
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii } from '#rules/tokens.js';
import { useAnnouncement } from '#mobile/hooks/useAnnouncement';
import { useColors } from '#mobile/hooks/useColors';
import { Notice } from './Notice';
import { Text } from './Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" tone="danger">
      {message}
    </Text>
  );
}

function Counter({ value, max }) {
  const { t } = useTranslation();
  const { length } = [...value.trim()];
  return (
    <Text
      variant="caption"
      tone={length > max ? 'danger' : 'secondary'}
      accessibilityHint={t('characterCount', { length, max })}
    >
      {length}/{max}
    </Text>
  );
}

/** `max` shows a counter but never cuts text off: a long paste stays, with an error. */
export function TextField({ label, value, error, hint, max, className = '', style, ...props }) {
  const colors = useColors();
  const text = String(value ?? '');
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={text}
        error={Boolean(error)}
        textColor={colors.heading}
        placeholderTextColor={colors.secondary}
        outlineStyle={{ borderRadius: radii.input }}
        contentStyle={props.multiline && { minHeight: 104, paddingTop: 12, paddingBottom: 12 }}
        style={[{ backgroundColor: colors.fill }, !props.multiline && { height: 48 }, style]}
        {...props}
      />
      {error || hint || max ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={error} />
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
          </View>
          {max ? <Counter value={text} max={max} /> : null}
        </View>
      ) : null}
    </View>
  );
}

/** A TextField bound to one value of a form. */
export function FormField({ control, name, onEdited, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onEdited?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Why the form could not be saved, when no single field is to blame. */
export function FormError({ control }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Notice tone="danger" text={message} /> : null;
}

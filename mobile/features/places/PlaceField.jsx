import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { PlacePicker } from './PlacePicker';

/** A form field whose value is `{ lat, lng, label }`, or null. */
export function PlaceField({ label, value, onChange, error, hint }) {
  const { t } = useTranslation('places');
  const [picking, setPicking] = useState(false);
  const shown = value?.label || t('choose');
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <Tappable
        label={t('field', { label, place: shown })}
        onPress={() => setPicking(true)}
        className={`min-h-12 flex-row items-center gap-2 rounded-input border bg-fill px-3 py-2 ${error ? 'border-danger' : 'border-input-border'}`}
      >
        <Icon name="location" tone="brand" />
        <Text tone={value?.label ? 'heading' : 'secondary'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Tappable>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
      <PlacePicker
        visible={picking}
        title={label}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '#rules/limits.js';
import { categoriesFromServices } from '#rules/search/suggest.js';
import { Button, Chip, IconButton, RemovableChip, Text } from '#mobile/components';
import { SelectField } from '#mobile/components/SelectField';
import { categoriesOf, categoryIcon, categoryName } from '#mobile/entities/category/category';
import { CategoryPicker } from '#mobile/entities/category/CategoryPicker';
import { useAccountValue } from '#mobile/hooks/useAccountValue';

const NONE = [];

/** A category that one of the services points to. Nothing changes until the user takes it. */
function Offer({ chosen, services, onTake }) {
  const { t } = useTranslation('editor');
  const [declined, setDeclined] = useAccountValue('declined-categories', NONE, { persist: true });
  const settled = useDeferredValue(services);
  const offer = useMemo(
    () =>
      categoriesFromServices(
        settled.map(({ name }) => name),
        chosen,
      ).find(({ id }) => !declined.includes(id)),
    [settled, chosen, declined],
  );
  if (!offer) return null;
  const name = categoryName(offer.id);
  return (
    <View className="flex-row items-start rounded-control bg-tint pb-1 pl-3">
      <View className="flex-1 items-start pt-2.5">
        <Text variant="secondary" tone="body">
          {t('about.offer', { service: offer.service, name })}
        </Text>
        <Button
          small
          variant="plain"
          icon="add"
          title={t('about.takeOffer', { name })}
          onPress={() => onTake(offer.id)}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        tone="secondary"
        label={t('about.declineOffer', { name })}
        onPress={() => setDeclined([...declined, offer.id])}
      />
    </View>
  );
}

/** The profile's main category, and the others that it is listed under too. */
export function TradesField({ form }) {
  const { t } = useTranslation('editor');
  const [choosing, setChoosing] = useState(null);
  const { category, otherCategories, services } = form.values;
  const chosen = useMemo(
    () => categoriesOf({ category, otherCategories }),
    [category, otherCategories],
  );
  const hasRoom = otherCategories.length < limits.otherCategories;
  const othersWithout = (id) => otherCategories.filter((other) => other !== id);

  function setMain(id) {
    // Choosing one of the others swaps the two.
    const others = otherCategories.map((other) => (other === id ? category : other));
    form.change({ category: id, otherCategories: others });
    setChoosing(null);
  }
  function add(id) {
    form.change({ otherCategories: [...othersWithout(id), id] });
    setChoosing(null);
  }

  return (
    <View className="gap-1">
      <SelectField
        label={t('about.category')}
        placeholder={t('about.chooseCategory')}
        value={category && categoryName(category)}
        icon={category ? categoryIcon(category) : undefined}
        error={form.errors.category}
        onPress={() => setChoosing('main')}
      />
      {category ? (
        <View
          role="group"
          aria-label={t('fields.otherCategories')}
          className="flex-row flex-wrap gap-x-2"
        >
          {otherCategories.map((id) => (
            <RemovableChip
              key={id}
              title={categoryName(id)}
              icon={categoryIcon(id)}
              onRemove={() => form.change({ otherCategories: othersWithout(id) })}
            />
          ))}
          {hasRoom && (
            <Chip
              icon="add"
              lines={2}
              title={t('about.addCategory')}
              onPress={() => setChoosing('other')}
            />
          )}
        </View>
      ) : null}
      {hasRoom && <Offer chosen={chosen} services={services} onTake={category ? add : setMain} />}
      {choosing === 'main' && (
        <CategoryPicker
          title={t('about.chooseCategory')}
          selected={category}
          onPick={setMain}
          onClose={() => setChoosing(null)}
        />
      )}
      {choosing === 'other' && (
        <CategoryPicker
          title={t('about.addCategory')}
          except={chosen}
          onPick={add}
          onClose={() => setChoosing(null)}
        />
      )}
    </View>
  );
}

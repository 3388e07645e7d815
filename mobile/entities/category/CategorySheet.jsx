import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SearchBox, SectionLabel, Sheet, Text } from '#mobile/components';
import { scrollsByKeyboard } from '#mobile/constants/scrolling';
import { useCatalogue } from './catalogue';
import { useCategoryGroups } from './useSuggestedCategories';

/** Every category by group, under a search box. `renderGroup(items, label)` lays out one group. */
export function CategorySheet({ title, action, except = [], renderGroup, onClose }) {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState('');
  const { other } = useCatalogue().byId;
  const groups = useCategoryGroups(text)
    .map((group) => ({ ...group, items: group.items.filter(({ id }) => !except.includes(id)) }))
    .filter(({ items }) => items.length > 0);

  return (
    <Sheet tall scroll={false} title={title} action={action} onClose={onClose}>
      <View className="px-4 pb-1 pt-3">
        <SearchBox onCard value={text} placeholder={t('category.search')} onChangeText={setText} />
      </View>
      <ScrollView
        {...scrollsByKeyboard}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 pb-4 pt-2"
      >
        {groups.map(({ id, names, items }) => (
          <View key={id} className="gap-1">
            {names && <SectionLabel>{names[i18n.language]}</SectionLabel>}
            {renderGroup(items, names?.[i18n.language] ?? title)}
          </View>
        ))}
        {groups.length === 0 && (
          <>
            <Text variant="secondary" aria-live="polite">
              {t('category.noMatch', { text: text.trim() })}
            </Text>
            {!except.includes(other.id) && renderGroup([other], title)}
          </>
        )}
      </ScrollView>
    </Sheet>
  );
}

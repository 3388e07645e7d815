import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow } from '#mobile/components';

const examples = ['tap', 'back', 'lock', 'fuse'];

/** Recent searches, or until there are some, examples of searching by problem. */
export function SearchSuggestions({ recent, onPick }) {
  const { t } = useTranslation('home');
  const hasRecent = recent.searches.length > 0;
  const texts = hasRecent ? recent.searches : examples.map((name) => t(`search.examples.${name}`));
  return (
    <ChipRow>
      {texts.map((text) => (
        <Chip
          key={text}
          icon={hasRecent ? 'time-outline' : 'search'}
          title={text}
          onPress={() => onPick(text)}
        />
      ))}
      {hasRecent && (
        <Button small variant="plain" title={t('search.forget')} onPress={recent.clear} />
      )}
    </ChipRow>
  );
}

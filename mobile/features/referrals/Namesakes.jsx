import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Avatar, Icon, Tappable, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { shortName } from '#mobile/entities/place/short-name';
import { useProfessionalsNamed } from '#mobile/entities/professional/queries';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { useMe } from '#mobile/platform/session';

const SHORTEST = 3;
const SHOWN = 3;

/** Profiles with the name being typed, so that someone who has joined is not entered twice. */
export function Namesakes({ name, onPick }) {
  const { t } = useTranslation('referrals');
  const me = useMe();
  const [settled] = useDebounce(name.trim(), 300);
  const query = useProfessionalsNamed(settled.length >= SHORTEST ? settled : '');
  const found = itemsOf(query.data)
    .filter(({ userId }) => userId !== me.id)
    .slice(0, SHOWN);
  if (found.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t('sheet.namesakes')}
      aria-live="polite"
      className="rounded-control bg-tint px-3 py-2"
    >
      <Text variant="label" tone="brand">
        {t('sheet.namesakes')}
      </Text>
      {found.map((professional) => (
        <Tappable
          key={professional.id}
          onPress={() => onPick(professional)}
          className="min-h-touch flex-row items-center gap-3 py-1"
        >
          <Avatar
            square
            size={40}
            name={professional.displayName}
            photoUrl={professional.photoUrl}
          />
          <View className="flex-1">
            <Text variant="name" numberOfLines={1}>
              {professional.displayName}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {`${categoryName(professional.category)} · ${shortName({ label: professional.areaLabel })}`}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Tappable>
      ))}
    </View>
  );
}

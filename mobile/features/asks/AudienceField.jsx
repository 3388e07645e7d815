import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  QueryState,
  RemovableChip,
  SearchBox,
  Segmented,
  ShowMore,
  Text,
} from '#mobile/components';
import { useFriendSearch } from '#mobile/entities/person/useFriendSearch';
import { itemsOf } from '#mobile/hooks/usePagedQuery';
import { NameRow } from './NameRow';

function FriendChoices({ chosen, onChange }) {
  const { query: friends, searchBox } = useFriendSearch();
  const isChosen = (friend) => chosen.some(({ id }) => id === friend.id);
  const toggle = ({ id, displayName }) =>
    onChange(
      isChosen({ id }) ? chosen.filter((one) => one.id !== id) : [...chosen, { id, displayName }],
    );

  return (
    <View>
      {chosen.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {chosen.map((friend) => (
            <RemovableChip
              key={friend.id}
              title={friend.displayName}
              onRemove={() => toggle(friend)}
            />
          ))}
        </View>
      )}
      {searchBox && <SearchBox {...searchBox} />}
      <QueryState query={friends}>
        {(data) =>
          itemsOf(data).map(({ person }) => (
            <NameRow
              key={person.id}
              square={false}
              role="checkbox"
              aria-checked={isChosen(person)}
              name={person.displayName}
              photoUrl={person.photoUrl}
              onPress={() => toggle(person)}
            >
              <Icon
                name={isChosen(person) ? 'checkbox' : 'square-outline'}
                size={26}
                tone={isChosen(person) ? 'brand' : 'secondary'}
              />
            </NameRow>
          ))
        }
      </QueryState>
      <ShowMore query={friends} />
    </View>
  );
}

/** `value` is 'everyone', or the chosen friends. */
export function AudienceField({ value, onChange }) {
  const { t } = useTranslation('asks');
  const isEveryone = value === 'everyone';
  return (
    <View className="gap-1.5">
      <Text variant="label">{t('sheet.to')}</Text>
      <Segmented
        label={t('sheet.to')}
        className="border border-line"
        value={isEveryone ? 'everyone' : 'some'}
        options={[
          { value: 'everyone', title: t('sheet.everyone'), icon: 'people' },
          { value: 'some', title: t('sheet.some'), icon: 'person' },
        ]}
        onChange={(choice) => onChange(choice === 'everyone' ? choice : isEveryone ? [] : value)}
      />
      <Text variant="caption">{t(isEveryone ? 'sheet.everyoneHint' : 'sheet.someHint')}</Text>
      {!isEveryone && <FriendChoices chosen={value} onChange={onChange} />}
    </View>
  );
}

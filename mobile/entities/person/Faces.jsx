import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Sheet, Tappable } from '#mobile/components';
import { openFriend, Recommender } from './Recommender';

/** Overlapping faces. The first lies on top, since it is the one that a sentence names. */
export function Faces({ people, size = 24 }) {
  // Any more would cut into the letter of the face beneath.
  const overlap = Math.round(size / 3);
  return (
    <View className="flex-row" style={{ paddingLeft: overlap - 2 }}>
      {people.map((person, at) => (
        <View
          key={person.id}
          style={{ marginLeft: -overlap, zIndex: people.length - at }}
          className="rounded-full border-2 border-card"
        >
          <Avatar
            name={person.displayName}
            photoUrl={person.photoUrl}
            size={size}
            oneLetter={people.length > 1}
          />
        </View>
      ))}
    </View>
  );
}

/** Leads to everyone a friend trusts. Faces are too small to tap apart, so several ask whose. */
export function FriendFaces({ friends, size }) {
  const { t } = useTranslation('profile');
  // A copy, since a recycling list may give this row to another card while the sheet is open.
  const [choices, setChoices] = useState(null);
  const close = () => setChoices(null);
  const isOne = friends.length === 1;
  return (
    <>
      <Tappable
        label={isOne ? t('faces.one', { name: friends[0].displayName }) : t('faces.several')}
        onPress={() => (isOne ? openFriend(friends[0]) : setChoices(friends))}
        className="-ml-2.5 min-h-touch justify-center pl-2.5 pr-2"
      >
        <Faces people={friends} size={size} />
      </Tappable>
      {choices && (
        <Sheet title={t('faces.several')} onClose={close}>
          {choices.map((friend) => (
            <View key={friend.id} className="flex-row">
              <Recommender recommendation={{ ...friend, author: friend }} onLeave={close} />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

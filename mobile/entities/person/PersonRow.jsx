import { View } from 'react-native';
import { Avatar, Card, Tappable, Text } from '#mobile/components';

/** A person on a card. `actions` stand beside the name, and `children` below it. */
export function PersonRow({ person, title, text, onPress, actions, children }) {
  const Summary = onPress ? Tappable : View;
  return (
    <Card padded={false} className="gap-3 p-3">
      <View className="flex-row items-center gap-2">
        <Summary onPress={onPress} className="flex-1 flex-row items-center gap-3">
          <Avatar name={person?.displayName} photoUrl={person?.photoUrl} />
          <View className="flex-1">
            <Text variant="name" numberOfLines={2}>
              {title ?? person.displayName}
            </Text>
            {text ? <Text variant="secondary">{text}</Text> : null}
          </View>
        </Summary>
        {actions}
      </View>
      {children}
    </Card>
  );
}

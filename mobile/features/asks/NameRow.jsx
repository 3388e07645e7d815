import { View } from 'react-native';
import { Avatar, Tappable, Text } from '#mobile/components';

/** A professional or a friend in a sheet's list. `children` end the row. */
export function NameRow({ name, title = name, photoUrl, text, square = true, children, ...props }) {
  return (
    <Tappable className="min-h-14 flex-row items-center gap-3 py-1.5" {...props}>
      <Avatar square={square} size={44} name={name} photoUrl={photoUrl} />
      <View className="flex-1">
        <Text variant="name" numberOfLines={2}>
          {title}
        </Text>
        {text ? <Text variant="secondary">{text}</Text> : null}
      </View>
      {children}
    </Tappable>
  );
}

import { View } from 'react-native';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

/** `action` holds the props of a Button. Further buttons go in as children. */
export function EmptyState({ icon, title, text, action, children }) {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-6 py-10">
      <IconDisc name={icon} size={72} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {text ? (
        <Text variant="secondary" className="text-center">
          {text}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
      {children}
    </View>
  );
}

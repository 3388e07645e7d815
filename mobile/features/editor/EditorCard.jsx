import { View } from 'react-native';
import { Badge, Card, Text } from '#mobile/components';

/** One topic of the editor. `count` and `max` show how much of its allowance is used. */
export function EditorCard({ title, count, max, children }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {max !== undefined && <Badge>{`${count}/${max}`}</Badge>}
      </View>
      {children}
    </Card>
  );
}

import { View } from 'react-native';
import { Bone, Card, Skeleton } from '#mobile/components';

const Person = () => (
  <View className="flex-row items-center gap-3">
    <Bone className="h-12 w-12" />
    <View className="flex-1 gap-2">
      <Bone className="h-4 w-3/4" />
      <Bone className="h-3 w-1/3" />
    </View>
  </View>
);

/** The shape of two ProfessionalCards, while a list of them loads. */
export function CardSkeleton() {
  return (
    <Skeleton>
      {[1, 2].map((key) => (
        <Card key={key} padded={false} className="gap-3 p-3">
          <Person />
          <Bone className="h-4" />
          <Bone className="h-40" />
          <Person />
        </Card>
      ))}
    </Skeleton>
  );
}

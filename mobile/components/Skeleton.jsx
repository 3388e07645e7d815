import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Pulse } from './Pulse';

export function Bone({ className }) {
  return <View className={`rounded-input bg-line ${className}`} />;
}

/** Pulsing list cards, or the Bones given as children. */
export function Skeleton({ rows = 4, children }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Pulse>
        <View className="gap-3">
          {children ??
            Array.from({ length: rows }, (_, row) => (
              <Card key={row} className="flex-row items-center gap-3">
                <Bone className="h-[60px] w-[60px]" />
                <View className="flex-1 gap-2">
                  <Bone className="h-4 w-1/2" />
                  <Bone className="h-3 w-4/5" />
                  <Bone className="h-3 w-1/3" />
                </View>
              </Card>
            ))}
        </View>
      </Pulse>
    </View>
  );
}

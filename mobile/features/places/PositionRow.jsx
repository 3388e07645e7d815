import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Notice, SettingsRow } from '#mobile/components';
import { useColors } from '#mobile/hooks/useColors';
import { locateDevice } from '#mobile/platform/location';
import { namedPlace } from './queries';

async function findPosition() {
  const { point, problem } = await locateDevice();
  return point ? { place: await namedPlace(point) } : { problem };
}

export function PositionRow({ onPick }) {
  const { t } = useTranslation('places');
  const colors = useColors();
  const { mutate, isPending, data } = useMutation({ mutationFn: findPosition });
  // A callback given here is dropped with the row, so a late position never replaces a typed place.
  const locate = () => mutate(undefined, { onSuccess: ({ place }) => place && onPick(place) });
  return (
    <>
      <SettingsRow
        flat
        icon="navigate"
        title={t(isPending ? 'locating' : 'usePosition')}
        aria-busy={isPending}
        trailing={isPending ? <ActivityIndicator aria-hidden color={colors.brand} /> : undefined}
        onPress={isPending ? undefined : locate}
      />
      {data?.problem && <Notice tone="danger" text={t(`problems.${data.problem}`)} />}
    </>
  );
}

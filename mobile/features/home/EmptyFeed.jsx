import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '#mobile/components';
import { FarFromHome, useIsFarFromHome } from '#mobile/entities/place/FarFromHome';
import { kmOfChoice } from '#mobile/entities/place/radius';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useInviteProfessional } from '#mobile/features/recommendations/useInviteProfessional';
import { useMe } from '#mobile/platform/session';
import { waysOut } from './diagnose';
import { modeIcons } from './mode-icons';

/** Says why the feed is empty, with a button for each thing that would fill it. */
export function EmptyFeed({ choices, overview }) {
  const { t } = useTranslation('home');
  const { professionalId } = useMe();
  const distanceText = useDistanceText();
  const inviteProfessional = useInviteProfessional();
  const { filters, radii, near, show, setNear, setCategory } = choices;
  const { mode, q, category } = filters;
  const isFar = useIsFarFromHome(near);
  const ways = overview ? waysOut({ filters, radii, overview }) : [];

  // Distance is the cause only when no search, category or radius is.
  if (mode === 'local' && isFar && !q && ways.every(({ change }) => change === 'mode')) {
    return (
      <FarFromHome near={near} onShowCircle={() => show('circle')} onGoHome={() => setNear(null)} />
    );
  }

  function buttonFor({ change, count, mode: target, radiusKm }) {
    if (change === 'category') {
      return {
        icon: 'grid',
        title: t('empty.otherCategories', { count }),
        onPress: () => setCategory(null),
      };
    }
    const onPress = () => show(target, radiusKm);
    if (change === 'mode')
      return { icon: modeIcons[target], title: t(`empty.in.${target}`, { count }), onPress };
    const title = radiusKm
      ? t('empty.within', { count, distance: distanceText(kmOfChoice(radiusKm)) })
      : t('empty.anyDistance', { count });
    return { icon: 'expand', title, onPress };
  }

  const isFiltered = Boolean(q || category);
  const isFirstInTown =
    !isFiltered && !near && overview?.local.any === 0 && overview[mode].any === 0;
  const buttons = [
    ...ways.map(buttonFor),
    {
      icon: 'person-add',
      title: t('empty.addConnections'),
      onPress: () => router.navigate('/circle'),
    },
    q && {
      icon: 'search',
      title: t('empty.findByName'),
      onPress: () => router.push({ pathname: '/find', params: { name: q } }),
    },
    isFirstInTown && {
      icon: 'thumbs-up',
      title: t('empty.recommend'),
      onPress: () => router.push('/find'),
    },
    (isFirstInTown || (category && ways.length === 0)) && inviteProfessional,
    isFirstInTown &&
      !professionalId && {
        icon: 'briefcase',
        title: t('empty.createProfile'),
        onPress: () => router.push('/my-profile'),
      },
  ].filter(Boolean);

  const situation = isFirstInTown ? 'first' : mode;
  const isTooNarrow = isFiltered || overview?.[mode].any > 0;
  return (
    <EmptyState
      icon={isFirstInTown ? 'sparkles' : modeIcons[mode]}
      title={t(`empty.${situation}.title`)}
      text={t(isTooNarrow ? 'empty.narrow' : `empty.${situation}.text`)}
    >
      <View className="mt-3 gap-2 self-stretch">
        {buttons.map((button, position) => (
          <Button key={button.title} variant={position === 0 ? 'filled' : 'outlined'} {...button} />
        ))}
      </View>
    </EmptyState>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Text } from '#mobile/components';
import { FarFromHome, useIsFarFromHome } from '#mobile/entities/place/FarFromHome';
import { kmOfChoice } from '#mobile/entities/place/radius';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { addReferral } from '#mobile/entities/referral/sheets';
import { askOffer } from '#mobile/features/asks/AskOffer';
import { useMe } from '#mobile/platform/session';
import { waysOut } from './diagnose';
import { FirstSteps } from './FirstSteps';
import { modeIcons } from './mode-icons';

/** Says why the feed is empty, with a button for each thing that would fill it. */
export function EmptyFeed({ choices, search, overview }) {
  const { t } = useTranslation('home');
  const { professionalId } = useMe();
  const distanceText = useDistanceText();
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
  const isTooNarrow = isFiltered || overview?.[mode].any > 0;
  const isStarting = isFirstInTown || (mode === 'circle' && overview && !isTooNarrow);
  const buttons = [
    ...ways.map(buttonFor),
    askOffer(filters, search),
    !isStarting && {
      icon: 'person-add',
      title: t('empty.addConnections'),
      onPress: () => router.navigate('/circle'),
    },
    q && {
      icon: 'search',
      title: t('empty.findByName'),
      onPress: () => router.push({ pathname: '/find', params: { name: q } }),
    },
    category &&
      ways.length === 0 && {
        icon: 'add',
        title: t('referrals:add'),
        onPress: () => addReferral({ category, shared: true }),
      },
    isFirstInTown &&
      !professionalId && {
        icon: 'briefcase',
        title: t('empty.createProfile'),
        onPress: () => router.push('/my-profile'),
      },
  ].filter(Boolean);

  const situation = isFirstInTown ? 'first' : mode;
  const title = t(`empty.${situation}.title`);
  const text = t(isTooNarrow ? 'empty.narrow' : `empty.${situation}.text`);
  const shownButtons = buttons.map((button, position) => (
    <Button
      key={button.title}
      variant={position === 0 && !isFirstInTown ? 'filled' : 'outlined'}
      {...button}
    />
  ));
  if (isStarting) {
    return (
      <View className="gap-3">
        <View className="gap-1 px-1 py-2">
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">{text}</Text>
        </View>
        <FirstSteps />
        {shownButtons}
      </View>
    );
  }
  return (
    <EmptyState icon={modeIcons[mode]} title={title} text={text}>
      <View className="mt-3 gap-2 self-stretch">{shownButtons}</View>
    </EmptyState>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '#rules/tokens.js';
import { Icon, IconDisc, Text } from '#mobile/components';

// You in the middle, friends on the inner ring, and the trades they trust on the outer ones.
const rings = [56, 104, 148, 196, 244];
const friends = [205, 330, 272];
const trades = [
  { icon: 'water', ring: 104, degrees: 226 },
  { icon: 'flash', ring: 104, degrees: 316 },
  { icon: 'barbell', ring: 148, degrees: 180 },
  { icon: 'cut', ring: 148, degrees: 204 },
  { icon: 'brush', ring: 148, degrees: 337 },
  { icon: 'leaf', ring: 148, degrees: 1 },
];

/** A circle whose centre lies `ring` points from the picture's, in the direction of `degrees`. */
function Disc({ size, ring = 0, degrees = 0, className, children }) {
  const angle = (degrees * Math.PI) / 180;
  const left = ring * Math.cos(angle) - size / 2;
  const top = ring * Math.sin(angle) - size / 2;
  return (
    <View
      style={{ left, top, width: size, height: size }}
      className={`absolute items-center justify-center rounded-full ${className}`}
    >
      {children}
    </View>
  );
}

/** The idea of the app as a picture, 208 points high times `scale`. */
export function CirclePicture({ scale = 1 }) {
  const { t } = useTranslation('sign-in');
  return (
    <View aria-hidden className="items-center justify-center" style={{ height: 208 * scale }}>
      <View className="h-52 w-80 items-center justify-end pb-4" style={{ transform: [{ scale }] }}>
        <View className="absolute left-40 top-[104px]">
          {rings.map((ring) => (
            <Disc key={ring} size={2 * ring} className="border border-on-brand/20 bg-on-brand/5" />
          ))}
          {friends.map((degrees) => (
            <Disc key={degrees} size={30} ring={rings[0]} degrees={degrees} className="bg-pill">
              <Icon name="person" size={15} tone="onPill" />
            </Disc>
          ))}
          {trades.map(({ icon, ...place }) => (
            <Disc key={icon} size={40} className="bg-card" {...place}>
              <Icon name={icon} size={21} tone="brand" />
            </Disc>
          ))}
          <Disc size={52} className="bg-card">
            <Icon name="heart" size={26} tone="brand" />
          </Disc>
        </View>
        <View
          style={{ boxShadow: shadows.floating }}
          className="flex-row items-center gap-2.5 rounded-card bg-card py-2 pl-2.5 pr-4"
        >
          <IconDisc name="checkmark" tone="success" size={32} />
          <View testID="picture-caption">
            <Text variant="label" tone="heading" allowFontScaling={false}>
              {t('picture.title')}
            </Text>
            <Text variant="caption" allowFontScaling={false}>
              {t('picture.text')}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

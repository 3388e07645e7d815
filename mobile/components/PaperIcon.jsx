import { Glyph } from './Glyph';

// The icons that Paper asks for by their Material names. Metro puts this file in that font's place.
const ioniconsNames = {
  check: 'checkmark',
  'checkbox-marked': 'checkbox',
  'checkbox-blank-outline': 'square-outline',
  'menu-down': 'chevron-down',
};

export default function PaperIcon({ name, ...props }) {
  return <Glyph name={ioniconsNames[name] ?? name} {...props} />;
}

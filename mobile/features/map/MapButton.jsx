import { shadows } from '#rules/tokens.js';
import { IconButton } from '#mobile/components';

export const floating = { boxShadow: shadows.floating };

export function MapButton(props) {
  return <IconButton variant="outlined" tone="brand" style={floating} {...props} />;
}

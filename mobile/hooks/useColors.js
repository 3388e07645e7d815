import { colors } from '#rules/tokens.js';
import { useIsDark } from './useIsDark';

/** The current palette, for props that take a colour instead of a class. */
export const useColors = () => (useIsDark() ? colors.dark : colors.light);

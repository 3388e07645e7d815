import { useColorScheme } from 'react-native';
import { colors } from '#rules/tokens.js';

/** The current palette, for props that take a colour instead of a class. */
export const useColors = () => (useColorScheme() === 'dark' ? colors.dark : colors.light);

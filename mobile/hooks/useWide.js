import { useWindowDimensions } from 'react-native';
import { layout } from '#rules/tokens.js';

export const useWide = () => useWindowDimensions().width >= layout.wideFrom;

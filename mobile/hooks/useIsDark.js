import { useColorScheme } from 'react-native';

export const useIsDark = () => useColorScheme() === 'dark';

import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
// Paper's Babel plugin knows no path for these two, and would bundle all of Paper for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { colors as palettes } from '#rules/tokens.js';
import { useColors } from '#mobile/hooks/useColors';

// Every role is set, since any that is left shows Material's lavender.
const paperColors = (colors) => ({
  ...Object.fromEntries(
    ['Primary', 'Secondary', 'Tertiary'].flatMap((role) => [
      [role.toLowerCase(), colors.brand],
      [`on${role}`, colors.onBrand],
      [`${role.toLowerCase()}Container`, colors.pill],
      [`on${role}Container`, colors.onPill],
    ]),
  ),
  background: colors.page,
  onBackground: colors.heading,
  surface: colors.card,
  onSurface: colors.heading,
  surfaceVariant: colors.fill,
  onSurfaceVariant: colors.secondary,
  surfaceDisabled: colors.line,
  onSurfaceDisabled: colors.secondary,
  outline: colors.inputBorder,
  outlineVariant: colors.line,
  error: colors.danger,
  onError: colors.onDanger,
  errorContainer: colors.dangerTint,
  onErrorContainer: colors.danger,
  inverseSurface: colors.inverse,
  inverseOnSurface: colors.onInverse,
  inversePrimary: colors.inverseBrand,
  elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card])),
});

function themesFor(colors) {
  const dark = colors === palettes.dark;
  const paper = dark ? MD3DarkTheme : MD3LightTheme;
  const navigation = dark ? DarkTheme : DefaultTheme;
  const fonts = Object.entries(paper.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: 'System', letterSpacing: 0 },
  ]);
  return {
    paper: {
      ...paper,
      fonts: Object.fromEntries(fonts),
      colors: { ...paper.colors, ...paperColors(colors) },
    },
    navigation: { ...navigation, colors: { ...navigation.colors, background: colors.page } },
  };
}

export function Theme({ children }) {
  const colors = useColors();
  const { paper, navigation } = useMemo(() => themesFor(colors), [colors]);
  return (
    <ThemeProvider value={navigation}>
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeProvider>
  );
}

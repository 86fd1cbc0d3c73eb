import { createContext, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, type TextStyle, useColorScheme, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useTextScale } from '@/lib/platform/text-scale';
import {
  MAX_TEXT_SCALE,
  type Palette,
  palettes,
  RAIL,
  type Scheme,
  space,
  TEXT_SIZES,
  typeScale,
  type TypeStyle,
} from '@/lib/tokens';
import { usePreferences } from '@/store/preferences';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** The system's text size times the app's own, 1 to 2. The kit applies it itself, so that layout can follow it too. */
  scale: number;
  /** Text is large enough that things which share a line should take one each. */
  large: boolean;
  /** A phone, or a pane, as narrow as 320 points. */
  narrow: boolean;
  /** The width between the side margins of the screen, or of the nearest `Pane`. */
  width: number;
  /** The window is a tablet's or a computer's: it has a rail, and drawers are dialogs. */
  desk: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  scale: 1,
  large: false,
  narrow: false,
  width: 0,
  desk: false,
});

const measures = (outer: number) => ({ width: outer - 2 * space.gutter, narrow: outer < 360 });

export function ThemeProvider({ children }: { children: ReactNode }) {
  const chosen = usePreferences((preferences) => preferences.scheme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const textSize = usePreferences((preferences) => preferences.textSize);
  const scale = Math.min(Math.max(useTextScale(), 1) * TEXT_SIZES[textSize], MAX_TEXT_SCALE);
  const { width } = useWindowDimensions();
  const theme = useMemo(
    () => ({
      scheme,
      colors: palettes[scheme],
      scale,
      large: scale > 1.25,
      desk: width >= RAIL.from,
      ...measures(width),
    }),
    [scheme, scale, width],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

interface PaneProps extends ViewProps {
  /** With its side margins. */
  width: number;
}

/** A part of the window. What stands in it lays itself out as on a screen of that width, from the first frame. */
export function Pane({ width, style, ...props }: PaneProps) {
  const around = useTheme();
  const theme = useMemo(() => {
    const own = measures(width);
    return own.width === around.width ? around : { ...around, ...own };
  }, [around, width]);
  return (
    <ThemeContext value={theme}>
      <View style={[{ width }, style]} {...props} />
    </ThemeContext>
  );
}

/** The whole width of the screen, or of the nearest `Pane`, to be shared among panes. */
export const useRoom = () => useTheme().width + 2 * space.gutter;

/** A hook for a style sheet that depends on the theme; each sheet is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

/** Large type grows by the points that body text gains, not by its factor, as on iOS and Android. */
export function fontOf(variant: TypeStyle, scale: number): TextStyle {
  const { size, line, weight } = typeScale[variant];
  const fontSize = size + Math.min(size, typeScale.heading.size) * (scale - 1);
  return { fontSize, lineHeight: Math.round((line * fontSize) / size), fontWeight: weight };
}

const DENSE_SCALE = 1.25;

export const denseFontOf = (variant: TypeStyle, scale: number) => fontOf(variant, Math.min(scale, DENSE_SCALE));

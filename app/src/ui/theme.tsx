import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

const light = {
  ground: '#EFE6D2',
  paper: '#FFFCF4',
  sunken: '#E6DBC2',
  ink: '#201C16',
  onInk: '#FFFCF4',
  faint: '#5A5241',
  rule: '#D3C6A8',
  edge: '#857A62',
  green: '#17663A',
  blue: '#1B4FA3',
  amber: '#854800',
  red: '#A82218',
  grey: '#5F5A50',
};

export type Colors = typeof light;
export type Tone = Exclude<keyof Colors, 'ground' | 'paper' | 'sunken' | 'rule' | 'edge'>;

const dark: Colors = {
  ground: '#12151D',
  paper: '#1C212C',
  sunken: '#2A3140',
  ink: '#F1EBDC',
  onInk: '#12151D',
  faint: '#B0AEA5',
  rule: '#363E4E',
  edge: '#7C8392',
  green: '#63D08F',
  blue: '#8DB6FF',
  amber: '#F2B65A',
  red: '#FF9285',
  grey: '#A3A6AD',
};

export const palettes = { light, dark };

const DESK_WIDTH = 1000;
export const CORNER = 3;

export type Theme = {
  colors: Colors;
  dark: boolean;
  desk: boolean;
  /** The least height of anything that can be pressed. */
  target: number;
  /** The space between a screen's edge and its content. */
  gutter: number;
};

function themesOf(colors: Colors): { phone: Theme; desk: Theme } {
  const shared = { colors, dark: colors === dark };
  return {
    phone: { ...shared, desk: false, target: 44, gutter: 16 },
    desk: { ...shared, desk: true, target: 36, gutter: 20 },
  };
}

const themes = { light: themesOf(light), dark: themesOf(dark) };
const ThemeContext = createContext(themes.light.phone);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const size = useWindowDimensions().width >= DESK_WIDTH ? 'desk' : 'phone';
  return <ThemeContext value={themes[scheme][size]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook whose style sheet is built once per theme, not once per component. */
export function makeStyles<T extends Record<string, ViewStyle | TextStyle>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    const sheet = sheets.get(theme) ?? (StyleSheet.create(build(theme)) as T);
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** A faint, opaque tint of a tone on paper, so that text on it keeps its contrast over any ground. */
export function wash(colors: Colors, tone: Tone): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(colors[tone], at) * 0.09 + channel(colors.paper, at) * 0.91),
  );
  return `rgb(${mixed.join(',')})`;
}

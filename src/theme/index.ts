import { Platform, type ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const corners = { part: 8, control: 12, card: 16, hero: 20, sheet: 24 } as const;
export const sizes = {
  touch: 44,
  header: 60,
  drawer: 280,
  page: 720,
  widePage: 1040,
  aside: 390,
  sheet: 520,
  wideFrom: 1000,
} as const;

/** iOS goes up to 3.6 times, at which a header and a footer leave no room for the page. */
export const LARGEST_TEXT_SCALE = 2;

/** Out of sight and out of the keyboard's reach, with its layout kept. */
export const invisibleOnWeb = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

const face = (name: string) =>
  ({
    fontFamily: Platform.select({ web: `${name}, sans-serif`, default: name }),
    fontWeight: 'normal',
    letterSpacing: 0,
  }) as const;
const [regular, medium, bold] = [face('Roboto_400Regular'), face('Roboto_500Medium'), face('Roboto_700Bold')];

const fonts = {
  ...configureFonts({
    config: {
      headlineLarge: bold,
      headlineMedium: bold,
      headlineSmall: bold,
      titleLarge: { ...bold, fontSize: 18, lineHeight: 26 },
      titleMedium: medium,
      titleSmall: medium,
      labelLarge: medium,
      labelMedium: medium,
      labelSmall: medium,
      bodyLarge: regular,
      bodyMedium: regular,
      bodySmall: regular,
    },
  }),
  default: regular,
};

type Gradient = [string, string];

const light = {
  card: '#FFFFFF',
  hairline: 'rgba(0, 0, 0, 0.08)',
  shade: 'rgba(40, 20, 80, 0.07)',
  dim: 'rgba(0, 0, 0, 0.6)',
  clear: 'rgba(0, 0, 0, 0)',
  onPicture: '#FFFFFF',
  area: 'rgba(140, 110, 220, 0.25)',
  hero: ['#F3EFFF', '#E8F0FF'] as Gradient,
  circles: ['#D8BBFF', '#FFD6D6'] as Gradient,
  header: ['#FFFFFF', '#FAFAFA'] as Gradient,
  drawer: ['#4568DC', '#9A4F9E'] as Gradient,
  good: '#1B6B24',
  waiting: '#8A5000',
  info: '#1565C0',
  bad: '#B3261E',
  neutral: '#49454F',
  tints: { good: '#E6F4E7', waiting: '#FFF3E0', info: '#E8F1FC', bad: '#FCEBEA', neutral: '#F1ECF4' },
  star: '#B26A00',
  sea: '#CFE3F7',
  land: '#F5F1EA',
};

export const dayTheme = { ...MD3LightTheme, fonts, colors: { ...MD3LightTheme.colors, ...light } };

export type Theme = typeof dayTheme;
export type Tone = keyof Theme['colors']['tints'];

export const nightTheme: Theme = {
  ...MD3DarkTheme,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    ...light,
    card: '#2D2D2D',
    hairline: 'rgba(255, 255, 255, 0.1)',
    shade: 'rgba(0, 0, 0, 0.3)',
    hero: ['#2D2D2D', '#383838'],
    circles: ['#4F378B', '#633B48'],
    header: ['#333333', '#4A4A4A'],
    drawer: ['#4A4A4A', '#333333'],
    good: '#81C784',
    waiting: '#FFB74D',
    info: '#64B5F6',
    bad: '#F2B8B5',
    neutral: '#CAC4D0',
    tints: { good: '#223626', waiting: '#3F3019', info: '#1E3245', bad: '#462825', neutral: '#3B383F' },
    star: '#FFB74D',
    sea: '#17222E',
    land: '#33313A',
  },
};

export const useColors = () => useTheme<Theme>().colors;

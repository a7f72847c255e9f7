import type { ThemeName } from '../../core/preferences';

export interface Palette {
  isDark: boolean;
  page: string;
  surface: string;
  fill: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  /** Text on an `accent` or `danger` background. */
  onAccent: string;
  highlight: string;
  danger: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  white: {
    isDark: false,
    page: '#FFFFFF',
    surface: '#FFFFFF',
    fill: '#F1F2F4',
    border: '#DEE0E4',
    text: '#1B1C1E',
    muted: '#62666D',
    accent: '#22508F',
    onAccent: '#FFFFFF',
    highlight: '#FFE9A3',
    danger: '#B3261E',
  },
  paper: {
    isDark: false,
    page: '#F6F0E4',
    surface: '#FBF7EE',
    fill: '#ECE3D1',
    border: '#DDD1B9',
    text: '#2E2619',
    muted: '#6B5E4A',
    accent: '#8E4420',
    onAccent: '#FFFAF0',
    highlight: '#EFD590',
    danger: '#A82318',
  },
  lavender: {
    isDark: false,
    page: '#EFECF8',
    surface: '#F7F5FC',
    fill: '#E2DDF1',
    border: '#D0C9E6',
    text: '#27223A',
    muted: '#5F5878',
    accent: '#5E43B0',
    onAccent: '#FFFFFF',
    highlight: '#D5C4F8',
    danger: '#A8231F',
  },
  sage: {
    isDark: false,
    page: '#E6EDE1',
    surface: '#F0F5EC',
    fill: '#D7E2D1',
    border: '#C2D0BB',
    text: '#1F2A20',
    muted: '#505F50',
    accent: '#2C6440',
    onAccent: '#FFFFFF',
    highlight: '#C6E0A4',
    danger: '#A0261B',
  },
  night: {
    isDark: true,
    page: '#141B2B',
    surface: '#1C2538',
    fill: '#28334A',
    border: '#33405B',
    text: '#CDD5E4',
    muted: '#9AA6BD',
    accent: '#8FB4F5',
    onAccent: '#101726',
    highlight: '#33477A',
    danger: '#F49C94',
  },
  gray: {
    isDark: true,
    page: '#45474B',
    surface: '#3B3D41',
    fill: '#505358',
    border: '#63666C',
    text: '#EDEDEB',
    muted: '#C9CACC',
    accent: '#F2CE8E',
    onAccent: '#2A2B2E',
    highlight: '#6E6240',
    danger: '#FFBDB5',
  },
  dark: {
    isDark: true,
    page: '#1C1C1E',
    surface: '#262628',
    fill: '#333336',
    border: '#3C3C40',
    text: '#DAD7D1',
    muted: '#A5A29C',
    accent: '#E0A96D',
    onAccent: '#1C1C1E',
    highlight: '#56452A',
    danger: '#F2998F',
  },
  black: {
    isDark: true,
    page: '#000000',
    surface: '#121212',
    fill: '#222222',
    border: '#2E2E2E',
    text: '#BDBDBD',
    muted: '#929292',
    accent: '#7FC2B0',
    onAccent: '#000000',
    highlight: '#1F423A',
    danger: '#E88C82',
  },
};

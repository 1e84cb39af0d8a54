import settings from '../../app.json';

const { accent } = settings;

const light = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  line: '#E3E2DB',
  /** The edge of an input, which needs 3:1 against its ground. */
  strongLine: '#7F8984',
  text: '#17201D',
  muted: '#5A6560',
  accent: accent.light,
  onAccent: '#FFFFFF',
  accentSoft: accent.lightSoft,
  warning: '#8A4B00',
  warningSoft: '#FCEFD6',
  danger: '#B3261E',
  dangerSoft: '#FCE6E3',
  info: '#1F5AA8',
  infoSoft: '#E3EDFB',
  neutral: '#4C5752',
  neutralSoft: '#E9E8E2',
  hover: '#17201D0A',
  scrim: '#00000066',
};

const dark: typeof light = {
  background: '#101513',
  surface: '#1A211E',
  line: '#2B3430',
  strongLine: '#6F7C76',
  text: '#ECF0EE',
  muted: '#9DA9A3',
  accent: accent.dark,
  onAccent: '#06231B',
  accentSoft: accent.darkSoft,
  warning: '#F2BE6B',
  warningSoft: '#3A2C12',
  danger: '#FFA59C',
  dangerSoft: '#431D19',
  info: '#9CC2FA',
  infoSoft: '#172B47',
  neutral: '#B4BFB9',
  neutralSoft: '#2B3430',
  hover: '#ECF0EE0D',
  scrim: '#000000A6',
};

export const palettes = { light, dark };

import { Platform } from 'react-native';

export const LIGHT = {
  text: '#1F2623',
  muted: '#626C67',
  page: '#F7F8F7',
  surface: '#FFFFFF',
  fill: '#EEF0EF',
  line: '#E3E6E4',
  accent: '#3D4743',
  onAccent: '#FFFFFF',
  selected: '#E8EBE9',
  customerBubble: '#F1F5F4',
  botBorder: '#C19A6B',
  botFill: '#F4EEE6',
  bot: '#7A5C37',
  attention: '#92400E',
  attentionFill: '#FEF3C7',
  danger: '#B4453C',
  dangerFill: '#FBECEA',
  success: '#23683F',
  successFill: '#E3F2E8',
  scrim: 'rgba(20, 24, 22, 0.45)',
};
export type Colors = typeof LIGHT;

export const DARK: Colors = {
  text: '#ECEFED',
  muted: '#A6B0AB',
  page: '#141816',
  surface: '#1C211F',
  fill: '#262C29',
  line: '#333B37',
  accent: '#D5DCD8',
  onAccent: '#141816',
  selected: '#2C3430',
  customerBubble: '#252C29',
  botBorder: '#A07E52',
  botFill: '#2F281F',
  bot: '#E0C39C',
  attention: '#FCD98A',
  attentionFill: '#3D2E0E',
  danger: '#F4A59D',
  dangerFill: '#3E211E',
  success: '#93D6AB',
  successFill: '#1B3324',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20 } as const;
export const TOUCH_TARGET = 44;

const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const font = {
  body: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  heading: family('HankenGrotesk_600SemiBold'),
  title: family('HankenGrotesk_700Bold'),
};

const PERSON_COLORS = ['#3B82F6', '#0D9488', '#9333EA', '#D97706', '#DB2777', '#4D7C0F'];

/** A steady colour for a person, as on the stripe of the rows that they hold. */
export function personColor(id: string): string {
  return PERSON_COLORS[parseInt(id.slice(-4), 16) % PERSON_COLORS.length] ?? LIGHT.accent;
}

// The whole look in one place. Tailwind, Paper and the public page all read it.

const light = {
  page: '#F1F4F9',
  card: '#FFFFFF',
  conversation: '#F8FAFC',
  fill: '#F1F5F9',
  line: '#E2E8F0',
  inputBorder: '#8596AE',

  brand: '#2563EB',
  onBrand: '#FFFFFF',
  tint: '#EFF6FF',
  pill: '#DBEAFE',
  onPill: '#1D4ED8',

  heading: '#1E293B',
  body: '#334155',
  secondary: '#5F6F86',

  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerTint: '#FEF2F2',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#92400E',
  warningTint: '#FEF3C7',

  inverse: '#1E293B',
  onInverse: '#F8FAFC',
  inverseBrand: '#93C5FD',

  land: '#F8FAF7',
  water: '#CFE3F8',
};

const dark = {
  page: '#0B1220',
  card: '#172033',
  conversation: '#101828',
  fill: '#222E45',
  line: '#2A3750',
  inputBorder: '#6F819C',

  brand: '#7FB0FF',
  onBrand: '#0B1220',
  tint: '#1A2C4E',
  pill: '#1E3A6B',
  onPill: '#BFDBFE',

  heading: '#F1F5F9',
  body: '#D5DDE9',
  secondary: '#9DACC2',

  danger: '#FCA5A5',
  onDanger: '#0B1220',
  dangerTint: '#3B1A22',
  success: '#6EE7B7',
  successTint: '#0F3129',
  warning: '#FCD34D',
  warningTint: '#3A2C0E',

  inverse: '#E2E8F0',
  onInverse: '#0F172A',
  inverseBrand: '#1D4ED8',

  land: '#27334A',
  water: '#101D36',
};

export const colors = { light, dark };

export const radii = { input: 8, control: 12, card: 16, bubble: 18, sheet: 24, tabBar: 30 };

export const fontSizes = {
  caption: 12,
  secondary: 14,
  body: 16,
  sheetTitle: 18,
  pageTitle: 24,
  wordmark: 30,
};

export const fontFamily =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.08)',
  floating: '0 6px 24px rgba(15, 23, 42, 0.14)',
};

export const scrim = 'rgba(11, 18, 32, 0.55)';

export const layout = {
  gutter: 16,
  cardGap: 12,
  touchTarget: 44,
  wideFrom: 769,
  sidebar: 220,
  content: 720,
  sheet: 520,
  tabBarInset: 20,
  tabBarHeight: 68,
};

const light = {
  background: '#FFFFFF',
  card: '#F1F5F9',
  border: '#E2E8F0',
  outline: '#7C8BA1',
  foreground: '#0F172A',
  muted: '#526077',
  brand: '#1549C9',
  'brand-tint': '#E3ECFF',
  'on-brand': '#FFFFFF',
  danger: '#B91C1C',
  'danger-tint': '#FEE7E7',
  below: '#14642F',
  'below-tint': '#D5F5DF',
  'below-band': '#22B45A',
  near: '#414E63',
  'near-tint': '#E0E6EE',
  'near-band': '#A3B0C2',
  above: '#9A3A0B',
  'above-tint': '#FFE6CF',
  'above-band': '#F98A24',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#0B1220',
  card: '#162033',
  border: '#27344B',
  outline: '#71819A',
  foreground: '#F1F5F9',
  muted: '#A3B0C2',
  brand: '#8FB2FF',
  'brand-tint': '#1A2C55',
  'on-brand': '#0B1220',
  danger: '#FCA5A5',
  'danger-tint': '#451A1D',
  below: '#86EFAC',
  'below-tint': '#123524',
  'below-band': '#22B45A',
  near: '#CBD5E1',
  'near-tint': '#2B3850',
  'near-band': '#64748B',
  above: '#FDBA74',
  'above-tint': '#42230F',
  'above-band': '#F98A24',
};

export const PALETTES = { light, dark };

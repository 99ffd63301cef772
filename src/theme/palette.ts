const light = {
  canvas: '#f9fafb',
  sheet: '#f9fafb',
  card: '#ffffff',
  fill: '#f3f4f6',
  well: '#f1f2f4',
  field: '#ffffff',
  outline: '#e5e7eb',
  fieldOutline: '#8b919c',
  rule: '#eef0f2',
  skeleton: '#e0e1e5',
  backdrop: 'rgba(0,0,0,0.4)',
  heading: '#0f172a',
  text: '#111827',
  supporting: '#374151',
  quiet: '#636a77',
  action: '#0f172a',
  onAction: '#ffffff',
  bubble: '#1c1c1c',
  onBubble: '#f0f0f0',
  markGround: '#ffffff',
  link: '#2563eb',
  error: '#b91c1c',
  errorFill: '#fef2f2',
  positive: '#0a710a',
  positiveFill: '#e2f1e2',
  warning: '#9a4a07',
  warningFill: '#fdf0d9',
  accent: '#4f46e5',
  accentFill: '#ebeafd',
  sending: '#1d4ed8',
  sendingFill: '#e4ebfb',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  canvas: '#101010',
  sheet: '#0a0a0b',
  card: '#1f1f1f',
  fill: '#2c2c2e',
  well: '#171718',
  field: '#1c1c1e',
  outline: '#343438',
  fieldOutline: '#71717a',
  rule: '#2a2a2c',
  skeleton: '#252528',
  backdrop: 'rgba(0,0,0,0.68)',
  heading: '#f9fafb',
  text: '#f3f4f6',
  supporting: '#d1d5db',
  quiet: '#9ca3af',
  action: '#e2e8f0',
  onAction: '#0f172a',
  bubble: '#34343a',
  onBubble: '#e4e4e9',
  markGround: '#ffffff',
  link: '#60a5fa',
  error: '#f87171',
  errorFill: '#3a1414',
  positive: '#4ade80',
  positiveFill: '#17301f',
  warning: '#fbbf24',
  warningFill: '#3a2e12',
  accent: '#939cf9',
  accentFill: '#282a45',
  sending: '#7fb2fb',
  sendingFill: '#1a2944',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** A status colour with the fill that it is legible on. */
export const TONES = {
  neutral: { color: 'supporting', fill: 'fill' },
  error: { color: 'error', fill: 'errorFill' },
  positive: { color: 'positive', fill: 'positiveFill' },
  warning: { color: 'warning', fill: 'warningFill' },
  accent: { color: 'accent', fill: 'accentFill' },
  sending: { color: 'sending', fill: 'sendingFill' },
} satisfies Record<string, { color: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

/** Fill and initials for people without a picture. */
export const AVATAR_TINTS: Record<Scheme, [string, string][]> = {
  light: [
    ['#ebe7f6', '#4c3b7a'],
    ['#e2edf4', '#27506b'],
    ['#f5ebe0', '#6b4423'],
    ['#f6e7ea', '#7a3346'],
    ['#e3f0e8', '#28583c'],
  ],
  dark: [
    ['#453a6b', '#ebe7f6'],
    ['#27475e', '#e2edf4'],
    ['#5c4026', '#f5ebe0'],
    ['#64303f', '#f6e7ea'],
    ['#284d38', '#e3f0e8'],
  ],
};

export const APP_MARK = { ground: '#0f172a', figure: '#ffffff' };

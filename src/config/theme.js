const tone = (text, tint) => ({ text, tint });

const light = {
  dark: false,
  page: '#f9fafb',
  card: '#ffffff',
  raised: '#ffffff',
  sunken: '#f3f4f6',
  line: '#e5e7eb',
  border: '#868e9b',
  text: '#1f2937',
  secondary: '#4b5563',
  muted: '#6b7280',
  accent: '#4f46e5',
  accentWash: '#f5f3ff',
  solid: '#4f46e5',
  onSolid: '#ffffff',
  onSolidMuted: '#e0e7ff',
  danger: '#b91c1c',
  dangerSolid: '#b91c1c',
  heart: '#e11d48',
  marker: '#fde68a',
  spark: '#fcd34d',
  toast: '#1f2937',
  scrim: 'rgba(0, 0, 0, 0.5)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.05)',
  raisedShadow: '0 4px 12px rgba(0, 0, 0, 0.1)',
  tones: {
    course: tone('#1e40af', '#dbeafe'),
    event: tone('#9d174d', '#fce7f3'),
    internship: tone('#115e59', '#ccfbf1'),
    grant: tone('#3f6212', '#ecfccb'),
    olympiad: tone('#9a3412', '#ffedd5'),
    scholarship: tone('#5b21b6', '#ede9fe'),
    accent: tone('#4338ca', '#ede9fe'),
    success: tone('#166534', '#dcfce7'),
    warning: tone('#92400e', '#fef3c7'),
    danger: tone('#991b1b', '#fee2e2'),
    neutral: tone('#4b5563', '#eef0f3'),
  },
};

const dark = {
  dark: true,
  page: '#0f1117',
  card: '#1b1e28',
  raised: '#414859',
  sunken: '#262a36',
  line: '#323746',
  border: '#7c8595',
  text: '#f3f4f6',
  secondary: '#d1d5db',
  muted: '#9ca3af',
  accent: '#a5b4fc',
  accentWash: '#232347',
  solid: '#554dea',
  onSolid: '#ffffff',
  onSolidMuted: '#e8ecff',
  danger: '#fca5a5',
  dangerSolid: '#c62828',
  heart: '#fb7185',
  marker: '#6b4e0c',
  spark: '#fcd34d',
  toast: '#374151',
  scrim: 'rgba(0, 0, 0, 0.5)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  raisedShadow: '0 4px 12px rgba(0, 0, 0, 0.4)',
  tones: {
    course: tone('#bfdbfe', '#1c3160'),
    event: tone('#fbcfe8', '#561a38'),
    internship: tone('#99f6e4', '#113f3c'),
    grant: tone('#d9f99d', '#2c4013'),
    olympiad: tone('#fed7aa', '#572712'),
    scholarship: tone('#ddd6fe', '#3b2372'),
    accent: tone('#c7d2fe', '#2d2b66'),
    success: tone('#bbf7d0', '#14402a'),
    warning: tone('#fde68a', '#48300d'),
    danger: tone('#fecaca', '#581c1c'),
    neutral: tone('#d1d5db', '#2c3140'),
  },
};

export const palettes = { light, dark };

// A font that is built into the app goes by its PostScript name on iOS, and by its file's elsewhere.
export const fontNames =
  process.env.EXPO_OS === 'ios'
    ? { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' }
    : { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

// A browser draws text in the system's font until Inter has arrived.
const family = (name) => (process.env.EXPO_OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  regular: family(fontNames.regular),
  semibold: family(fontNames.semibold),
  bold: family(fontNames.bold),
};

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  section: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  bold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

export const space = { gutter: 20, card: 16, row: 12, block: 24 };
export const radius = { card: 16, field: 12, dialog: 20, pill: 999 };
export const duration = { quick: 150, normal: 200, slow: 320 };
export const size = { touch: 44, tabBar: 56, dialog: 440, column: 780, wideFrom: 1024, desk: 1160 };

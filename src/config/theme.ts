/** Design tokens. What people read is print; what they operate is teal; red is their pencil. */

export const dayColors = {
  paper: '#F6F1E4',
  surface: '#FFFDF7',
  wash: '#E7E0CD',
  ink: '#1B1B1B',
  faded: '#645B67',
  hairline: '#B9B09B',
  outline: '#8A8270',
  primary: '#0D475C',
  primaryWash: '#DEE5E0',
  onPrimary: '#FFFFFF',
  pencil: '#C1272D',
  success: '#1E6B3A',
  warning: '#855200',
  reversed: '#1B1B1B',
  onReversed: '#F6F1E4',
  scrim: '#000000',
};
export type Palette = typeof dayColors;
export type Tone = keyof Palette;

export const nightColors: Palette = {
  paper: '#171512',
  surface: '#24211C',
  wash: '#302C25',
  ink: '#ECE5D3',
  faded: '#ABA394',
  hairline: '#4A453B',
  outline: '#7D7666',
  primary: '#86C5DA',
  primaryWash: '#1F2F34',
  onPrimary: '#0B222B',
  pencil: '#FF7A73',
  success: '#7FCB97',
  warning: '#E8B45C',
  reversed: '#3A352C',
  onReversed: '#F6F1E4',
  scrim: '#000000',
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const size = {
  target: 44,
  control: 48,
  icon: 24,
  smallIcon: 18,
  /** The widest that a line of text or a form runs. */
  measure: 640,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45, scrim: 0.4 } as const;

/** Only the Post button stands off the paper. */
export const raisedShadow = '0 3px 6px rgba(0, 0, 0, 0.3)';

/** Each face is a family of its own, named as its file is, which both platforms resolve. */
export const faces = {
  masthead: 'UnifrakturMaguntia',
  headline: 'Newsreader-Bold',
  text: 'PTSerif-Regular',
  italic: 'PTSerif-Italic',
  bold: 'PTSerif-Bold',
} as const;

export const typeStyles = {
  // Print
  headline: { fontFamily: faces.headline, fontSize: 26, lineHeight: 31 },
  title: { fontFamily: faces.headline, fontSize: 20, lineHeight: 26 },
  adTitle: { fontFamily: faces.headline, fontSize: 16, lineHeight: 19 },
  text: { fontFamily: faces.text, fontSize: 16, lineHeight: 24 },
  smallText: { fontFamily: faces.text, fontSize: 13, lineHeight: 17 },
  aside: { fontFamily: faces.italic, fontSize: 14, lineHeight: 20 },
  smallAside: { fontFamily: faces.italic, fontSize: 12, lineHeight: 16 },
  dateline: {
    fontFamily: faces.text,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  sectionHead: {
    fontFamily: faces.bold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  // Controls, in the system's face
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  hint: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
export type TypeStyle = keyof typeof typeStyles;

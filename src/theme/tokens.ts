/**
 * Ink on paper: greys give hierarchy, and the one accent is kept for the
 * playhead, the recording light and Delete. LOOK.md gives the reasons.
 */
import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

const LIGHT = {
  paper: '#FFFFFF',
  ink: '#000000',
  /** The lightest tone for text: at least 4.5:1 on paper and on wash. */
  pencil: '#666666',
  /** Disabled controls only. */
  ghost: '#A3A3A3',
  rule: '#DADADA',
  /** Pressed rows and the looped range. */
  wash: '#F0F0F0',
  accent: '#C8321E',
  scrim: '#00000066',
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  paper: '#000000',
  ink: '#FFFFFF',
  pencil: '#9C9C9C',
  ghost: '#5C5C5C',
  rule: '#333333',
  wash: '#1C1C1C',
  accent: '#FF6A52',
  scrim: '#000000B3',
};

export const SCHEMES = { light: LIGHT, dark: DARK };

/** The app fills it once, so that no label subscribes to the system's scheme itself. */
export const ColorsContext = createContext(LIGHT);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const sizes = {
  touchTarget: 48,
  hairline: 1,
  /** Lists, forms and sheets stop growing here on a tablet. */
  column: 640,
} as const;

export const MOTION_MS = 200;

/** Each file is named after its PostScript name: Android looks up one, iOS the other. */
export const faces = {
  serif: 'CMUSerif-Roman',
  prose: 'Spectral-Regular',
  mono: 'IBMPlexMono-Regular',
  /** The other three have no ♭ or ♯. */
  accidentals: 'DejaVuSerif',
} as const;

export const typography = {
  display: { fontFamily: faces.serif, fontSize: 36 },
  title: { fontFamily: faces.serif, fontSize: 26 },
  name: { fontFamily: faces.serif, fontSize: 21 },
  body: { fontFamily: faces.prose, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: faces.prose, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: faces.mono, fontSize: 14 },
  figure: { fontFamily: faces.mono, fontSize: 12 },
  label: {
    fontFamily: faces.mono,
    fontSize: 11,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** How far large system text may enlarge each style. As in the system's own, big type grows least. */
export const maxFontScales: Record<keyof typeof typography, number> = {
  display: 1.2,
  title: 1.3,
  name: 1.5,
  body: 2,
  caption: 1.8,
  control: 1.5,
  figure: 1.6,
  label: 1.6,
};

/** For text in rows that cannot wrap or scroll. */
export const TIGHT_FONT_SCALE = 1.2;

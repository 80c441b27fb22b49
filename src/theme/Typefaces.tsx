/** Loads the faces that Skia draws with once, so no canvas opens without its text. */
import { useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { FONT_FILES } from './fontFiles';
import { faces } from './tokens';

export type Typefaces = Record<'serif' | 'mono' | 'accidentals', SkTypeface>;

const TypefacesContext = createContext<Typefaces | null>(null);

export function TypefacesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const serif = useTypeface(FONT_FILES[faces.serif]);
  const mono = useTypeface(FONT_FILES[faces.mono]);
  const accidentals = useTypeface(FONT_FILES[faces.accidentals]);
  const typefaces = useMemo(
    () => (serif && mono && accidentals ? { serif, mono, accidentals } : null),
    [serif, mono, accidentals],
  );
  return <TypefacesContext value={typefaces}>{children}</TypefacesContext>;
}

/** Null until the files are read. */
export function useTypefaces(): Typefaces | null {
  return useContext(TypefacesContext);
}

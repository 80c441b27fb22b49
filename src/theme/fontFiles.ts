import serif from '../../assets/fonts/CMUSerif-Roman.ttf';
import accidentals from '../../assets/fonts/DejaVuSerif.ttf';
import mono from '../../assets/fonts/IBMPlexMono-Regular.ttf';
import prose from '../../assets/fonts/Spectral-Regular.ttf';
import { faces } from './tokens';

export const FONT_FILES = {
  [faces.serif]: serif,
  [faces.prose]: prose,
  [faces.mono]: mono,
  [faces.accidentals]: accidentals,
};

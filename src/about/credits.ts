/** THIRD_PARTY_NOTICES.md has the full list and the licence texts. */
type Credit = { name: string; makers: string; licence: string };

type CreditGroup = { title: string; credits: Credit[] };

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    title: 'Training data',
    credits: [
      {
        name: 'GuitarSet',
        makers: 'Xi, Bittner, Pauwels, Ye and Bello',
        licence: 'CC BY 4.0',
      },
      {
        name: 'POP909 and POP909-CL',
        makers: 'Wang and others; Yao, Chen, Dubnov and Berg-Kirkpatrick',
        licence: 'MIT',
      },
      {
        name: 'McGill Billboard',
        makers: 'Burgoyne, Wild and Fujinaga',
        licence: 'CC BY 4.0',
      },
      {
        name: 'ChoCo',
        makers: 'de Berardinis and others',
        licence: 'CC BY 4.0',
      },
      {
        name: 'FluidR3 and MuseScore General soundfonts',
        makers: 'Frank Wen; S. Christian Collins',
        licence: 'MIT',
      },
      {
        name: 'TimGM6mb soundfont and MMA grooves',
        makers: 'Tim Brechbill; Bob van der Poel',
        licence: 'GPL 2',
      },
      {
        name: 'Songs, rooms, voices and noises',
        makers: 'Artists and recordists who share their work',
        licence: 'CC BY, CC0, MIT and public domain',
      },
    ],
  },
  {
    title: 'Fonts',
    credits: [
      {
        name: 'CMU Serif',
        makers: 'Donald Knuth, Andrey Panov and others',
        licence: 'SIL OFL 1.1',
      },
      { name: 'Spectral', makers: 'Production Type', licence: 'SIL OFL 1.1' },
      { name: 'IBM Plex Mono', makers: 'IBM', licence: 'SIL OFL 1.1' },
      {
        name: 'DejaVu Serif',
        makers: 'Bitstream and the DejaVu team',
        licence: 'Bitstream Vera licence',
      },
    ],
  },
  {
    title: 'Libraries',
    credits: [
      { name: 'React Native and Hermes', makers: 'Meta', licence: 'MIT' },
      { name: 'ONNX Runtime', makers: 'Microsoft', licence: 'MIT' },
      {
        name: 'Audio API, Gesture Handler, Reanimated, Screens and Worklets',
        makers: 'Software Mansion',
        licence: 'MIT',
      },
      { name: 'FFmpeg', makers: 'Source at ffmpeg.org', licence: 'LGPL 2.1' },
      { name: 'miniaudio', makers: 'David Reid', licence: 'MIT-0' },
      {
        name: 'Skia and React Native Skia',
        makers: 'Google; Shopify',
        licence: 'BSD 3-Clause; MIT',
      },
      { name: 'Oboe and Jetpack', makers: 'Google', licence: 'Apache 2.0' },
      {
        name: 'SQLite and Nitro SQLite',
        makers: 'The SQLite developers; Margelo',
        licence: 'Public domain; MIT',
      },
      {
        name: 'Expo, React Navigation, Redux Toolkit, Tonal, Valibot and React Native community modules',
        makers: 'Their authors and contributors',
        licence: 'MIT',
      },
    ],
  },
];

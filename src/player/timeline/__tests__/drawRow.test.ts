import { chart, PLAIN_VIEW, rehearsal } from '../../../../test/notation';
import type { Chart } from '../../../chart/types';
import { blocksInRow } from '../blocks';
import { drawRow, type Scene } from '../drawRow';
import { fitName } from '../fitName';
import { BLOCK_DP, GUTTER_DP } from '../grid';
import type { Pen } from '../pen';

const GRID = { rowMs: 8000, durationMs: 60_000, width: 400, height: 400 };

const widthOf: Pen['widthOf'] = (text, { size }) => text.length * size * 0.6;

type Drawing = {
  boxes: { tone: string; x: number; width: number; height: number }[];
  texts: {
    tone: string;
    text: string;
    x: number;
    width: number;
    baseline: number;
  }[];
};

/** With x counted from the row's start. */
function draw(song: Chart, row = 0, scene: Partial<Scene> = {}): Drawing {
  const drawing: Drawing = { boxes: [], texts: [] };
  const pen: Pen = {
    widthOf,
    hasGlyphs: text => !text.includes('🎸'),
    box: (tone, x, _y, width, height) =>
      drawing.boxes.push({ tone, x: x - GUTTER_DP, width, height }),
    text: (tone, text, type, x, baseline) =>
      drawing.texts.push({
        tone,
        text,
        x: x - GUTTER_DP,
        width: widthOf(text, type),
        baseline,
      }),
  };
  drawRow(
    pen,
    {
      chart: song,
      shift: PLAIN_VIEW,
      grid: GRID,
      inked: null,
      shaded: null,
      hasHandles: false,
      ...scene,
    },
    row,
  );
  return drawing;
}

function words({ texts }: Drawing, tone?: string): string {
  return texts
    .filter(text => !tone || text.tone === tone)
    .map(({ text }) => text)
    .join(' ');
}

test('a block split over rows repeats its name, lighter', () => {
  const song = chart('C:6 Am:4 G');
  expect(words(draw(song, 0))).toBe('0:00 C I Am vi');
  expect(words(draw(song, 1))).toBe('0:08 Am vi G V');
  expect(words(draw(song, 1), 'ink')).toBe('G');
});

test('names follow the shapes under a capo', () => {
  expect(
    words(
      draw(chart('F Dm N', { key: 'F' }), 0, {
        shift: { capo: 1, transpose: 0 },
      }),
    ),
  ).toBe('0:00 E I C♯m vi —');
});

test('a name shrinks, shortens, then stacks, and is never cut to another chord', () => {
  const fit = (room: number): string => {
    const fitted = fitName(
      { name: 'Am7/G', shortNames: ['Am7', 'Am'] },
      room,
      widthOf,
    );
    return fitted ? `${fitted.lines.join('|')} ${fitted.type.size}` : 'nothing';
  };
  expect([74, 51, 33, 19, 12, 8].map(fit)).toEqual([
    'Am7/G 22',
    'Am7/G 15',
    'Am7 15',
    'Am 12',
    'A|m 12',
    'nothing',
  ]);
});

test('no name or numeral leaves its block, at any width', () => {
  for (let ms = 250; ms <= 3000; ms += 25) {
    const song = chart(`E♭maj7/B♭:${ms / 1000}`);
    const [block] = blocksInRow(song.segments, GRID, 0);
    const strays = draw(song).texts.filter(
      ({ x, width, baseline }) =>
        baseline > 0 && (x < 1 || x + width > block.width),
    );
    expect(strays).toEqual([]);
  }
});

test('the current block is inked, and a doubtful one is lighter and marked', () => {
  const song = chart('C F G');
  song.segments[2].confidence = 0.1;
  const drawing = draw(song, 0, { inked: song.segments[1] });
  expect(drawing.boxes).toContainEqual({
    tone: 'ink',
    x: 100,
    width: 100,
    height: BLOCK_DP,
  });
  expect(['ink', 'paper', 'pencil'].map(tone => words(drawing, tone))).toEqual([
    'C',
    'F IV',
    '0:00 I G V ?',
  ]);
});

test('bars get taller ticks than beats, and an unsure pulse gets none', () => {
  const ticks = (song: Chart): string[] =>
    draw(song)
      .boxes.filter(box => box.tone === 'pencil')
      .map(({ x, height }) => `${x}:${height}`);
  expect(ticks(chart('C:3', { bpm: 120, beatsPerBar: 3 }))).toEqual([
    '0:7',
    '25:3',
    '50:3',
    '75:7',
    '100:3',
    '125:3',
  ]);
  expect(ticks(chart('C:3'))).toEqual([]);
});

test('a loop is shaded in each row that it crosses', () => {
  const washes = (row: number): unknown[] =>
    draw(chart('C:30'), row, { shaded: { startMs: 6000, endMs: 9000 } })
      .boxes.filter(box => box.tone === 'wash')
      .map(({ x, width }) => [x, width]);
  expect([0, 1, 2].map(washes)).toEqual([[[300, 100]], [[0, 50]], []]);
});

test('a part is named where it starts, and has numerals of its own', () => {
  const both = rehearsal(chart('C G'), chart('G D', { key: 'G' }));
  both.parts[0].name = 'Opener';
  both.parts[1].name = 'Jam 🎸';
  expect(words(draw(both))).toBe('0:00 Opener Part 2 C I G V G I D V');
});

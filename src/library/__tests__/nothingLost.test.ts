/** Breaks each of an action's writes in turn, restarts, and inspects everything stored. */
import { createHash } from 'node:crypto';
import {
  createFailingDisk,
  type FailingDisk,
  type Fault,
} from '../../../test/standIns/failingDisk';
import { createTestRecorder } from '../../../test/standIns/recorder';
import { indexAudio } from '../../audio/indexAudio';
import { createTake } from '../../recording/createTake';
import { deleteProject } from '../deleteProject';
import { renameProject, saveCorrections, savePractice } from '../saving';
import { readAudioIndex } from '../storage/audioIndexes';
import { readCharts } from '../storage/charts';
import { checkpointPathOf } from '../storage/paths';
import { readProjects } from '../storage/projects';
import type { Project } from '../types';
import { CORRECTED, PRACTICE } from './savedSong';
import {
  createStorage,
  launch,
  storedPaths,
  wavOf,
  type Storage,
  type TestApp,
} from './testApp';

const SHORT_SONG = wavOf(5);
/** Long enough to write checkpoints. */
const LONG_SONG = wavOf(130);

/** What the Record screen showed. */
type Shown = { notices: string[]; recordedMs: number };

type Action = {
  name: string;
  prepare?(app: TestApp): Promise<string>;
  run(app: TestApp, id: string, shown: Shown): Promise<unknown>;
  /** Every way that the action's project is found after a restart, in `summaryOf`'s words. */
  afterKill: string[];
  afterFullDisk: string[];
};

const analysedSong = async (app: TestApp): Promise<string> =>
  app.analyze(await app.importFile('Song.wav', SHORT_SONG));

const ACTIONS: Action[] = [
  {
    name: 'import',
    run: app => app.importFile('Song.wav', SHORT_SONG),
    afterKill: ['absent', 'Song pending'],
    afterFullDisk: ['absent'],
  },
  {
    name: 'record',
    run: record,
    afterKill: ['absent', 'Recording pending', 'Jam pending'],
    afterFullDisk: ['absent', 'Recording pending', 'Jam pending'],
  },
  {
    name: 'analysis',
    prepare: app => app.importFile('Song.wav', LONG_SONG),
    run: (app, id) => app.analyze(id),
    afterKill: ['Song pending', 'Song done'],
    afterFullDisk: ['Song pending', 'Song failed', 'Song done'],
  },
  {
    name: 'save',
    prepare: analysedSong,
    async run({ dispatch }, id) {
      await dispatch(savePractice(id, PRACTICE));
      await dispatch(saveCorrections(id, CORRECTED));
      await dispatch(renameProject(id, 'Renamed'));
    },
    afterKill: [
      'Song done',
      'Song done practised',
      'Song done practised corrected',
      'Renamed done practised corrected',
    ],
    afterFullDisk: [
      'Song done',
      'Song done practised',
      'Song done practised corrected',
    ],
  },
  {
    name: 'delete',
    prepare: analysedSong,
    run: (app, id) => app.dispatch(deleteProject(app.project(id))),
    afterKill: ['Song done', 'absent'],
    afterFullDisk: ['absent'],
  },
];

test.each(ACTIONS)(
  'a kill at any write of $name loses nothing',
  async action => {
    const outcomes = new Set<string>();
    for (const atWrite of await writesOf(action)) {
      for (const kind of [
        'killed before',
        'killed during',
        'killed after',
      ] as const) {
        outcomes.add((await runWith(action, { kind, atWrite })).outcome);
      }
    }
    expect(outcomes).toEqual(new Set(action.afterKill));
  },
);

test.each(ACTIONS)(
  'a full disk at any write of $name loses nothing',
  async action => {
    const outcomes = new Set<string>();
    for (const atWrite of await writesOf(action)) {
      const { outcome, disk, messages } = await runWith(action, {
        kind: 'full',
        atWrite,
      });
      outcomes.add(outcome);
      // Deleting makes its own room.
      const wasStopped = disk.refusalCount() > 0 && action.name !== 'delete';
      expect(messages).toEqual(
        new Set(wasStopped ? ['Not enough storage'] : []),
      );
    }
    expect(outcomes).toEqual(new Set(action.afterFullDisk));
  },
);

async function record(
  { services, dispatch }: TestApp,
  _: string,
  shown: Shown,
): Promise<void> {
  const recorder = createTestRecorder(services.files);
  const take = createTake({ ...services, recorder }, dispatch, {
    onState: state =>
      'notice' in state && state.notice && shown.notices.push(state.notice),
    onMeter: (_level, elapsedMs) => (shown.recordedMs = elapsedMs),
  });
  await take.ask();
  await take.start();
  await recorder.hear(1000);
  await recorder.hear(1000);
  await take.stop();
  await take.keep('Jam');
}

async function writesOf(action: Action): Promise<number[]> {
  const { disk } = await runWith(action);
  return [...Array(disk.writeCount()).keys()];
}

type Run = { outcome: string; disk: FailingDisk; messages: Set<unknown> };

async function runWith(action: Action, fault?: Fault): Promise<Run> {
  const storage = createStorage();
  const first = await launch(storage);
  const otherId = await first.analyze(
    await first.importFile('Other.wav', SHORT_SONG),
  );
  const otherBefore = await everythingOf(storage, otherId);
  const id = (await action.prepare?.(first)) ?? '';

  const disk = createFailingDisk(storage, fault);
  const app = await launch(storage, disk);
  const shown: Shown = { notices: [], recordedMs: 0 };
  await Promise.race([action.run(app, id, shown), disk.killed]);
  const messages = [
    app.failure(),
    app.project(id)?.failureReason,
    ...shown.notices,
  ];

  expect((await launch(storage)).failure()).toBeUndefined();
  expect(await everythingOf(storage, otherId)).toEqual(otherBefore);
  const projects = await readProjects(storage.database);
  const resumable = projects
    .filter(({ analysisState }) => analysisState === 'pending')
    .map(project => checkpointPathOf(project.id));
  expect(
    storedPaths(storage).filter(path => !resumable.includes(path)),
  ).toEqual(projects.map(({ audioPath }) => audioPath).sort());

  const [project, ...extras] = projects.filter(found => found.id !== otherId);
  expect(extras).toEqual([]);
  expect(project?.durationMs ?? 0).toBeGreaterThanOrEqual(shown.recordedMs);
  return {
    outcome: project ? await summaryOf(storage, project) : 'absent',
    disk,
    messages: new Set(messages.filter(Boolean)),
  };
}

async function everythingOf(
  { database, files }: Storage,
  id: string,
): Promise<unknown> {
  const project = (await readProjects(database)).find(
    found => found.id === id,
  )!;
  const audio = createHash('sha256')
    .update(files.contents.get(project.audioPath)!)
    .digest('hex');
  return [
    project,
    audio,
    await readAudioIndex(database, id),
    await readCharts(database, id),
  ];
}

/** Fails if the project is half made: its rows must agree with each other and with its file. */
async function summaryOf(
  { database, files }: Storage,
  project: Project,
): Promise<string> {
  expect(await readAudioIndex(database, project.id)).toEqual(
    await indexAudio(files, project.audioPath),
  );
  const words = [project.name.split(' ')[0], project.analysisState];
  if (project.analysisState === 'done') {
    const { detected, corrected } = await readCharts(database, project.id);
    expect(detected.segments.at(-1)?.endMs).toBe(project.durationMs);
    expect(project.keyRoot).toBe((corrected ?? detected).keyRoot);
    words.push(
      project.capo > 0 ? 'practised' : '',
      corrected ? 'corrected' : '',
    );
  }
  return words.filter(Boolean).join(' ');
}

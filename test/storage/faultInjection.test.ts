import {beforeAll, describe, expect, test} from '@jest/globals';
import {cpSync, readFileSync} from 'node:fs';
import {insertMedia} from '@/engine/edits/insert';
import {createMemoryKeyValue} from '../../dev/ports/memoryKeyValue';
import {listFilesRecursively, readZip, writeZip} from '../fakes/nodeFiles';
import {buildClip, buildProject} from '../helpers/films';
import {
  createPickedFile,
  createTemporaryDirectory,
  createTestApp,
} from '../helpers/testApp';
import {createFaultyPorts} from './faultyFiles';

let initialDirectory;
let incomingPackage;

/** The bytes of a package with one lane per picture and one unknown file. */
async function createPackage(id, fileNames) {
  const app = await createTestApp();
  const assets = await Promise.all(fileNames.map(name => app.importFile(name)));
  const clips = assets.map((asset, index) =>
    buildClip(`clip${index}`, {assetId: asset.id, frameCount: 1, scale: 0.01}),
  );
  const path = await app.packages.writePackage(
    buildProject(clips, {id, name: id, assets}),
  );
  return readFileSync(writeZip(path, {...readZip(path), 'notes.txt': 'notes'}));
}

beforeAll(async () => {
  const app = await createTestApp();
  await app.library.openPickedPackage(
    createPickedFile(
      'a',
      await createPackage('first', ['quad.png', 'odd.png']),
    ),
  );
  await app.library.openPickedPackage(
    createPickedFile('b', await createPackage('second', ['quad.png'])),
  );
  await app.garbageCollector.collectGarbage();
  initialDirectory = app.rootDirectory;
  incomingPackage = await createPackage('third', ['quad.png', 'disc.png']);
});

/** Each film as its name and lane count. */
const INITIAL_FILMS = ['first:2', 'second:1'];

const SCENARIOS = {
  save: [
    ['renamed:2', 'second:1'],
    app => app.library.renameProject('first', 'renamed'),
  ],
  import: [
    ['first:3', 'second:1'],
    async app => {
      const project = await app.projectStore.getProject('first');
      const asset = await app.importFile('disc.png');
      await app.projectStore.saveProject(
        asset ? insertMedia(project, 'new', asset, 0) : project,
      );
    },
  ],
  duplicate: [
    ['first copy:2', ...INITIAL_FILMS],
    app => app.library.duplicateProject('first'),
  ],
  delete: [['second:1'], app => app.library.deleteProject('first')],
  'package open': [
    [...INITIAL_FILMS, 'third:2'],
    app =>
      app.library.openPickedPackage(createPickedFile('c', incomingPackage)),
  ],
  export: [
    INITIAL_FILMS,
    async app =>
      app.exporter.start(
        await app.projectStore.getProject('first'),
        {resolution: 720, fps: 30, codec: 'h264', destination: 'share'},
        () => undefined,
      ).result,
  ],
};

/** Starts the app, and checks that each film is whole and that nothing else is stored. Returns the films. */
async function restartAndVerify(rootDirectory, keyValue) {
  const app = await createTestApp({rootDirectory, keyValue});
  await app.garbageCollector.sweepAtStartup();
  await app.garbageCollector.collectGarbage();
  const {summaries, unreadableIds} = await app.projectStore.listProjects();
  expect(unreadableIds).toEqual([]);
  const projects = await Promise.all(
    summaries.map(({id}) => app.projectStore.getProject(id)),
  );
  expect(summaries.map(summary => summary.name)).toEqual(
    projects.map(project => project.name),
  );
  const expectedFiles = projects.flatMap(({id, assets}) => [
    `documents/projects/${id}.json`,
    `documents/attachments/${id}/0`,
    `documents/attachments/${id}/index.json`,
    ...assets.map(asset => `documents/media/${asset.hash}.png`),
  ]);
  expect(listFilesRecursively(rootDirectory)).toEqual(
    [...new Set(expectedFiles)].sort(),
  );
  return projects.map(({name, lanes}) => `${name}:${lanes.length}`).sort();
}

describe.each(['fail', 'crash'])('a %s at any file operation', mode => {
  test.each(Object.keys(SCENARIOS))(
    'of %s leaves the old or the new state',
    async scenarioName => {
      const [finalFilms, runScenario] = SCENARIOS[scenarioName];
      for (let faultIndex = 0, hasFaulted = true; hasFaulted; faultIndex++) {
        const rootDirectory = createTemporaryDirectory();
        cpSync(initialDirectory, rootDirectory, {recursive: true});
        const keyValue = createMemoryKeyValue();
        await restartAndVerify(rootDirectory, keyValue);

        const faulty = createFaultyPorts(rootDirectory, faultIndex, mode);
        const app = await createTestApp({
          rootDirectory,
          keyValue,
          files: faulty.files,
          archive: faulty.archive,
        });
        const completion = Promise.allSettled([runScenario(app)]).then(() =>
          app.garbageCollector.collectGarbage(),
        );
        await Promise.race([completion, faulty.crashed]);

        hasFaulted = faulty.hasFaulted();
        expect(
          hasFaulted ? [INITIAL_FILMS, finalFilms] : [finalFilms],
        ).toContainEqual(await restartAndVerify(rootDirectory, keyValue));
      }
    },
  );
});

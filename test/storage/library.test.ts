import {beforeEach, expect, test} from '@jest/globals';
import {
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {dropUnusedAssets} from '@/engine/film/assetUsage';
import {
  createCopyName,
  suggestProjectName,
  validateProjectName,
} from '@/engine/film/projectName';
import {buildClip, buildProject} from '../helpers/films';
import {RED, assertColor, samplePixel} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';

let app;
let asset;
let project;

beforeEach(async () => {
  app = await createTestApp();
  asset = await app.importFile('quad.png');
  project = buildProject([buildClip('a', {assetId: asset.id})], {
    assets: [asset],
  });
  await app.projectStore.saveProject(project);
});

async function listHashesAfterCollection(currentApp = app) {
  await currentApp.garbageCollector.collectGarbage();
  return currentApp.mediaStore.listHashes();
}

async function restartWithDamagedFilm() {
  writeFileSync(
    `${app.rootDirectory}/documents/projects/film.json`,
    '{"formatVersion": 1, "na',
  );
  return createTestApp({rootDirectory: app.rootDirectory});
}

test('deleting a film deletes its media', async () => {
  await app.library.deleteProject('film');
  expect(await listHashesAfterCollection()).toEqual([]);
});

test('deleting a film keeps the media that another one shares', async () => {
  await app.library.duplicateProject('film');
  await app.library.deleteProject('film');
  expect(await listHashesAfterCollection()).toEqual([asset.hash]);
});

test('unused media stays until the last hold is released', async () => {
  const releaseHold = app.garbageCollector.acquireHold();
  await app.projectStore.saveProject(buildProject());
  expect(await listHashesAfterCollection()).toEqual([asset.hash]);
  await releaseHold();
  expect(await app.mediaStore.listHashes()).toEqual([]);
});

test('deleting a film deletes its undo cursor', async () => {
  app.ports.keyValue.setString('undoCursor:film', '2');
  await app.library.deleteProject('film');
  expect(app.ports.keyValue.getString('undoCursor:film')).toBeUndefined();
});

test('sound stretched to a speed that no clip has is collected', async () => {
  const directory = `${app.rootDirectory}/cache/sound/${asset.hash}`;
  mkdirSync(directory, {recursive: true});
  for (const speed of [0.5, 1, 2]) {
    writeFileSync(`${directory}/${speed}.pcm`, '');
  }
  await app.projectStore.saveProject(
    buildProject([buildClip('a', {assetId: asset.id, speed: 2})], {
      assets: [asset],
    }),
  );
  await app.garbageCollector.collectGarbage();
  expect(readdirSync(directory)).toEqual(['1.pcm', '2.pcm']);
});

test('the media of an unreadable film is never collected', async () => {
  expect(
    await listHashesAfterCollection(await restartWithDamagedFilm()),
  ).toEqual([asset.hash]);
});

test('one damaged film does not hide the others', async () => {
  await app.projectStore.saveProject(buildProject([], {id: 'other'}));
  expect(
    await (await restartWithDamagedFilm()).projectStore.listProjects(),
  ).toMatchObject({summaries: [{id: 'other'}], unreadableIds: ['film']});
});

test('media is found after the data directory is renamed', async () => {
  renameSync(app.rootDirectory, `${app.rootDirectory}-moved`);
  const movedApp = await createTestApp({
    rootDirectory: `${app.rootDirectory}-moved`,
  });
  assertColor(
    samplePixel(
      await movedApp.renderImage(
        await movedApp.projectStore.getProject('film'),
      ),
      0.25,
      0.25,
    ),
    RED,
  );
});

test.each([
  ['is missing', path => rmSync(path)],
  ['does not decode', path => writeFileSync(path, 'damaged')],
])(
  'a film whose media %s opens with a grey placeholder',
  async (_description, damageFile) => {
    damageFile(await app.mediaStore.findPath(asset.hash));
    const restartedApp = await createTestApp({
      rootDirectory: app.rootDirectory,
    });
    assertColor(
      samplePixel(
        await restartedApp.renderImage(
          await restartedApp.projectStore.getProject('film'),
        ),
        0.25,
        0.25,
      ),
      [48, 48, 48],
      6,
    );
  },
);

test('an asset is dropped with its last clip', () => {
  expect(dropUnusedAssets({...project, lanes: []}, new Set()).assets).toEqual(
    [],
  );
});

test('an asset that unknown data names counts as used', () => {
  expect(
    dropUnusedAssets(
      {...project, lanes: [], unknownFields: {audio: [{assetId: asset.id}]}},
      new Set(),
    ).assets,
  ).toEqual([asset]);
});

test.each([
  ['  ', false],
  ['👨‍👩‍👧‍👦'.repeat(60), true],
  ['a'.repeat(61), false],
])('the validity of the name "%s" is %s', (name, isValid) => {
  expect(validateProjectName(name) === null).toBe(isValid);
});

test('the suggested name takes the lowest free number', () => {
  expect(suggestProjectName(['Untitled 1', 'Untitled 3'])).toBe('Untitled 2');
});

test("a copy's name stays within 60 characters", () => {
  expect(createCopyName('a'.repeat(60))).toBe(`${'a'.repeat(55)} copy`);
});

import {beforeEach, expect, test} from '@jest/globals';
import {readFileSync} from 'node:fs';
import {listFilesRecursively, readZip, writeZip} from '../fakes/nodeFiles';
import sample from '../fixtures/project.json';
import {
  buildClip,
  buildKeyframes,
  buildProject,
  getFixturePath,
} from '../helpers/films';
import {createTemporaryDirectory, createTestApp} from '../helpers/testApp';

const SAMPLE_TEXT = JSON.stringify(sample, null, 2);

let app;

beforeEach(async () => {
  app = await createTestApp();
});

function openEntries(contentsByPath) {
  return app.packages.openPackage(
    writeZip(`${createTemporaryDirectory()}/film.kinoply`, contentsByPath),
  );
}

async function buildQuadProject() {
  const asset = await app.importFile('quad.png');
  return buildProject(
    [
      buildClip('a', {
        assetId: asset.id,
        keyframes: buildKeyframes('scale', {0: 1, 7: 2}),
      }),
    ],
    {assets: [asset]},
  );
}

test('a package restores the film on another device', async () => {
  const project = await buildQuadProject();
  const otherApp = await createTestApp();
  expect(
    await otherApp.packages.openPackage(
      await app.packages.writePackage(project),
    ),
  ).toEqual(project);
});

test('a package holds the original media byte for byte', async () => {
  const project = await buildQuadProject();
  const entries = readZip(await app.packages.writePackage(project));
  expect(Buffer.from(entries[project.assets[0].localPath])).toEqual(
    readFileSync(getFixturePath('quad.png')),
  );
});

test('opening a film that is already stored makes a copy', async () => {
  await openEntries({'project.json': SAMPLE_TEXT});
  await openEntries({'project.json': SAMPLE_TEXT});
  expect((await app.projectStore.listProjects()).summaries).toHaveLength(2);
});

test('a package zipped again on a desktop opens', async () => {
  const project = await openEntries({
    'Film/project.json': `\uFEFF${SAMPLE_TEXT.replaceAll('\n', '\r\n')}`,
    '__MACOSX/Film/._project.json': 'x',
  });
  expect(project.name).toBe(sample.name);
});

async function openQuadAsset(assetFields, entryPath = 'a.png', prefix = '') {
  const assets = [{id: 'a', type: 'image', localPath: 'a.png', ...assetFields}];
  const project = await openEntries({
    [`${prefix}project.json`]: JSON.stringify({...sample, assets}),
    [prefix + entryPath]: readFileSync(getFixturePath('quad.png')),
  });
  return project.assets[0];
}

test.each([
  ['its record starts with ./', {localPath: './a.png'}, 'a.png', ''],
  ['its directory starts with ./', {}, 'a.png', './Film/'],
  ['macOS decomposed its name', {localPath: '\u00E9.png'}, 'e\u0301.png', ''],
  ['its hash is not a SHA-256', {hash: 'crc:1c291ca3'}, 'a.png', ''],
])(
  'media is found when %s',
  async (_description, assetFields, entryPath, prefix) => {
    const {hash} = await openQuadAsset(assetFields, entryPath, prefix);
    expect(readFileSync(await app.mediaStore.findPath(hash))).toEqual(
      readFileSync(getFixturePath('quad.png')),
    );
  },
);

test("a picture's own size replaces a wrong one in its record", async () => {
  expect(await openQuadAsset({width: 360, height: 640})).toMatchObject({
    width: 640,
    height: 360,
  });
});

test('unknown files are written back', async () => {
  const project = await openEntries({
    'project.json': SAMPLE_TEXT,
    'captions/en.srt': 'subtitle',
  });
  expect(
    Buffer.from(
      readZip(await app.packages.writePackage(project))['captions/en.srt'],
    ).toString(),
  ).toBe('subtitle');
});

test.each([
  ['no project.json', {'other.json': '{}'}, /no project.json/],
  [
    'truncated JSON',
    {'project.json': SAMPLE_TEXT.slice(0, 50)},
    /not valid JSON/,
  ],
  [
    'a path outside the package',
    {'project.json': SAMPLE_TEXT, '../outside': 'x'},
    /unsafe path/,
  ],
  [
    'a wrong hash',
    {
      'project.json': JSON.stringify({
        ...sample,
        assets: [
          {id: 'a', type: 'image', localPath: 'a.png', hash: '0'.repeat(64)},
        ],
      }),
      'a.png': 'x',
    },
    /does not match its hash/,
  ],
])(
  'a package with %s is refused and leaves nothing behind',
  async (_description, entries, causePattern) => {
    await expect(openEntries(entries)).rejects.toMatchObject({
      detail: expect.stringMatching(causePattern),
    });
    expect(listFilesRecursively(app.rootDirectory)).toEqual([]);
  },
);

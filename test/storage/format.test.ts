import {beforeAll, expect, test} from '@jest/globals';
import fc from 'fast-check';
import {applyEdit} from '@/engine/edits/applyEdit';
import {setClipFields} from '@/engine/edits/update';
import {readDocument} from '@/engine/film/readDocument';
import {writeDocument} from '@/engine/film/writeDocument';
import {UserError} from '@/utils/UserError';
import {createJsonSchema} from '../../dev/generate/jsonSchema';
import publishedSchema from '../../docs/generated/project.schema.json';
import {readZip, writeZip} from '../fakes/nodeFiles';
import {getFixturePath} from '../helpers/films';
import {RED, assertColor, samplePixel} from '../helpers/pixels';
import {createTemporaryDirectory, createTestApp} from '../helpers/testApp';

/** Never regenerate this fixture: it stands for what users have stored. */
const VERSION_1_PATH = getFixturePath('version-1.kinoply');
const VERSION_1_ENTRIES = readZip(VERSION_1_PATH);

let app;

beforeAll(async () => {
  app = await createTestApp();
});

function parseDocument(entries = VERSION_1_ENTRIES) {
  return JSON.parse(Buffer.from(entries['project.json']).toString());
}

/** Every object and array inside `value`, with `value` itself. */
function listContainers(value) {
  return typeof value === 'object' && value !== null
    ? [value, ...Object.values(value).flatMap(listContainers)]
    : [];
}

async function openEditAndShare(stored) {
  const {packages} = await createTestApp();
  const project = await packages.openPackage(
    writeZip(`${createTemporaryDirectory()}/film`, {
      ...VERSION_1_ENTRIES,
      'project.json': JSON.stringify(stored),
    }),
  );
  const edited = project.lanes
    .flatMap(lane => lane.clips)
    .reduce(
      (current, {id}) =>
        applyEdit(current, film => setClipFields(film, id, {seed: 7})),
      project,
    );
  return parseDocument(readZip(await packages.writePackage(edited)));
}

test('the version 1 package comes back with every field', async () => {
  expect(await openEditAndShare(parseDocument())).toMatchObject(
    parseDocument(),
  );
});

test('the version 1 package draws its picture', async () => {
  assertColor(
    samplePixel(
      await app.renderImage(await app.packages.openPackage(VERSION_1_PATH)),
      0.1,
      0.1,
    ),
    RED,
  );
});

test('the published JSON Schema matches the source', () => {
  expect(publishedSchema).toEqual(createJsonSchema());
});

test('a newer formatVersion and its unknown ratio are written back', async () => {
  const changes = {formatVersion: 3, aspect: '21:9', width: 2520, height: 1080};
  expect(
    await openEditAndShare({...parseDocument(), ...changes}),
  ).toMatchObject(changes);
});

test('an unknown ratio is shown as the nearest known one', () => {
  expect(
    readDocument(JSON.stringify({...parseDocument(), aspect: '3:4'})).aspect,
  ).toBe('4:5');
});

test('a newer document that cannot be read says why', () => {
  expect(() =>
    readDocument(JSON.stringify({formatVersion: 2, scenes: []})),
  ).toThrow('Made with a newer version');
});

test('unknown fields at any depth survive an edit and a package', async () => {
  const insertion = fc.tuple(
    fc.nat(),
    fc.string({maxLength: 6}),
    fc.json({maxDepth: 3}),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(insertion, {minLength: 5, maxLength: 30}),
      async insertions => {
        const stored = parseDocument();
        const records = listContainers(stored).filter(
          container => !Array.isArray(container),
        );
        for (const [index, key, json] of insertions) {
          records[index % records.length][`x-${key}`] = JSON.parse(json);
        }
        expect(await openEditAndShare(stored)).toMatchObject(stored);
      },
    ),
    {seed: 8, numRuns: 60},
  );
});

test('2,000 damaged documents each draw or get a clear message', async () => {
  const replacement = fc.constantFrom(
    undefined,
    null,
    -1,
    0,
    0.5,
    1e-9,
    7,
    1e9,
    -1e308,
    1e308,
    '',
    'title',
    'constructor',
    true,
    [],
    {},
    [[]],
  );
  const damage = fc.tuple(fc.noBias(fc.nat()), replacement);
  await fc.assert(
    fc.asyncProperty(
      fc.array(damage, {minLength: 1, maxLength: 3}),
      fc.noBias(fc.nat(40_000)),
      async (damages, keptLength) => {
        const stored = parseDocument();
        const slots = listContainers(stored).flatMap(container =>
          Object.keys(container).map(key => [container, key]),
        );
        for (const [index, value] of damages) {
          const [container, key] = slots[index % slots.length];
          container[key] = value;
        }
        let project;
        try {
          project = readDocument(JSON.stringify(stored).slice(0, keptLength));
        } catch (error) {
          return error instanceof UserError && error.detail.length > 10;
        }
        const image = await app.renderImage(
          readDocument(writeDocument(project)),
          2000,
          {shortSide: 9},
        );
        return image.data[3] === 255;
      },
    ),
    {seed: 8, numRuns: 2000},
  );
});

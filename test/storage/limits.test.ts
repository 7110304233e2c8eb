import {beforeEach, expect, jest, test} from '@jest/globals';
import {OVER_LIMIT_DOCUMENTS} from '../../dev/samples/overLimitDocuments';
import {writeZip} from '../fakes/nodeFiles';
import {
  createPickedFile,
  createTemporaryDirectory,
  createTestApp,
} from '../helpers/testApp';

let app;
let extractSpy;

beforeEach(async () => {
  jest.restoreAllMocks();
  app = await createTestApp();
  extractSpy = jest.spyOn(app.ports.archive, 'extractEntries');
});

test.each(OVER_LIMIT_DOCUMENTS)(
  'a document over $limit is refused before its media is unpacked',
  async ({limit, createText}) => {
    const path = writeZip(`${createTemporaryDirectory()}/film`, {
      'project.json': createText(),
      'assets/a.png': 'media',
    });
    await expect(app.packages.openPackage(path)).rejects.toMatchObject({
      detail: expect.stringContaining(limit),
    });
    expect(
      extractSpy.mock.calls.flatMap(([, entryPaths]) => entryPaths),
    ).toEqual(['project.json']);
  },
);

test.each([
  ['32 MB', [{path: 'project.json', byteCount: 2 ** 25 + 1}]],
  [
    '5,000 files',
    Array.from({length: 5001}, (_, index) => ({
      path: `file${index}`,
      byteCount: 1,
    })),
  ],
  [
    'Free up',
    [
      {path: 'project.json', byteCount: 1},
      {path: 'assets/a.mp4', byteCount: 1e12},
    ],
  ],
])(
  'a listing that fails with "%s" is refused before anything is unpacked',
  async (cause, entries) => {
    jest.spyOn(app.ports.archive, 'listEntries').mockResolvedValue(entries);
    await expect(app.packages.openPackage('film')).rejects.toMatchObject({
      detail: expect.stringContaining(cause),
    });
    expect(extractSpy).not.toHaveBeenCalled();
  },
);

test('a picked picture over 250 megapixels is refused before it is decoded', async () => {
  jest
    .spyOn(app.ports.decoder, 'probeMedia')
    .mockResolvedValue({type: 'image', width: 16_000, height: 16_000});
  const decodeSpy = jest.spyOn(app.ports.decoder, 'decodeImage');
  const {failures} = await app.importer.importFiles([
    createPickedFile('quad.png'),
  ]);
  expect(failures[0].error.detail).toContain('250 megapixels');
  expect(decodeSpy).not.toHaveBeenCalled();
});

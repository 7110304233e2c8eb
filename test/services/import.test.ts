import {beforeEach, expect, test} from '@jest/globals';
import {existsSync} from 'node:fs';
import {ImportService} from '@/services/ImportService';
import {InMemoryMediaStore} from '../fakes/InMemoryMediaStore';
import {listFilesRecursively} from '../fakes/nodeFiles';
import {createPickedFile, createTestApp} from '../helpers/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test('an unusable file does not stop the others in the pick', async () => {
  const importer = new ImportService(app.ports, new InMemoryMediaStore());
  const result = await importer.importFiles([
    createPickedFile('notes.png', 'text'),
    createPickedFile('odd.png'),
  ]);
  expect(result).toMatchObject({
    assets: [{type: 'image', width: 333, height: 777}],
    failures: [
      {
        fileName: 'notes.png',
        error: {
          message: "This file can't be used.",
          detail: 'It is not a picture.',
        },
      },
    ],
  });
});

test('an unusable file leaves nothing behind', async () => {
  const file = createPickedFile('notes.png', 'text');
  await app.importer.importFiles([file]);
  expect(existsSync(file.path)).toBe(false);
  expect(listFilesRecursively(app.rootDirectory)).toEqual([]);
});

test('the same content is stored once', async () => {
  await app.importer.importFiles([
    createPickedFile('quad.png'),
    createPickedFile('quad.png'),
  ]);
  expect(listFilesRecursively(app.rootDirectory)).toHaveLength(1);
});

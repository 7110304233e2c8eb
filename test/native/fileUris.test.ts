import {expect, test} from '@jest/globals';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {getUriFileName, toFilePath, toFileUri} from '@/native/fileUris';

const UNUSUAL_PATH = '/cache/Café 100% #1?.mp4';

test('a URI parser reads the path back from its URI', () => {
  expect(fileURLToPath(toFileUri(UNUSUAL_PATH))).toBe(UNUSUAL_PATH);
});

test('a percent-encoded URI is decoded once', () => {
  expect(toFilePath(pathToFileURL(UNUSUAL_PATH).href)).toBe(UNUSUAL_PATH);
});

test.each([
  ['file:///Inbox/My%20film.kinoply', 'My film.kinoply'],
  [
    'content://files/document/primary%3ADownload%2Fa.kinoply?id=1/2',
    'a.kinoply',
  ],
  ['content://files/100%.kinoply', '100%.kinoply'],
])('%s is named %s', (uri, expected) => {
  expect(getUriFileName(uri)).toBe(expected);
});

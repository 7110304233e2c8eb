import {spawn, spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {readZip} from '../fakes/nodeFiles';
import {getFixturePath} from '../helpers/films';
import {assertColor, decodePng, samplePixel} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

function runFilmTool(...args) {
  return spawnSync('npm', ['run', '-s', 'film', '--', ...args], {
    encoding: 'utf8',
  });
}

function createPatchPackage(testInfo) {
  const packagePath = testInfo.outputPath('patch.kinoply');
  runFilmTool(
    'new',
    packagePath,
    '--aspect',
    '16:9',
    '--fps',
    '24',
    getFixturePath('patch.mp4'),
  );
  return packagePath;
}

async function readServerUrl(server) {
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) {
      return url;
    }
  }
  throw new Error('the dev server exited without printing its URL');
}

test('npm run dev serves the app', async ({page}) => {
  const server = spawn('npm', ['run', 'dev', '--', '--port', '0'], {
    detached: true,
    env: {
      ...process.env,
      NO_COLOR: '1',
      FORCE_COLOR: undefined,
      NODE_ENV: 'development',
    },
  });
  try {
    await page.goto(await readServerUrl(server));
    await expect(page.getByText('No films yet')).toBeVisible({timeout: 90_000});
  } finally {
    process.kill(-server.pid);
  }
});

test('film frames names each picture by its time as typed', () => {
  const testInfo = test.info();
  runFilmTool(
    'frames',
    createPatchPackage(testInfo),
    testInfo.outputPath('frames'),
    '--at',
    '0,500.0',
  );
  const image = decodePng(
    readFileSync(testInfo.outputPath('frames/500.0.png')),
  );
  expect(image).toMatchObject({width: 640, height: 360});
  assertColor(samplePixel(image), [229, 24, 24], 4);
});

test('film export prints the frame count', () => {
  const testInfo = test.info();
  const {stdout} = runFilmTool(
    'export',
    createPatchPackage(testInfo),
    testInfo.outputPath('out.mp4'),
    '--resolution',
    '720',
  );
  expect(JSON.parse(stdout)).toEqual({
    frames: 24,
    exportMs: expect.any(Number),
  });
});

test('film repack keeps every entry of the package', () => {
  const testInfo = test.info();
  const packagePath = createPatchPackage(testInfo);
  runFilmTool('repack', packagePath, testInfo.outputPath('again.kinoply'));
  expect(readZip(testInfo.outputPath('again.kinoply'))).toEqual(
    readZip(packagePath),
  );
});

test("the film tool prints the app's refusal and exits 1", () => {
  const result = runFilmTool(
    'new',
    test.info().outputPath('out.kinoply'),
    getFixturePath('project.json'),
  );
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("This file can't be used."),
  });
});

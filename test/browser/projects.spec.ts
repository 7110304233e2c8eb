import {readFileSync} from 'node:fs';
import {writeZip} from '../fakes/nodeFiles';
import {buildClip, buildProject, getFixturePath} from '../helpers/films';
import {
  RED,
  WHITE,
  assertColor,
  decodePng,
  samplePixel,
} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

async function launchWithFilm(app, film) {
  const assets = await film.importAssets(['red.mp4']);
  await app.launch();
  await expect(app.page.getByTestId('project-card')).toHaveCount(1);
  return assets;
}

async function chooseOption(app, filmName, optionName) {
  await app.tapButton(`Options for ${filmName}`);
  await app.tapButton(optionName);
}

test('acceptance check 11: round trip', async ({app, page}) => {
  await app.launch();
  await app.pickFiles('Open a project file', ['version-1.kinoply']);
  await app.tapButton('Back');
  const original = await app.getSavedProject();
  await app.tapButton('Options for Version 1');
  const packagePath = await (await app.downloadFile('Share project')).path();
  await chooseOption(app, 'Version 1', 'Delete');
  await app.tapButton('Delete film');
  await expect(page.getByText('No films yet')).toBeVisible();

  await app.pickFiles('Open a project file', [packagePath]);
  assertColor(samplePixel(await app.captureCanvas(), 0.1, 0.1), RED);
  expect(await app.getSavedProject()).toEqual(original);
});

test('acceptance check 12: photo access denied', async ({app, page}) => {
  await app.createFilm();
  await app.simulateConditions({deniesPhotos: true});
  await app.openPanel('Add');
  await app.tapButton('Photos');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await app.pickFiles('Use Files', ['red.mp4']);
  await expect(page.getByTestId('lane')).toHaveCount(1);
});

test('a card shows the name, ratio, duration, last edit and picture', async ({
  app,
  page,
  film,
}) => {
  await launchWithFilm(app, film);
  await expect(page.getByTestId('project-card')).toHaveText(
    '16:90:03ImportedJust now',
  );
  await expect(async () =>
    assertColor(
      samplePixel(decodePng(await page.getByTestId('poster').screenshot())),
      RED,
      4,
    ),
  ).toPass();
});

test('a renamed film shows its new name', async ({app, page, film}) => {
  await launchWithFilm(app, film);
  await chooseOption(app, 'Imported', 'Rename');
  await app.getControl('textbox', 'Name').fill('<b>Café</b> 100%');
  await app.tapButton('Save');
  await expect(page.getByTestId('project-card')).toContainText(
    '<b>Café</b> 100%',
  );
});

test('a duplicate appears first in the list', async ({app, page, film}) => {
  await launchWithFilm(app, film);
  await chooseOption(app, 'Imported', 'Duplicate');
  const getLeft = async name =>
    (
      await page
        .getByTestId('project-card')
        .getByText(name, {exact: true})
        .boundingBox()
    ).x;
  await expect(async () =>
    expect(await getLeft('Imported copy')).toBeLessThan(
      await getLeft('Imported'),
    ),
  ).toPass();
});

test('an empty name cannot be created', async ({app, page}) => {
  await app.launch();
  await app.tapButton('New film');
  await app.getControl('textbox', 'Name').fill(' ');
  await expect(page.getByText('Give your film a name.')).toBeVisible();
  await expect(app.getControl('button', 'Create')).toBeDisabled();
});

test('a newer package that the system opens says "Made with a newer version"', async ({
  app,
  page,
}, testInfo) => {
  const stored = {
    ...JSON.parse(readFileSync(getFixturePath('project.json'), 'utf8')),
    formatVersion: 2,
  };
  const bytes = [
    ...readFileSync(
      writeZip(testInfo.outputPath('newer'), {
        'project.json': JSON.stringify(stored),
      }),
    ),
  ];
  await app.launch();
  await expect(page.getByText('No films yet')).toBeVisible();
  const dataTransfer = await page.evaluateHandle(content => {
    const transfer = new window.DataTransfer();
    transfer.items.add(new File([new Uint8Array(content)], 'newer'));
    return transfer;
  }, bytes);
  await page.dispatchEvent('body', 'drop', {dataTransfer});
  await expect(page.getByText('Made with a newer version')).toBeVisible();
  await expect(page.getByTestId('clip')).toHaveText(/Hello/);
});

test('a file that is not a package is refused with its cause', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pickFiles('Open a project file', ['red.mp4']);
  await expect(
    page.getByText('It is not a Kinoply package, or it is incomplete.'),
  ).toBeVisible();
});

test('on a full disk the user is told, and the last save opens', async ({
  app,
  page,
}) => {
  await app.openProject(buildProject([buildClip('a', {kind: 'shape'})]));
  await app.simulateConditions({isStorageFull: true});
  await app.addText('Unsaved');
  await expect(page.getByText('Not enough storage.')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Leave');
  await page.getByTestId('project-card').tap();
  await expect(page.getByTestId('clip')).toHaveText([/Rectangle/]);
});

test('settings apply and survive a reload', async ({app, page}) => {
  await app.launch();
  await app.tapButton('Settings');
  await app.tapRadio('Light');
  await app.tapRadio('mint');
  await app.getControl('switch', 'Snap on the canvas').tap();
  await app.launch();
  assertColor(
    samplePixel(
      decodePng(await app.getControl('button', 'New film').screenshot()),
      0.5,
      0.1,
    ),
    [0x00, 0x80, 0x5c],
  );
  assertColor(samplePixel(decodePng(await page.screenshot()), 0.5, 0.9), WHITE);
  await app.tapButton('Settings');
  await expect(
    app.getControl('switch', 'Snap on the canvas'),
  ).not.toBeChecked();
});

test('About holds the privacy statement and the licence texts', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tapButton('Settings');
  await app.tapButton('About Kinoply');
  await expect(page.getByText(/no account and no tracking/)).toBeVisible();
  await page.getByText('Inter font').tap();
  await expect(page.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});

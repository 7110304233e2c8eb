import {
  buildClip,
  buildKeyframes,
  buildLane,
  buildProject,
} from '../../helpers/films';
import {expect} from './fixtures';

// Each tour calls `visit(name)` on every screen, sheet, panel and message that it passes.

export const LONG_NAME =
  'Summer in the Dolomites, director’s cut with the long ending';

/** Stores a short film with footage and music, and four drafts. */
export async function storeTourFilms(film) {
  const assets = await film.importAssets(['long-sound.mp4', 'click.wav']);
  const [video, sound] = assets;
  const frameCount = 30;
  const clips = [0, frameCount].map(startFrame =>
    buildClip(`clip${startFrame}`, {
      assetId: video.id,
      startFrame,
      frameCount,
      keyframes: buildKeyframes('posX', {0: 0, 20: 90}),
    }),
  );
  const music = buildClip('music', {
    kind: 'sound',
    assetId: sound.id,
    frameCount: 2 * frameCount,
  });
  await film.commands.saveProject(
    buildProject([music, buildLane(clips)], {
      assets,
      name: LONG_NAME,
      aspect: '9:16',
      updatedAt: new Date().toISOString(),
    }),
  );
  for (let index = 1; index <= 4; index++) {
    await film.commands.saveProject(
      buildProject([buildClip('shape', {kind: 'shape', frameCount: 2})], {
        id: `draft${index}`,
        name: `Draft ${index}`,
      }),
    );
  }
}

/** Holds every call of a port's method until the returned function runs, so that a progress view stays. */
async function holdPortMethod(page, portName, methodName) {
  await page.evaluate(
    ([port, method]) => {
      const target = window.kinoply.services.ports[port];
      const original = target[method];
      const released = new Promise(resolve => (window.releasePort = resolve));
      target[method] = (...args) => released.then(() => original(...args));
    },
    [portName, methodName],
  );
  return () => page.evaluate(() => window.releasePort());
}

async function visitTabs(app, visit, panelName, tabNames) {
  for (const tabName of tabNames) {
    await app.tapTab(tabName);
    await visit(`${panelName}, ${tabName}`);
  }
}

async function visitActionPanels(app, visit, actionNames) {
  for (const actionName of actionNames) {
    await app.tapButton(actionName);
    await visit(actionName);
    await app.tapButton('Done');
  }
}

/** Needs an empty library. */
export async function tourFreshInstall(app, visit) {
  await expect(app.page.getByText('No films yet')).toBeVisible();
  await visit('No films');
  await app.tapButton('Settings');
  await visit('Settings');
  await app.tapButton('About Kinoply');
  await visit('About');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.pickFiles('Open a project file', ['red.mp4']);
  await expect(app.getControl('button', 'OK')).toBeVisible();
  await visit('Refused package');
  await app.tapButton('OK');
  await app.tapButton('New film');
  await visit('New film');
  await app.tapButton('Create');
  await expect(app.page.getByTestId('canvas')).toBeVisible();
  await visit('Empty editor');
  await visitTabs(app, visit, 'Empty', [
    'Adjust',
    'Mask',
    'Camera',
    'Animate',
    'Add',
  ]);

  await app.simulateConditions({deniesPhotos: true});
  await app.tapButton('Photos');
  await visit('Photo access');
  const releaseImport = await holdPortMethod(app.page, 'decoder', 'probeMedia');
  await app.pickFiles('Use Files', ['quad.png', 'odd.png']);
  await expect(app.getControl('progressbar', 'Import progress')).toBeVisible();
  await visit('Import progress');
  await releaseImport();
  await expect(app.getControl('button', 'Put in sequence')).toBeVisible();
  await visit('Import offer');

  await app.simulateConditions({deniesPhotos: false, isStorageFull: true});
  await app.tapButton('Duplicate');
  await app.tapButton('Back');
  await expect(app.getControl('button', 'Leave')).toBeVisible();
  await visit('Unsaved changes');
  await app.tapButton('Leave');
  await expect(app.page.getByTestId('project-card')).toBeVisible();
  await app.simulateConditions({isStorageFull: false});
}

export async function storeDamagedFilm(page) {
  await page.evaluate(() =>
    window.kinoply.services.ports.files.writeTextAtomic(
      '/documents/projects/damaged.json',
      '{',
    ),
  );
}

export async function tourLibrary(app, visit) {
  const optionsName = `Options for ${LONG_NAME}`;
  await expect(app.page.getByTestId('poster').first()).toBeVisible();
  await visit('Projects');
  await app.tapButton(optionsName);
  await visit('Options');
  await app.tapButton('Delete');
  await visit('Delete');
  await app.tapButton('Cancel');
  await app.tapButton('Rename');
  await app.getControl('textbox', 'Name').fill('');
  await visit('Rename');
  await app.tapButton('Close');
  const releaseShare = await holdPortMethod(app.page, 'sharing', 'shareFile');
  await app.tapButton(optionsName);
  await app.tapButton('Share project');
  await visit('Share project');
  await releaseShare();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

export async function tourEditor(app, visit) {
  const {page} = app;
  await page.getByText(LONG_NAME).tap();
  await expect(page.getByTestId('beat').first()).toBeAttached();
  await visit('Editor');
  await visitActionPanels(app, visit, ['Ratio', 'Background']);
  await app.tapButton('Media lane');
  await visit('Lane actions');
  await page
    .getByTestId('clip')
    .first()
    .tap({position: {x: 40, y: 5}});
  await visit('Clip actions');
  await visitActionPanels(app, visit, [
    'Auto cut',
    'Volume',
    'Speed',
    'Crop',
    'Replace',
  ]);

  await visitTabs(app, visit, 'Clip', ['Adjust', 'Blend', 'Animate']);
  await app.tapButton('Curve');
  await visit('Curve');
  await visitTabs(app, visit, 'Clip', ['Mask']);
  await app.tapButton('Mask with a new shape');
  await visit('Mask settings');
  await app.tapButton('Undo');

  await visitTabs(app, visit, 'Clip', ['Transitions', 'Overlays']);
  await page.getByTestId('preview-grid').getByRole('button').first().tap();
  await visit('Overlay settings');
  await app.tapButton('Undo');

  await app.openPanel('Text');
  await visit('Text presets');
  await app.tapButton('Plain');
  await visit('Text entry');
  await app.tapButton('Done');
  await visitTabs(app, visit, 'Text', [
    'Font',
    'Layout',
    'Reveal',
    'Spacing',
    'Outline',
    'Shadow',
    'Colours',
  ]);
  await page.getByRole('button', {name: / colour$/}).tap();
  await visit('Text colour');

  await app.openPanel('Add');
  await app.tapButton('Star');
  await visitTabs(app, visit, 'Shape', ['Size', 'Star', 'Fill', 'Gradient']);
  await app.openPanel('Camera');
  await app.tapButton('Add 3D camera');
  await visitTabs(app, visit, 'Camera', [
    'Moves',
    'Depth',
    'Focus',
    'Lens',
    'Tilt',
    'Position',
  ]);

  await app.tapTab('Camera');
  await app.tapButton('Full screen');
  await app.tapButton('Next frame');
  await visit('Full screen');
  await app.tapButton('Exit full screen');
  await app.tapButton('Back');
}

export async function tourExport(app, visit) {
  const {page} = app;
  await page
    .getByText(/^Draft/)
    .first()
    .tap();
  await app.tapButton('Export');
  await app.tapRadio('720p');
  await visit('Export options');
  await app.simulateConditions({isStorageFull: true});
  await app.tapButton('Export film');
  await expect(app.getControl('button', 'Try again')).toBeVisible();
  await visit('Export failed');
  await app.simulateConditions({isStorageFull: false, deniesPhotos: true});
  await app.tapButton('Try again');
  const releaseSave = await holdPortMethod(
    page,
    'sharing',
    'saveVideoToPhotos',
  );
  await app.tapButton('Export film');
  await visit('Export progress');
  await releaseSave();
  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await visit('Export refused by Photos');
  await app.tapButton('Open Settings');
  await app.tapButton('Save to Photos');
  await expect(page.getByText('Saved to Photos')).toBeVisible();
  await visit('Export saved');
  await app.tapButton('Done');
  await app.tapButton('Back');
}

export async function tourDamagedFilm(app, visit) {
  const card = app.page.getByText('Damaged film');
  await expect(async () => {
    await app.page.getByTestId('project-card').last().scrollIntoViewIfNeeded();
    await card.scrollIntoViewIfNeeded({timeout: 200});
  }).toPass({intervals: [0], timeout: 10_000});
  await visit('Damaged card');
  await card.tap();
  await expect(app.getControl('button', 'Back to films')).toBeVisible();
  await visit('Damaged film');
}

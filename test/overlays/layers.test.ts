import {beforeAll, describe, expect, jest, test} from '@jest/globals';
import {changeOverlayPreset, insertOverlay} from '@/engine/edits/overlays';
import {splitClip} from '@/engine/edits/split';
import {setPayloadFields} from '@/engine/edits/update';
import {findClip} from '@/engine/film/queries';
import {findOverlayPreset} from '@/engine/overlays/overlayProps';
import {buildCamera} from '../compositing/builders';
import {buildClip, buildProject} from '../helpers/films';
import {describeLanes} from '../helpers/lanes';
import {findPixels, getMaxError} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';

describe('edits', () => {
  const project = insertOverlay(
    buildProject([buildClip('a'), buildClip('b', {frameCount: 200})]),
    'new',
    'rain',
    'lane-a',
  );

  test('an overlay spans the film, on a lane above the current one', () => {
    expect(describeLanes(project)).toEqual(['a 0-90', 'new 0-200', 'b 0-200']);
    expect(findClip(project, 'new').followsFilm).toBe(true);
  });

  test('another preset brings its own colour', () => {
    expect(
      findClip(changeOverlayPreset(project, 'new', 'sparks'), 'new').payload
        .color,
    ).toBe(findOverlayPreset('sparks').color);
  });

  test("another preset keeps the user's settings", () => {
    const settings = {color: '#123456', tempo: 2};
    const changed = changeOverlayPreset(
      setPayloadFields(project, 'new', settings),
      'new',
      'sparks',
    );
    expect(findClip(changed, 'new').payload).toMatchObject({
      ...settings,
      overlayId: 'sparks',
    });
  });
});

describe('drawing', () => {
  let app;

  beforeAll(async () => {
    app = await createTestApp();
  });

  const buildOverlay = (payload, fields) =>
    buildClip('overlay', {kind: 'overlay', payload, ...fields});
  const renderLayers = (layers, timeMs = 0, shortSide = 36) =>
    app.renderImage(buildProject(layers, {background: '#FFFFFF'}), timeMs, {
      shortSide,
    });
  const countWhitePixels = image =>
    findPixels(image, color => Math.min(...color) === 255).count;

  test('an unknown overlay draws nothing', async () => {
    const image = await renderLayers([
      buildOverlay({overlayId: 'desktop-only'}),
    ]);
    expect(countWhitePixels(image)).toBe(image.width * image.height);
  });

  test('tempo 2 shows the frame of twice the time', async () => {
    const fast = await renderLayers(
      [buildOverlay({overlayId: 'film-burn', tempo: 2})],
      700,
    );
    expect(
      getMaxError(
        fast,
        await renderLayers([buildOverlay({overlayId: 'film-burn'})], 1400),
      ),
    ).toBe(0);
  });

  test('the loop is unchanged after 50 minutes', async () => {
    const layers = [buildOverlay({overlayId: 'grain'}, {frameCount: 100_000})];
    expect(
      getMaxError(
        await renderLayers(layers, 3_000_500),
        await renderLayers(layers, 500),
      ),
    ).toBe(0);
  });

  test('a split changes no frame', async () => {
    const overlay = buildOverlay({overlayId: 'film-burn', tempo: 1.5});
    const {lanes} = splitClip(buildProject([overlay]), 'overlay', 20, 'right');
    expect(
      getMaxError(
        await renderLayers(lanes, 2000),
        await renderLayers([overlay], 2000),
      ),
    ).toBe(0);
  });

  test.each([
    ['moved', {posX: 700, scale: 0.5, rotation: 30}, []],
    [
      'far behind an orbiting camera',
      {z: 2000},
      [buildCamera({orbit: 35, tilt: 15})],
    ],
  ])(
    'a soft overlay shows no edge when it is %s',
    async (_name, fields, cameras) => {
      const overlay = buildOverlay(
        {overlayId: 'low-fog', color: '#000000'},
        fields,
      );
      expect(
        countWhitePixels(await renderLayers([overlay, ...cameras], 0, 198)),
      ).toBe(0);
    },
  );

  test('a soft overlay is drawn at a fraction of the resolution', async () => {
    const leaseSpy = jest.spyOn(app.renderResources.surfaces, 'leaseSurface');
    await renderLayers([buildOverlay({overlayId: 'rose-leak'})], 0, 360);
    expect(leaseSpy.mock.calls).toEqual([[{width: 320, height: 180}]]);
  });
});

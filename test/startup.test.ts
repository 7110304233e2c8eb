import {expect, jest, test} from '@jest/globals';
import {OVERLAY_PRESETS} from '@/data/overlays';
import {TEXT_FAMILIES, TEXT_PRESETS} from '@/data/textPresets';
import {TRANSITION_GROUPS, TRANSITION_PRESETS} from '@/data/transitions';
import {loadSkia} from './helpers/skia';
import {createTestApp} from './helpers/testApp';

const listIds = presets => presets.map(preset => preset.id);
const countIds = presets => new Set(listIds(presets)).size;

test('the app starts with 128 text presets in 11 families', () => {
  expect([countIds(TEXT_PRESETS), TEXT_FAMILIES.length]).toEqual([128, 11]);
});

test('the app starts with 150 transitions in 6 groups', () => {
  expect(countIds(TRANSITION_PRESETS)).toBe(150);
  expect(
    Object.fromEntries(
      TRANSITION_GROUPS.map(({name, presets}) => [name, presets.length]),
    ),
  ).toEqual({
    Blend: 25,
    Motion: 25,
    Reveal: 25,
    Camera: 25,
    '3D': 25,
    Style: 25,
  });
});

test('the app starts with 32 overlays', () => {
  expect([OVERLAY_PRESETS.length, countIds(OVERLAY_PRESETS)]).toEqual([32, 32]);
});

test('the app starts without compiling a shader', async () => {
  const compileSpy = jest.spyOn((await loadSkia()).RuntimeEffect, 'Make');
  await createTestApp();
  expect(compileSpy).not.toHaveBeenCalled();
});

test.each([
  ['transition', TRANSITION_PRESETS],
  ['overlay', OVERLAY_PRESETS],
])('the %s ids that saved films store are unchanged', (_kind, presets) => {
  expect(listIds(presets).sort()).toMatchSnapshot();
});

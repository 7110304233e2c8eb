import {cameraCases} from './cameraCases';
import {colorCases} from './colorCases';
import {fusionCases} from './fusionCases';
import {maskCases} from './maskCases';

/**
 * Pixel tests that run on the CPU in Jest and on WebGL in Chromium. Each case takes
 * `{renderImage(project, timeMs = 0, shortSide = 108), importAsset(fixtureName)}`.
 */
export const CASES_BY_GROUP = {
  'grades, blends and blur': colorCases,
  'masks and shapes': maskCases,
  camera: cameraCases,
  'fused layers': fusionCases,
};

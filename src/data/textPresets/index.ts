import brutal from './brutal.json';
import camera from './camera.json';
import editorial from './editorial.json';
import film from './film.json';
import glitch from './glitch.json';
import kinetic from './kinetic.json';
import light from './light.json';
import lowerThirds from './lowerThirds.json';
import real3d from './real3d.json';
import retro from './retro.json';
import social from './social.json';

export interface TextPreset {
  id: string;
  /** The id of its family. */
  family: string;
  name: string;
  /** The text props that differ from the defaults, including the sample words. */
  props: object;
  /** The default colour of each named slot. The first is the colour of the words. */
  colors: object;
  template: object;
}

export interface TextFamily {
  id: string;
  name: string;
  /** The background of its previews. */
  backdrop: string;
  presets: readonly TextPreset[];
}

function createFamily(
  id: string,
  name: string,
  backdrop: string,
  entries: readonly Omit<TextPreset, 'family'>[],
): TextFamily {
  return {
    id,
    name,
    backdrop,
    presets: entries.map(entry => ({...entry, family: id})),
  };
}

export const TEXT_FAMILIES: readonly TextFamily[] = [
  createFamily('film', 'Titles for films', '#14171C', film),
  createFamily('kinetic', 'Kinetic', '#1D1B2E', kinetic),
  createFamily('social', 'Social and captions', '#39424F', social),
  createFamily('real3d', 'Real 3D', '#1B2130', real3d),
  createFamily('camera', 'Camera and depth', '#16222A', camera),
  createFamily('editorial', 'Editorial and luxury', '#211C19', editorial),
  createFamily('brutal', 'Brutal and Swiss', '#2A2A2C', brutal),
  createFamily('retro', 'Retro and handmade', '#20353A', retro),
  createFamily('lowerThirds', 'Lower thirds', '#364049', lowerThirds),
  createFamily('glitch', 'Glitch and tech', '#0E151B', glitch),
  createFamily('light', 'Light and neon', '#130F1E', light),
];

export const TEXT_PRESETS: readonly TextPreset[] = TEXT_FAMILIES.flatMap(
  family => family.presets,
);

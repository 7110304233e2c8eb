const SHARED_NAMES = [
  'click.wav',
  'count60.mp4',
  'disc.png',
  'exif6.jpg',
  'long-sound.mp4',
  'odd.png',
  'patch.mp4',
  'quad.heic',
  'rot90.mp4',
  'screen.mp4',
  'variable-rate.mp4',
] as const;
const OWN_NAMES = [
  'click-22k.m4a',
  'click.mp3',
  'late-picture.mp4',
  'late-sound.mp4',
  'mirrored.mp4',
  'oversized.png',
  'p3.png',
  'trimmed.mp4',
] as const;

export type FixtureName = (typeof SHARED_NAMES | typeof OWN_NAMES)[number];

/** Relative to the repository's root. */
export const FIXTURE_PATHS = Object.fromEntries([
  ...SHARED_NAMES.map(name => [name, `test/fixtures/${name}`]),
  ...OWN_NAMES.map(name => [name, `dev/contract/fixtures/${name}`]),
]) as Record<FixtureName, string>;

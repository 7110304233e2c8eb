export const FORMAT_VERSION = 1;

export const ASPECTS = ['9:16', '16:9', '1:1', '4:5'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const FRAME_RATES = [24, 25, 30, 60] as const;
export const MAX_FPS = 60;

export const LANE_KINDS = [
  'media',
  'text',
  'shape',
  'overlay',
  'adjustment',
  'camera',
  'sound',
] as const;
export type LaneKind = (typeof LANE_KINDS)[number];

export const ASSET_TYPES = ['image', 'video', 'sound'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export const EASINGS = [
  'linear',
  'easeIn',
  'easeOut',
  'easeInOut',
  'hold',
] as const;
/** `custom` reads the keyframe's `curve`. */
export type Easing = (typeof EASINGS)[number] | 'custom';

export const KEYFRAME_PROPERTIES = [
  'posX',
  'posY',
  'posZ',
  'scale',
  'rotation',
  'opacity',
  'orbit',
  'tilt',
  'dolly',
  'focusDistance',
] as const;
export type KeyframeProperty = (typeof KEYFRAME_PROPERTIES)[number];

export type MaskMode = 'inside' | 'cutout' | 'luma';

export const BLEND_MODES = [
  'normal',
  'multiply',
  'screen',
  'overlay',
  'add',
  'darken',
  'lighten',
  'colorDodge',
  'colorBurn',
  'hardLight',
  'softLight',
  'difference',
  'exclusion',
  'hue',
  'saturation',
  'color',
  'luminosity',
] as const;
export type BlendModeName = (typeof BLEND_MODES)[number];

/** The length of a new still, shape or text clip, and of a film with no other clip. */
export const DEFAULT_CLIP_MS = 3000;

export const LIMITS = {
  nameLength: 60,
  documentBytes: 32 * 1024 * 1024,
  documentDepth: 64,
  packageEntryCount: 5000,
  clipCount: 10_000,
  textLetterCount: 2000,
  filmDurationMs: 60 * 60 * 1000,
  imagePixelCount: 250_000_000,
} as const;

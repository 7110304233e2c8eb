import {parseISO} from 'date-fns/parseISO';
import {z} from 'zod';
import {
  MAX_FPS,
  type Aspect,
  type AssetType,
  type BlendModeName,
  type Easing,
  type KeyframeProperty,
  type LaneKind,
  type MaskMode,
} from './constants';
import {
  colorSchema,
  createOpenEnumSchema,
  optionalIdSchema,
} from './fieldSchemas';
import {cameraPropsSchema} from './payloads/camera';
import {overlayPropsSchema} from './payloads/overlay';
import {shapePropsSchema} from './payloads/shape';
import {textPropsSchema} from './payloads/text';

// The schema of project.json. Each record schema lists its known fields, and
// `documentSchema` loosens all of them so that unknown fields pass through.

const zeroByDefault = z.number().default(0);
/** Bounded, so that the conversion to frames stays finite and exact. */
const timeMsSchema = z.number().min(-1e9).max(1e9);
const dateTimeSchema = z
  .string()
  .refine(
    text => !Number.isNaN(parseISO(text).getTime()),
    'expected an ISO 8601 date and time',
  )
  .meta({format: 'date-time'});
/** Derived: it is always written as the film's `id`. */
const projectIdSchema = z.string().optional();
const cropInsetSchema = z.number().min(0).max(1).default(0);

export const gradeSchema = z.object({
  exposure: zeroByDefault,
  contrast: zeroByDefault,
  highlights: zeroByDefault,
  shadows: zeroByDefault,
  saturation: zeroByDefault,
  temperature: zeroByDefault,
  tint: zeroByDefault,
  vignette: zeroByDefault,
});

/** The fraction removed from each side of the upright source. */
export const cropSchema = z.object({
  left: cropInsetSchema,
  top: cropInsetSchema,
  right: cropInsetSchema,
  bottom: cropInsetSchema,
});

export const assetSchema = z.object({
  id: z.string(),
  projectId: projectIdSchema,
  /** The path inside a package. On the device, media is looked up by `hash`. */
  localPath: z.string(),
  type: createOpenEnumSchema<AssetType>(),
  /** The imported file's name, for display only. */
  name: z.string().default(''),
  durationMs: z.number().nonnegative().nullable().default(null),
  width: z.number().nonnegative().default(0),
  height: z.number().nonnegative().default(0),
  hash: z.string().default(''),
});

export const laneSchema = z.object({
  id: z.string(),
  projectId: projectIdSchema,
  order: zeroByDefault,
  kind: createOpenEnumSchema<LaneKind>(),
  locked: z.boolean().default(false),
  hidden: z.boolean().default(false),
  laneMaskId: optionalIdSchema,
});

export const clipSchema = z.object({
  id: z.string(),
  laneId: z.string(),
  startMs: timeMsSchema.nonnegative().default(0),
  durationMs: timeMsSchema.min(1),
  sourceInMs: timeMsSchema.default(0),
  sourceInExactMs: z.number().optional(),
  speed: z.number().min(0.01).max(100).default(1),
  assetId: optionalIdSchema,
  payload: z.looseObject({}).nullable().default(null),
  posX: zeroByDefault,
  posY: zeroByDefault,
  z: zeroByDefault,
  scale: z.number().default(1),
  rotation: zeroByDefault,
  opacity: z.number().default(1),
  orbit: zeroByDefault,
  tilt: zeroByDefault,
  dolly: zeroByDefault,
  flipX: z.boolean().default(false),
  flipY: z.boolean().default(false),
  crop: cropSchema.loose().prefault({}),
  grade: gradeSchema.loose().prefault({}),
  blur: z.number().nonnegative().default(0),
  blendMode: createOpenEnumSchema<BlendModeName>().default('normal'),
  clipMaskId: optionalIdSchema,
  is3D: z.boolean().default(true),
  volume: z.number().nonnegative().default(1),
  muted: z.boolean().default(false),
  fadeInMs: z.number().nonnegative().default(0),
  fadeOutMs: z.number().nonnegative().default(0),
  /** The clip spans the film until it is trimmed, moved or split. */
  followsFilm: z.boolean().default(false),
  /** Shared by the pieces of a split clip. */
  groupId: optionalIdSchema,
  /** The content time at which a text's out phase ends; null for the clip's out point. */
  contentDurationMs: z.number().nullable().default(null),
  seed: zeroByDefault,
});

const curveTimeSchema = z.number().min(0).max(1);

export const keyframeSchema = z.object({
  id: z.string(),
  clipId: z.string(),
  property: createOpenEnumSchema<KeyframeProperty>(),
  timeMs: timeMsSchema,
  value: z.number(),
  easing: createOpenEnumSchema<Easing>().default('linear'),
  /** Cubic Bézier control points x1, y1, x2, y2 of the `custom` easing. */
  curve: z
    .tuple([curveTimeSchema, z.number(), curveTimeSchema, z.number()])
    .optional(),
});

export const maskSchema = z.object({
  id: z.string(),
  sourceClipId: z.string(),
  mode: createOpenEnumSchema<MaskMode>().default('inside'),
  invert: z.boolean().default(false),
  feather: z.number().nonnegative().default(0),
});

export const transitionSchema = z.object({
  id: z.string(),
  laneId: z.string().optional(),
  leftClipId: z.string(),
  rightClipId: z.string(),
  presetId: z.string(),
  durationMs: timeMsSchema.min(1),
});

export const projectFieldsSchema = z.object({
  formatVersion: z.int().min(1),
  id: z.string().min(1),
  name: z.string(),
  aspect: createOpenEnumSchema<Aspect>(),
  fps: z.int().min(1).max(MAX_FPS),
  width: z.number().optional(),
  height: z.number().optional(),
  durationMs: z.number().optional(),
  background: colorSchema.default('#000000'),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export const RECORD_SCHEMAS = {
  assets: assetSchema,
  lanes: laneSchema,
  clips: clipSchema,
  keyframes: keyframeSchema,
  masks: maskSchema,
  transitions: transitionSchema,
};
export type RecordListName = keyof typeof RECORD_SCHEMAS;
/** A list comes after the lists that its records belong to. */
export const RECORD_LIST_NAMES = Object.keys(
  RECORD_SCHEMAS,
) as RecordListName[];

export const documentSchema = projectFieldsSchema
  .extend({
    assets: z.array(assetSchema.loose()).default([]),
    lanes: z.array(laneSchema.loose()).default([]),
    clips: z.array(clipSchema.loose()).default([]),
    keyframes: z.array(keyframeSchema.loose()).default([]),
    masks: z.array(maskSchema.loose()).default([]),
    transitions: z.array(transitionSchema.loose()).default([]),
  })
  .loose();

export type ProjectDocument = z.infer<typeof documentSchema>;

/** Payload schemas by lane kind. Omitted fields are resolved at draw time. */
export const PAYLOAD_SCHEMAS = new Map<string, z.ZodObject>([
  ['text', textPropsSchema.partial().loose()],
  ['shape', shapePropsSchema.partial().loose()],
  ['overlay', overlayPropsSchema.partial().loose()],
  ['camera', cameraPropsSchema.partial().loose()],
]);

import type {z} from 'zod';
import type {Aspect} from './constants';
import type {
  RecordListName,
  assetSchema,
  clipSchema,
  cropSchema,
  gradeSchema,
  keyframeSchema,
  laneSchema,
  maskSchema,
  projectFieldsSchema,
  transitionSchema,
} from './schema';

// The in-memory film: immutable, nested (lanes → clips → keyframes) and timed in
// frames. Frame values are integers, except for off-grid times read from a package.

export interface HasUnknownFields {
  /** Stored fields that this version does not know. They are written back unchanged. */
  readonly unknownFields?: Readonly<Record<string, unknown>>;
}

type ModelRecord<
  Schema extends z.ZodType,
  StoredOnly extends string = never,
> = Readonly<Omit<z.infer<Schema>, StoredOnly>> & HasUnknownFields;

export type Grade = z.infer<typeof gradeSchema>;
export type Crop = z.infer<typeof cropSchema>;
export type Asset = ModelRecord<typeof assetSchema, 'projectId'>;
export type Mask = ModelRecord<typeof maskSchema>;
export type Payload = Readonly<Record<string, unknown>>;

export interface Keyframe extends ModelRecord<
  typeof keyframeSchema,
  'clipId' | 'timeMs'
> {
  /** Relative to the clip's start. It may lie outside the clip. */
  readonly frame: number;
}

export interface Clip extends ModelRecord<
  typeof clipSchema,
  'laneId' | 'startMs' | 'durationMs' | 'sourceInExactMs' | 'payload'
> {
  /** Always equal to the kind of the clip's lane. */
  readonly kind: Lane['kind'];
  readonly startFrame: number;
  readonly frameCount: number;
  readonly payload: Payload;
  /** Sorted by `frame`. */
  readonly keyframes: readonly Keyframe[];
}

/** Fills the gap between its two clips exactly. */
export interface Transition extends ModelRecord<
  typeof transitionSchema,
  'laneId' | 'durationMs'
> {
  readonly frameCount: number;
}

export interface Lane extends ModelRecord<
  typeof laneSchema,
  'order' | 'projectId'
> {
  /** Sorted by `startFrame`, with no overlap. */
  readonly clips: readonly Clip[];
  readonly transitions: readonly Transition[];
}

export interface Project extends ModelRecord<
  typeof projectFieldsSchema,
  'aspect' | 'width' | 'height' | 'durationMs'
> {
  readonly aspect: Aspect;
  /** The stored frame fields of a ratio that this version lacks. */
  readonly unknownAspect?: {shownAs: Aspect; storedFields: object};
  /** Stored records that this version cannot read. They are written back unchanged. */
  readonly unknownRecords?: Partial<Record<RecordListName, readonly object[]>>;
  readonly assets: readonly Asset[];
  /** Bottom lane first. */
  readonly lanes: readonly Lane[];
  readonly masks: readonly Mask[];
}

import {FORMAT_VERSION} from './constants';
import type {Clip, Crop, Grade, Lane, Project} from './model';
import {toModelClip} from './records';
import {clipSchema} from './schema';

const DEFAULT_CLIP = toModelClip(
  clipSchema.parse({id: '', laneId: '', durationMs: 1000}),
  'media',
  [],
  1,
);

export const NEUTRAL_GRADE: Grade = DEFAULT_CLIP.grade;
export const NO_CROP: Crop = DEFAULT_CLIP.crop;

export function createProject(
  fields: Pick<Project, 'id' | 'name' | 'aspect' | 'fps' | 'createdAt'>,
): Project {
  return {
    ...fields,
    formatVersion: FORMAT_VERSION,
    updatedAt: fields.createdAt,
    background: '#000000',
    assets: [],
    lanes: [],
    masks: [],
  };
}

export function createLane(
  fields: Pick<Lane, 'id' | 'kind'> & Partial<Lane>,
): Lane {
  return {
    locked: false,
    hidden: false,
    laneMaskId: null,
    clips: [],
    transitions: [],
    ...fields,
  };
}

export function createClip(
  fields: Pick<Clip, 'id' | 'kind' | 'startFrame' | 'frameCount'> &
    Partial<Clip>,
): Clip {
  return {...DEFAULT_CLIP, ...fields};
}

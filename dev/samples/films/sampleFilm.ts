import type {KeyframeProperty} from '@/engine/film/constants';
import {createClip, createLane} from '@/engine/film/defaults';
import type {BezierCurve} from '@/engine/film/easing';
import type {Asset, Clip, Keyframe, Lane, Project} from '@/engine/film/model';
import {createId} from '@/utils/createId';

export const SAMPLE_FPS = 30;
export const GLIDE: BezierCurve = [0.15, 0.8, 0.3, 1];

export interface SampleFilm extends Pick<Project, 'id' | 'name' | 'aspect'> {
  createContent(
    importAsset: (fileName: string, content: Promise<Blob>) => Promise<Asset>,
  ): Promise<Partial<Pick<Project, 'lanes' | 'masks' | 'background'>>>;
}

type ClipFields = Partial<Clip> & Pick<Clip, 'frameCount'>;

export function createSampleLane(
  kind: Lane['kind'],
  ...clips: ClipFields[]
): Lane {
  return createLane({
    id: createId(),
    kind,
    clips: clips.map(fields =>
      createClip({id: createId(), kind, startFrame: 0, ...fields}),
    ),
  });
}

/** `tracks` maps each property to its values by clip frame. Without a `curve`, the easing is linear. */
export function createKeyframes(
  tracks: Partial<Record<KeyframeProperty, Record<number, number>>>,
  curve?: BezierCurve,
): Keyframe[] {
  return Object.entries(tracks)
    .flatMap(([property, valuesByFrame]) =>
      Object.entries(valuesByFrame).map(([frame, value]) => ({
        id: createId(),
        property,
        frame: Number(frame),
        value,
        easing: curve ? 'custom' : 'linear',
        curve,
      })),
    )
    .sort((a, b) => a.frame - b.frame);
}

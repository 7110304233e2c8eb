import type {Project} from '@/engine/film/model';
import {textPropsSchema} from '@/engine/film/payloads/text';
import {roundToFrame} from '@/engine/film/time';
import {resolveTextProps} from '@/engine/text/textProps';
import {insertText} from './insert';
import {setClipFields, updateClip} from './update';

/** Long enough for any preset to enter, hold for a second and leave. */
export const PRESET_CLIP_MS = 4000;

/** Adds a preset with its sample words on a new lane. */
export function insertTextPreset(
  project: Project,
  clipId: string,
  presetId: string,
  startFrame: number,
): Project {
  const {text} = resolveTextProps({presetId});
  return setClipFields(
    insertText(project, clipId, {presetId, text}, startFrame),
    clipId,
    {
      frameCount: roundToFrame(PRESET_CLIP_MS, project.fps),
    },
  );
}

/** Gives a text the whole look of a preset, or of none. Its words and unknown fields stay. */
export function changeTextPreset(
  project: Project,
  clipId: string,
  presetId: string | null,
): Project {
  return updateClip(project, clipId, clip => {
    const unknownEntries = Object.entries(clip.payload).filter(
      ([key]) => !(key in textPropsSchema.shape),
    );
    const {text} = resolveTextProps(clip.payload);
    return {
      ...clip,
      payload: {...Object.fromEntries(unknownEntries), presetId, text},
    };
  });
}

import type {PanGesture} from 'react-native-gesture-handler';
import type {ClipEdge} from '@/engine/edits/clipSpan';
import {indexKeyedFrames, moveKeyframes} from '@/engine/edits/keyframes';
import {listTimelineSnapTargets} from '@/engine/edits/snapping';
import {getEdgeFrame, trimClip} from '@/engine/edits/trim';
import {updateClip} from '@/engine/edits/update';
import type {Clip, Project} from '@/engine/film/model';
import {findById, findClip} from '@/engine/film/queries';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {findClipHandle, type ClipHandle} from './handles';
import type {TimelineLayout} from './timelineLayout';
import {useTimelineDrag, type DragSubject} from './useTimelineDrag';

function createTrimSubject(
  project: Project,
  clip: Clip,
  edge: ClipEdge,
): DragSubject {
  return {
    listFrames: film => [getEdgeFrame(findClip(film, clip.id) ?? clip, edge)],
    snapTargets: listTimelineSnapTargets(project, clip.id, ['keyframes']),
    createEdit: frameOffset => film =>
      trimClip(film, clip.id, edge, getEdgeFrame(clip, edge) + frameOffset),
  };
}

function createKeyframeSubject(
  project: Project,
  clip: Clip,
  clipFrame: number,
): DragSubject {
  const keyframeId = indexKeyedFrames(clip).get(clipFrame)?.id ?? null;
  return {
    listFrames(film) {
      const keyframe = findById(
        (findClip(film, clip.id) ?? clip).keyframes,
        keyframeId,
      );
      return keyframe ? [clip.startFrame + keyframe.frame] : [];
    },
    snapTargets: listTimelineSnapTargets(project, clip.id, ['edges']),
    createEdit: frameOffset => film =>
      updateClip(film, clip.id, current =>
        moveKeyframes(current, clipFrame, clipFrame + frameOffset),
      ),
  };
}

/** Drags a trim handle or a keyframe diamond of the selected clip. */
export function useHandleGesture(
  layout: TimelineLayout,
  handles: readonly ClipHandle[],
): PanGesture {
  const {documentStore} = useEditorSession();
  const clip = useSelectedClip();
  const startDrag = useTimelineDrag(layout);

  return usePointerDrag(origin => {
    const handle = findClipHandle(
      handles,
      layout.values,
      layout.size.width,
      origin,
    );
    if (!handle || !clip) {
      return null;
    }
    const {project} = documentStore.getState();
    return startDrag(
      origin,
      handle.type === 'keyframe'
        ? createKeyframeSubject(
            project,
            clip,
            Math.round(handle.frame - clip.startFrame),
          )
        : createTrimSubject(project, clip, handle.type),
    );
  });
}

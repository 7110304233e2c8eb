import type {PanGesture} from 'react-native-gesture-handler';
import {resizeTransition} from '@/engine/edits/applyTransition';
import type {ClipEdge} from '@/engine/edits/clipSpan';
import type {Cut} from '@/engine/edits/cuts';
import {indexKeyedFrames, moveKeyframes} from '@/engine/edits/keyframes';
import {listTimelineSnapTargets} from '@/engine/edits/snapping';
import {getEdgeFrame, trimClip} from '@/engine/edits/trim';
import {updateClip} from '@/engine/edits/update';
import type {Clip, Project, Transition} from '@/engine/film/model';
import {findById, findClip} from '@/engine/film/queries';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {useSelectedCut} from '@/hooks/editor/useSelectedCut';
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

/** The cut stays in place, so the transition's other edge mirrors the dragged one. */
function createResizeSubject(
  project: Project,
  cut: Cut,
  {id, frameCount}: Transition,
  edge: ClipEdge,
): DragSubject {
  const isStart = edge === 'start';
  const {listFrames, snapTargets} = isStart
    ? createTrimSubject(project, cut.left, 'end')
    : createTrimSubject(project, cut.right, 'start');
  return {
    listFrames,
    snapTargets,
    createEdit: frameOffset => film =>
      resizeTransition(film, id, frameCount + (isStart ? -2 : 2) * frameOffset),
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

/** Drags a trim handle or a keyframe diamond of the selected clip, or an edge of the selected transition. */
export function useHandleGesture(
  layout: TimelineLayout,
  handles: readonly ClipHandle[],
): PanGesture {
  const {documentStore} = useEditorSession();
  const clip = useSelectedClip();
  const cut = useSelectedCut();
  const startDrag = useTimelineDrag(layout);

  return usePointerDrag(origin => {
    const handle = findClipHandle(
      handles,
      layout.values,
      layout.size.width,
      origin,
    );
    const {project} = documentStore.getState();
    if (handle && handle.type !== 'keyframe' && cut?.transition) {
      return startDrag(
        origin,
        createResizeSubject(project, cut, cut.transition, handle.type),
      );
    }
    if (!handle || !clip) {
      return null;
    }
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

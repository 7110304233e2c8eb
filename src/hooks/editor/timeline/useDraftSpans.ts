import {useEffect} from 'react';
import {getContentOriginFrame} from '@/engine/edits/clipSpan';
import {getLaneEndFrame} from '@/engine/edits/lanes';
import type {Clip, Lane, Project, Transition} from '@/engine/film/model';
import {findById, findClip} from '@/engine/film/queries';
import {getEndFrame} from '@/engine/film/time';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {findSelectedClip} from '@/hooks/editor/useSelection';
import type {Selection} from '@/store/editorStore';
import type {FrameSpan, TimelineValues} from './timelineValues';

export function getDraftKey(
  type: 'clip' | 'contentOrigin' | 'keyframe' | 'transition' | 'laneEnd',
  id: string,
): string {
  return `${type}:${id}`;
}

export function getPointSpan(frame: number): FrameSpan {
  return {startFrame: frame, endFrame: frame};
}

export function getClipSpan(clip: Clip): FrameSpan {
  return {startFrame: clip.startFrame, endFrame: getEndFrame(clip)};
}

export function getTransitionSpan(
  lane: Lane,
  transition: Transition,
): FrameSpan {
  const left = findById(lane.clips, transition.leftClipId);
  const startFrame = left ? getEndFrame(left) : 0;
  return {startFrame, endFrame: startFrame + transition.frameCount};
}

function collectDraftSpans(
  project: Project,
  draft: Project,
  selection: Selection | null,
): Record<string, FrameSpan> {
  const spans: Record<string, FrameSpan> = {};
  for (const lane of project.lanes) {
    const draftLane = findById(draft.lanes, lane.id);
    if (draftLane === lane) {
      continue;
    }
    for (const clip of lane.clips) {
      const changed =
        findById(draftLane?.clips ?? [], clip.id) ?? findClip(draft, clip.id);
      if (changed && changed !== clip) {
        spans[getDraftKey('clip', clip.id)] = getClipSpan(changed);
        spans[getDraftKey('contentOrigin', clip.id)] = getPointSpan(
          getContentOriginFrame(changed, draft.fps),
        );
      }
    }
    if (draftLane) {
      spans[getDraftKey('laneEnd', lane.id)] = getPointSpan(
        getLaneEndFrame(draftLane),
      );
      for (const {id} of lane.transitions) {
        const kept = findById(draftLane.transitions, id);
        spans[getDraftKey('transition', id)] = kept
          ? getTransitionSpan(draftLane, kept)
          : getPointSpan(0);
      }
    }
  }
  const selectedClip = findSelectedClip(draft, selection);
  selectedClip?.keyframes.forEach(({id, frame}) => {
    spans[getDraftKey('keyframe', id)] = getPointSpan(
      selectedClip.startFrame + frame,
    );
  });
  return spans;
}

/** Publishes the draft's spans, so that the committed film's views show a drag without rendering. */
export function useDraftSpans({draftSpans}: TimelineValues): void {
  const {documentStore, editorStore} = useEditorSession();
  const committedProject = useDocument(state => state.project);

  useEffect(
    () =>
      documentStore.subscribe(({project, draft}, previous) => {
        if (draft) {
          draftSpans.set(
            collectDraftSpans(project, draft, editorStore.getState().selection),
          );
        } else if (project === previous.project) {
          draftSpans.set({});
        }
      }),
    [documentStore, editorStore, draftSpans],
  );
  // After a commit the spans stay until the views have rendered it, so that nothing jumps back.
  useEffect(() => draftSpans.set({}), [committedProject, draftSpans]);
}

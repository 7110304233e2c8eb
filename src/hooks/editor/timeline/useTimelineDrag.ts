import type {Edit} from '@/engine/edits/applyEdit';
import {findSnap} from '@/engine/edits/snapping';
import type {Project} from '@/engine/film/model';
import {getFilmFrameCount} from '@/engine/film/time';
import {getDistance} from '@/engine/geometry/point';
import type {Point} from '@/engine/geometry/rect';
import {listBeatFrames} from '@/engine/sound/analysis';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import {TOUCH_SLOP_PT, type DragSession} from '@/hooks/editor/usePointerDrag';
import {useSnapHaptics} from '@/hooks/editor/useSnapHaptics';
import {useSettings} from '@/hooks/useAppContext';
import {getShownProject} from '@/store/documentStore';
import {clamp} from '@/utils/math';
import {getRowAtY, type TimelineLayout} from './timelineLayout';
import {LANE_HEADER_WIDTH_PT, RULER_HEIGHT_PT} from './timelineMetrics';

const EDGE_ZONE_PT = 32;
const MAX_EDGE_SPEED_PT_PER_MS = 0.4;
/** Limits the jump after a slow frame. */
const MAX_STEP_MS = 50;

/** What a drag edits. */
export interface DragSubject {
  /** The frames that move with the finger and can snap, in a given film. Empty for a vertical drag. */
  listFrames(project: Project): number[];
  snapTargets: readonly number[];
  /** The clip that moves whole, whose own beats are no targets. */
  movedClipId?: string;
  /** `frameOffset` is whole and snapped; `row` is the fractional row under the finger. */
  createEdit(frameOffset: number, row: number): Edit;
}

/** Points per ms, signed. Only a finger that has moved toward an edge scrolls, so a drag can start next to one. */
function getEdgeSpeed(
  position: number,
  origin: number,
  min: number,
  max: number,
): number {
  const depth =
    Math.max(
      0,
      position - Math.max(max - EDGE_ZONE_PT, origin + TOUCH_SLOP_PT),
    ) +
    Math.min(
      0,
      position - Math.min(min + EDGE_ZONE_PT, origin - TOUCH_SLOP_PT),
    );
  return clamp(depth / EDGE_ZONE_PT, -1, 1) * MAX_EDGE_SPEED_PT_PER_MS;
}

/** What all editing drags share: the draft, snapping with its guide and tick, and edge scrolling. */
export function useTimelineDrag({
  values,
  size,
  maxScrollY,
}: TimelineLayout): (origin: Point, subject: DragSubject) => DragSession {
  const {documentStore, soundAnalysisStore, player} = useEditorSession();
  const isSnapEnabled = useSettings(settings => settings.snapTimeline);
  const createSnapHaptics = useSnapHaptics();

  const getProject = (): Project => getShownProject(documentStore.getState());

  return (origin, subject) => {
    player.pause();
    const reportSnap = createSnapHaptics();
    const pointsPerFrame = values.pointsPerFrame.get();
    const originFrames = subject.listFrames(getProject());
    const beatFrames = listBeatFrames(
      getProject(),
      soundAnalysisStore.getState().analyses,
      subject.movedClipId,
    );
    const originScrollFrame = player.getFrame();
    let scrollFrame = originScrollFrame;
    let scrollY = values.scrollY.get();
    let point = origin;
    let lastStepMs = Date.now();
    let animationFrame = requestAnimationFrame(scrollAtEdges);

    function previewDrag(): void {
      const playheadFrame = Math.round(scrollFrame);
      const rawOffset =
        playheadFrame -
        originScrollFrame +
        (point.x - origin.x) / pointsPerFrame;
      const snap = findSnap(
        isSnapEnabled ? originFrames.map(frame => frame + rawOffset) : [],
        [playheadFrame, ...subject.snapTargets, ...beatFrames],
        pointsPerFrame,
      );
      const frameOffset = Math.round(rawOffset + (snap?.offset ?? 0));
      documentStore
        .getState()
        .previewEdit(
          subject.createEdit(frameOffset, getRowAtY(scrollY, point.y)),
        );
      // A neighbour or the end of the footage may have stopped the edit short of the target.
      const isOnTarget =
        snap &&
        subject
          .listFrames(getProject())
          .some(frame => Math.abs(frame - snap.target) <= 0.5);
      const snapFrame = isOnTarget ? snap.target : null;
      values.snapFrame.set(snapFrame);
      reportSnap(snapFrame ?? undefined);
    }

    function scrollAtEdges(): void {
      const elapsedMs = Math.min(Date.now() - lastStepMs, MAX_STEP_MS);
      lastStepMs = Date.now();
      const speedX =
        originFrames.length > 0
          ? getEdgeSpeed(
              point.x,
              origin.x,
              LANE_HEADER_WIDTH_PT / 2,
              size.width,
            )
          : 0;
      const speedY = getEdgeSpeed(
        point.y,
        origin.y,
        RULER_HEIGHT_PT / 2,
        size.height,
      );
      if (speedX !== 0 || speedY !== 0) {
        const maxFrame = Math.max(scrollFrame, getFilmFrameCount(getProject()));
        scrollFrame = clamp(
          scrollFrame + (speedX * elapsedMs) / pointsPerFrame,
          0,
          maxFrame,
        );
        scrollY = clamp(scrollY + speedY * elapsedMs, 0, maxScrollY);
        values.scrollFrame.set(Math.round(scrollFrame));
        values.scrollY.set(scrollY);
        previewDrag();
        player.scrubToFrame(scrollFrame);
      }
      animationFrame = requestAnimationFrame(scrollAtEdges);
    }

    return {
      update(nextPoint) {
        // A long press that is released in place must not snap the clip anywhere.
        if (
          point !== origin ||
          getDistance(origin, nextPoint) >= TOUCH_SLOP_PT
        ) {
          point = nextPoint;
          previewDrag();
        }
      },
      finish() {
        cancelAnimationFrame(animationFrame);
        values.snapFrame.set(null);
        values.lift.set(null);
        documentStore.getState().commitDraft();
      },
    };
  };
}

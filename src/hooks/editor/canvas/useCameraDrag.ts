import type {CameraPoseProperty} from '@/data/cameraMoves';
import {getPoseRange} from '@/engine/camera/poseRange';
import {updateCamera} from '@/engine/edits/camera';
import {setPropertyValue} from '@/engine/edits/keyframes';
import {evaluateProperty} from '@/engine/film/animation';
import type {Clip} from '@/engine/film/model';
import {getDistance, getMidpoint} from '@/engine/geometry/point';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import type {DragSession} from '@/hooks/editor/usePointerDrag';
import type {PointPair} from '@/hooks/editor/useTwoFingerDrag';
import {clamp} from '@/utils/math';

/** Two fingers must move this far before a tilt can be told from a pinch. */
const CLASSIFICATION_DISTANCE_PT = 12;

type StartCameraDrag = <Input>(
  camera: Clip,
  property: CameraPoseProperty,
  getValue: (input: Input, startValue: number) => number,
) => DragSession<Input>;

/** What the camera gestures share: one property, edited at the playhead in one undo step. */
export function useCameraDrag(): StartCameraDrag {
  const {documentStore, player} = useEditorSession();
  return (camera, property, getValue) => {
    const {project, previewEdit, commitDraft} = documentStore.getState();
    player.revealClip(camera);
    const clipFrame = player.getFrame() - camera.startFrame;
    const startValue = evaluateProperty(camera, property, clipFrame);
    const {min, max} = getPoseRange(project.aspect, camera, property);
    return {
      update(input) {
        const value = clamp(getValue(input, startValue), min, max);
        previewEdit(film =>
          updateCamera(film, current =>
            setPropertyValue(current, property, clipFrame, value),
          ),
        );
      },
      finish: commitDraft,
    };
  };
}

/** Passes a two-finger gesture on to `session` only if its first clear movement is of `expectedKind`. */
export function filterByMovement(
  expectedKind: 'pinch' | 'vertical',
  origins: PointPair,
  session: DragSession<PointPair>,
): DragSession<PointPair> {
  let kind: typeof expectedKind | undefined;
  return {
    update(points) {
      const pinchPt = Math.abs(
        getDistance(...points) - getDistance(...origins),
      );
      const verticalPt = Math.abs(
        getMidpoint(...points).y - getMidpoint(...origins).y,
      );
      if (Math.max(pinchPt, verticalPt) >= CLASSIFICATION_DISTANCE_PT) {
        kind ??= pinchPt > verticalPt ? 'pinch' : 'vertical';
      }
      if (kind === expectedKind) {
        session.update(points);
      }
    },
    finish: session.finish,
  };
}

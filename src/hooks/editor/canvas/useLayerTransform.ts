import type {SharedValue} from 'react-native-reanimated';
import {setChangedValues} from '@/engine/edits/keyframes';
import type {LayerOutline} from '@/engine/edits/layerOutline';
import {
  createCanvasSnapping,
  unprojectPoint,
  type CanvasSnapping,
  type LayerTransform,
} from '@/engine/edits/layerTransform';
import {updateClip} from '@/engine/edits/update';
import {getFrameSize} from '@/engine/film/frameSize';
import {getDirectionDegrees} from '@/engine/geometry/point';
import {createCenteredRect, getCorners} from '@/engine/geometry/rect';
import {useEditorSession} from '@/hooks/editor/useEditorSession';
import type {DragSession} from '@/hooks/editor/usePointerDrag';
import {useSnapHaptics} from '@/hooks/editor/useSnapHaptics';
import type {PointPair} from '@/hooks/editor/useTwoFingerDrag';
import {useSettings} from '@/hooks/useAppContext';
import {EMPTY_PATH, createLinePath} from '@/utils/svgPath';
import {toAreaPoint, type CanvasLayout} from './canvasLayout';
import type {CanvasScene} from './useLayerOutlines';

export type StartLayerTransform = <Input>(
  outline: LayerOutline,
  resolveTransform: (
    input: Input,
    snapping: CanvasSnapping | null,
  ) => LayerTransform,
) => DragSession<Input>;

/** Returns a function that gives the total turn of a line since `origins`, also beyond half a turn. */
export function trackTurn(
  outline: LayerOutline,
  origins: PointPair,
): (points: PointPair) => number {
  const getDirection = ([from, to]: PointPair): number =>
    getDirectionDegrees(
      unprojectPoint(outline, from),
      unprojectPoint(outline, to),
    );
  let totalDegrees = 0;
  return points => {
    const degrees = getDirection(points) - getDirection(origins);
    totalDegrees = degrees + 360 * Math.round((totalDegrees - degrees) / 360);
    return totalDegrees;
  };
}

function getGuidePath(
  layout: CanvasLayout,
  snapped: LayerTransform['snapped'],
): string {
  const {x: left, y: top, width, height} = layout.frame;
  const {x, y} = toAreaPoint(layout, {x: snapped.x ?? 0, y: snapped.y ?? 0});
  const vertical =
    snapped.x === undefined
      ? []
      : [
          {x, y: top},
          {x, y: top + height},
        ];
  const horizontal =
    snapped.y === undefined
      ? []
      : [
          {x: left, y},
          {x: left + width, y},
        ];
  return createLinePath(vertical) + createLinePath(horizontal);
}

/** What all layer gestures share: the selection, the draft, and snapping with its guides and tick. */
export function useLayerTransform(
  {layout, listOutlines}: CanvasScene,
  guidePath: SharedValue<string>,
): StartLayerTransform {
  const {documentStore, editorStore, player} = useEditorSession();
  const isSnapEnabled = useSettings(settings => settings.snapCanvas);
  const createSnapHaptics = useSnapHaptics();

  return (outline, resolveTransform) => {
    const {project, previewEdit, commitDraft} = documentStore.getState();
    const {id, startFrame} = outline.layer.clip;
    const clipFrame = player.getFrame() - startFrame;
    const polygons = [
      getCorners(createCenteredRect(getFrameSize(project.aspect))),
      ...listOutlines()
        .filter(({layer}) => layer.clip.id !== id && layer.opacity > 0)
        .map(({corners}) => corners),
    ];
    const snapping = isSnapEnabled
      ? createCanvasSnapping(polygons, layout.pointsPerPixel)
      : null;
    const reportSnap = createSnapHaptics();
    editorStore.getState().selectClip(id);

    return {
      update(input) {
        const {values, snapped} = resolveTransform(input, snapping);
        previewEdit(film =>
          updateClip(film, id, clip =>
            setChangedValues(clip, clipFrame, values),
          ),
        );
        guidePath.set(getGuidePath(layout, snapped));
        reportSnap(snapped.x, snapped.y, snapped.rotation);
      },
      finish() {
        guidePath.set(EMPTY_PATH);
        commitDraft();
      },
    };
  };
}

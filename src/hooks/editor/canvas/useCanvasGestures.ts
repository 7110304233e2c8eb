import {
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {EMPTY_PATH} from '@/utils/svgPath';
import type {CanvasLayout} from './canvasLayout';
import type {SelectionPaths} from './selectionPaths';
import {useCameraDollyGesture} from './useCameraDollyGesture';
import {useCameraOrbitGesture} from './useCameraOrbitGesture';
import {useCameraTiltGesture} from './useCameraTiltGesture';
import {useLayerDragGesture} from './useLayerDragGesture';
import {useLayerOutlines} from './useLayerOutlines';
import {useLayerPinchGesture} from './useLayerPinchGesture';
import {useLayerTapGesture} from './useLayerTapGesture';
import {useLayerTransform} from './useLayerTransform';

export interface CanvasGestures {
  gesture: ComposedGesture;
  paths: DerivedValue<SelectionPaths & {guides: string}>;
}

/** All gestures of the canvas, and the shared values from which its overlay is drawn. */
export function useCanvasGestures(layout: CanvasLayout): CanvasGestures {
  const [scene, selectionPaths] = useLayerOutlines(layout);
  const guidePath = useSharedValue(EMPTY_PATH);
  const startTransform = useLayerTransform(scene, guidePath);
  const selectedClip = useSelectedClip();
  const isCameraSelected = selectedClip?.kind === 'camera';
  const isFullScreen = useEditor(state => state.isFullScreen);
  const editsLayers = !isCameraSelected && !isFullScreen;
  const editedCamera = isCameraSelected && !isFullScreen ? selectedClip : null;
  const gesture = useSimultaneousGestures(
    useLayerTapGesture(scene),
    useLayerDragGesture(scene, startTransform, editsLayers),
    useLayerPinchGesture(scene, startTransform, editsLayers),
    useCameraOrbitGesture(editedCamera),
    useCameraTiltGesture(editedCamera),
    useCameraDollyGesture(editedCamera),
  );
  const paths = useDerivedValue(() => ({
    ...selectionPaths.get(),
    guides: guidePath.get(),
  }));
  return {gesture, paths};
}

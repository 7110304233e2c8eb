import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {PROJECT_SHORT_SIDE, getFrameSize} from '@/engine/film/frameSize';
import {getCanvasLayout} from '@/hooks/editor/canvas/canvasLayout';
import {useCanvasGestures} from '@/hooks/editor/canvas/useCanvasGestures';
import {
  useDocument,
  useEditor,
  useEditorSession,
} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {SPACING} from '@/theme/metrics';
import {CanvasOverlay} from './CanvasOverlay';

export function CanvasArea({minHeight}: {minHeight: number}): ReactElement {
  const {colors} = useAppTheme();
  const {player} = useEditorSession();
  const frameSize = useDocument(state => getFrameSize(state.project.aspect));
  const isFullScreen = useEditor(state => state.isFullScreen);
  const [area, handleLayout] = useLayoutSize();
  const layout = useMemo(
    () => getCanvasLayout(area, frameSize, isFullScreen ? 0 : SPACING.sm),
    [area, frameSize, isFullScreen],
  );
  const {gesture, paths} = useCanvasGestures(layout);
  const {x: left, y: top, width, height} = layout.frame;
  // Behind the export sheet, the preview gives up its decoders.
  const shortSide = useIsFocused()
    ? PixelRatio.getPixelSizeForLayoutSize(
        PROJECT_SHORT_SIDE * layout.pointsPerPixel,
      )
    : 0;

  useEffect(() => player.setPreviewShortSide(shortSide), [player, shortSide]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="canvas-area"
        collapsable={false}
        onLayout={handleLayout}
        style={[
          styles.area,
          {minHeight, backgroundColor: colors.canvasSurround},
        ]}>
        <View
          testID="canvas"
          accessible
          role="img"
          aria-label={`Canvas, ${frameSize.width}×${frameSize.height}`}
          style={[styles.frame, {left, top, width, height}]}>
          <player.viewport.View />
        </View>
        {!isFullScreen && <CanvasOverlay layout={layout} paths={paths} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, overflow: 'hidden'},
  frame: {position: 'absolute'},
});

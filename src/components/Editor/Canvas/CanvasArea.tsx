import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {PROJECT_SHORT_SIDE, getFrameSize} from '@/engine/film/frameSize';
import {getFitScale} from '@/engine/geometry/rect';
import {useDocument, useEditorSession} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {SPACING} from '@/theme/metrics';

const MARGIN_PT = SPACING.sm;

export function CanvasArea({minHeight}: {minHeight: number}): ReactElement {
  const {colors} = useAppTheme();
  const {player} = useEditorSession();
  const frameSize = useDocument(state => getFrameSize(state.project.aspect));
  const [area, handleLayout] = useLayoutSize();
  const pointsPerPixel = Math.max(
    0,
    getFitScale(frameSize, {
      width: area.width - 2 * MARGIN_PT,
      height: area.height - 2 * MARGIN_PT,
    }),
  );
  const width = Math.round(frameSize.width * pointsPerPixel);
  const height = Math.round(frameSize.height * pointsPerPixel);
  // Behind the export sheet, the preview gives up its decoders.
  const shortSide = useIsFocused()
    ? PixelRatio.getPixelSizeForLayoutSize(PROJECT_SHORT_SIDE * pointsPerPixel)
    : 0;

  useEffect(() => player.setPreviewShortSide(shortSide), [player, shortSide]);

  return (
    <View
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
        style={[
          styles.frame,
          {
            width,
            height,
            left: Math.round((area.width - width) / 2),
            top: Math.round((area.height - height) / 2),
          },
        ]}>
        <player.viewport.View />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, overflow: 'hidden'},
  frame: {position: 'absolute'},
});

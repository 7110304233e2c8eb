import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {SharedPath} from '@/components/ui/SharedPath';
import type {CanvasLayout} from '@/hooks/editor/canvas/canvasLayout';
import type {CanvasGestures} from '@/hooks/editor/canvas/useCanvasGestures';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {SafeZones} from './SafeZones';

interface CanvasOverlayProps {
  layout: CanvasLayout;
  paths: CanvasGestures['paths'];
}

/** The guides, the motion path and the selection box, above the film's picture. */
export function CanvasOverlay({
  layout,
  paths,
}: CanvasOverlayProps): ReactElement {
  const {accent, onBadge, lineShadow} = useAppTheme().colors;
  const showsSafeZones = useEditor(state => state.showsSafeZones);
  return (
    <View
      testID="canvas-overlay"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg {...layout.area}>
        {showsSafeZones && <SafeZones frame={layout.frame} />}
        <SharedPath
          paths={paths}
          name="guides"
          stroke={lineShadow}
          strokeWidth={3}
        />
        <SharedPath
          testID="canvas-snap-guides"
          paths={paths}
          name="guides"
          stroke={onBadge}
        />
        <SharedPath
          paths={paths}
          name="motion"
          stroke={lineShadow}
          strokeWidth={3.5}
        />
        <SharedPath
          testID="motion-path"
          paths={paths}
          name="motion"
          stroke={onBadge}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        <SharedPath
          paths={paths}
          name="motionKeyframes"
          fill={accent}
          stroke={onBadge}
        />
        <SharedPath
          paths={paths}
          name="box"
          stroke={lineShadow}
          strokeWidth={3}
        />
        <SharedPath
          testID="selection-box"
          paths={paths}
          name="box"
          stroke={accent}
          strokeWidth={1.5}
        />
        <SharedPath
          paths={paths}
          name="handles"
          fill={onBadge}
          stroke={accent}
          strokeWidth={1.5}
        />
        <SharedPath
          paths={paths}
          name="rotationGlyph"
          stroke={accent}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});

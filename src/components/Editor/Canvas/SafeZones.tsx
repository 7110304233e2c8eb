import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {getCorners, type Rect} from '@/engine/geometry/rect';
import {useDocument} from '@/hooks/editor/useEditorSession';
import {useAppTheme} from '@/hooks/useAppTheme';
import {createLinePath} from '@/utils/svgPath';

// Both are fractions of the frame.
/** Clear of the header, caption and buttons that vertical feeds draw over a film. */
const VERTICAL_FEED_ZONE: Rect = {x: 0.06, y: 0.12, width: 0.8, height: 0.66};
const TITLE_SAFE_ZONE: Rect = {x: 0.05, y: 0.05, width: 0.9, height: 0.9};

export function SafeZones({frame}: {frame: Rect}): ReactElement {
  const {colors} = useAppTheme();
  const zone = useDocument(state =>
    state.project.aspect === '9:16' ? VERTICAL_FEED_ZONE : TITLE_SAFE_ZONE,
  );
  const safeRect = {
    x: frame.x + frame.width * zone.x,
    y: frame.y + frame.height * zone.y,
    width: frame.width * zone.width,
    height: frame.height * zone.height,
  };
  const [framePath, safePath] = [frame, safeRect].map(
    rect => `${createLinePath(getCorners(rect))}Z`,
  );
  return (
    <G testID="safe-zones">
      <Path
        d={framePath + safePath}
        fillRule="evenodd"
        fill={colors.lineShadow}
      />
      <Path
        d={safePath}
        fill="none"
        stroke={colors.onBadge}
        strokeDasharray="4 4"
      />
    </G>
  );
}

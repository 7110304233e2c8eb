import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useAppTheme} from '@/hooks/useAppTheme';
import type {ColorRole} from '@/theme/theme';

/** Icons that Feather lacks, on its 24-unit grid and at its stroke width. */
const OWN_ICON_PATHS = {
  undo: 'M8 5 3.5 9.5 8 14M4 9.5h11a5 5 0 0 1 0 10h-4',
  redo: 'm16 5 4.5 4.5L16 14M20 9.5H9a5 5 0 0 0 0 10h4',
  diamond: 'm12 3 9 9-9 9-9-9z',
  magnet: 'M4 3h5v10a3 3 0 0 0 6 0V3h5v10a8 8 0 0 1-16 0zM4 8h5m6 0h5',
  mask: 'M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zm7 4.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9z',
  orbit:
    'M12 7a3 3 0 1 0 0 6 3 3 0 0 0 0-6zM5.5 8.5C3.4 9.4 2 10.8 2 12.5c0 2.8 4.5 5 10 5m6.5-9c2.1.9 3.5 2.3 3.5 4 0 2-2.2 3.7-5.5 4.5M9.5 15l2.5 2.5L9.5 20',
  transition: 'M3 5v14l18-14v14z',
  sparkle: 'm10 5 2 6 6 2-6 2-2 6-2-6-6-2 6-2zM19 3v5m-2.5-2.5h5',
  previousFrame: 'M13 7v10l-7-5zM17.5 7v10',
  nextFrame: 'M11 7v10l7-5zM6.5 7v10',
  closeGap: 'M4 5v14M21 12H9m5-5-5 5 5 5',
  sequence: 'M2 7h20v10H2zM8.5 7v10m7-10v10',
  curve: 'M3 20C14 20 10 4 21 4',
  safeZones:
    'M6 2h12a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zM8 9V7h2m4 0h2v2m0 6v2h-2m-4 0H8v-2',
  flipHorizontal: 'M12 3v18M8 7v10H2.5zm8 0v10h5.5z',
  flipVertical: 'M3 12h18M7 8h10V2.5zm0 8h10v5.5z',
} as const;

type OwnIconName = keyof typeof OWN_ICON_PATHS;
export type IconName = FeatherIconName | OwnIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Applies to the app's own icons. */
  isFilled?: boolean;
}

function isOwnIcon(name: IconName): name is OwnIconName {
  return name in OWN_ICON_PATHS;
}

export function Icon({
  name,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const tint = useAppTheme().colors[color];
  if (!isOwnIcon(name)) {
    return (
      <Feather
        aria-hidden
        name={name}
        size={size}
        color={tint}
        style={{lineHeight: size}}
      />
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OWN_ICON_PATHS[name]}
        fill={isFilled ? tint : 'none'}
        stroke={tint}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

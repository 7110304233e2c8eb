import type {ReactElement} from 'react';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import {Path, type PathProps} from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SharedPathProps<Name extends string> extends PathProps {
  /** SVG path data by name. */
  paths: Pick<SharedValue<Record<Name, string>>, 'get'>;
  name: NoInfer<Name>;
}

/** An SVG path that follows a shared value, with no React render. */
export function SharedPath<Name extends string>({
  paths,
  name,
  ...pathProps
}: SharedPathProps<Name>): ReactElement {
  // A lone move is valid path data that draws nothing.
  const animatedProps = useAnimatedProps(() => ({
    d: paths.get()[name] || 'M0 0',
  }));
  return (
    <AnimatedPath
      fill="none"
      strokeLinejoin="round"
      animatedProps={animatedProps}
      {...pathProps}
    />
  );
}

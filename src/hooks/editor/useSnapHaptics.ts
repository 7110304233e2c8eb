import {useServices} from '@/hooks/useAppContext';

type ReportTargets = (...targets: (number | undefined)[]) => void;

/** Returns a factory of per-drag callbacks, which tick when any axis takes a new snap target. */
export function useSnapHaptics(): () => ReportTargets {
  const {device} = useServices().ports;
  return () => {
    let previousTargets: (number | undefined)[] = [];
    return (...targets) => {
      if (
        targets.some(
          (target, axis) =>
            target !== undefined && target !== previousTargets[axis],
        )
      ) {
        device.playHapticTick();
      }
      previousTargets = targets;
    };
  };
}

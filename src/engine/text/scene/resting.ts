import type {Motion, Track} from '@/engine/text/motion/motionSchema';
import type {Channel} from '@/engine/text/motion/pose';
import type {PassTemplate} from '@/engine/text/template';

/** Their effect depends on the viewpoint or on the time. */
const RESTLESS_CHANNELS: Channel[] = ['z', 'rotateX', 'rotateY', 'scramble'];

function isRestless({vary, curves}: Track): boolean {
  return (
    vary === 'random' ||
    curves.some(({channel}) => RESTLESS_CHANNELS.includes(channel))
  );
}

function comesToRest({rest, after, hold}: Motion): boolean {
  return hold.length === 0 && ![...rest, ...after].some(isRestless);
}

/** Whether the letters are one flat picture throughout the hold, in any clip. The text as a whole may move. */
export function canLettersRest(
  pieceMotion: Motion,
  passes: readonly PassTemplate[],
): boolean {
  return (
    comesToRest(pieceMotion) &&
    passes.every(
      pass =>
        comesToRest(pass) &&
        pass.copies !== 'solid' &&
        pass.lagMs === 0 &&
        !pass.sweep &&
        !pass.gradient?.scrollMs,
    )
  );
}

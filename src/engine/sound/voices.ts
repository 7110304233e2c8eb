import {
  findTransitionAtEdge,
  getYieldedFrameCount,
} from '@/engine/edits/transitions';
import type {Asset, Clip, Lane, Project} from '@/engine/film/model';
import {findAsset, findClipIndexAtOrBefore} from '@/engine/film/queries';
import {getEndFrame} from '@/engine/film/time';
import {clamp} from '@/utils/math';
import {SAMPLE_RATE, msToSamples} from './pcmFormat';

/** A ramp of 3 ms at a cut is too short to hear, and long enough to prevent a click. */
const DECLICK_SAMPLE_COUNT = 144;

/** A gain that is 0 at `silentSample` and 1 at `fullSample`. */
interface Ramp {
  silentSample: number;
  fullSample: number;
}

/** The sound of one clip, in film samples. It plays on through its transitions. */
export interface Voice {
  clip: Clip;
  asset: Asset;
  startSample: number;
  endSample: number;
  /** Added to a film sample, gives the sample of the asset's PCM at the clip's speed. */
  sourceOffset: number;
  ramps: Ramp[];
}

/** The asset whose sound the clip plays, unless the clip is silent. */
export function findAudibleAsset(
  project: Project,
  lane: Lane,
  clip: Clip,
): Asset | undefined {
  const isSilent =
    lane.hidden ||
    clip.muted ||
    clip.volume === 0 ||
    (lane.kind !== 'media' && lane.kind !== 'sound');
  const asset = isSilent ? undefined : findAsset(project, clip.assetId);
  return asset?.type === 'video' || asset?.type === 'sound' ? asset : undefined;
}

function framesToSamples(frames: number, fps: number): number {
  return Math.round((frames * SAMPLE_RATE) / fps);
}

function getSourceOffset(clip: Clip, fps: number): number {
  return (
    msToSamples(clip.sourceInMs / clip.speed) -
    framesToSamples(clip.startFrame, fps)
  );
}

/** Whether `right` carries on the very sound of `left`, as after a split. */
function isContinuation(
  left: Clip | undefined,
  right: Clip | undefined,
  fps: number,
): boolean {
  return (
    left !== undefined &&
    right !== undefined &&
    getEndFrame(left) === right.startFrame &&
    (['assetId', 'speed', 'volume', 'muted'] as const).every(
      key => left[key] === right[key],
    ) &&
    left.fadeOutMs + right.fadeInMs === 0 &&
    getSourceOffset(left, fps) === getSourceOffset(right, fps)
  );
}

/** The first and last of the pieces that play on, unbroken, through the clip at `clipIndex`. */
function findOuterPieces(
  {clips}: Lane,
  clipIndex: number,
  fps: number,
): [Clip, Clip] {
  let firstIndex = clipIndex;
  let lastIndex = clipIndex;
  while (isContinuation(clips[firstIndex - 1], clips[firstIndex], fps)) {
    firstIndex--;
  }
  while (isContinuation(clips[lastIndex], clips[lastIndex + 1], fps)) {
    lastIndex++;
  }
  return [clips[firstIndex], clips[lastIndex]];
}

function createRamps(
  startSample: number,
  inCount: number,
  endSample: number,
  outCount: number,
): Ramp[] {
  return [
    {silentSample: startSample, fullSample: startSample + inCount},
    {silentSample: endSample, fullSample: endSample - outCount},
  ].filter(ramp => ramp.silentSample !== ramp.fullSample);
}

function createVoice(
  lane: Lane,
  clipIndex: number,
  asset: Asset,
  fps: number,
): Voice {
  const clip = lane.clips[clipIndex];
  const crossfadeInCount = framesToSamples(
    findTransitionAtEdge(lane, clip.id, 'start')?.frameCount ?? 0,
    fps,
  );
  const crossfadeOutCount = framesToSamples(
    findTransitionAtEdge(lane, clip.id, 'end')?.frameCount ?? 0,
    fps,
  );
  const startSample = framesToSamples(clip.startFrame, fps) - crossfadeInCount;
  const endSample = framesToSamples(getEndFrame(clip), fps) + crossfadeOutCount;
  const declickInCount = isContinuation(lane.clips[clipIndex - 1], clip, fps)
    ? 0
    : DECLICK_SAMPLE_COUNT;
  const declickOutCount = isContinuation(clip, lane.clips[clipIndex + 1], fps)
    ? 0
    : DECLICK_SAMPLE_COUNT;
  // Fades count from the outer cuts, so neither a transition nor a split changes them.
  const [first, last] = findOuterPieces(lane, clipIndex, fps);
  const inCutSample = framesToSamples(
    first.startFrame - getYieldedFrameCount(lane, first.id, 'start'),
    fps,
  );
  const outCutSample = framesToSamples(
    getEndFrame(last) + getYieldedFrameCount(lane, last.id, 'end'),
    fps,
  );
  return {
    clip,
    asset,
    startSample,
    endSample,
    sourceOffset: getSourceOffset(clip, fps),
    ramps: [
      ...createRamps(
        startSample,
        crossfadeInCount || declickInCount,
        endSample,
        crossfadeOutCount || declickOutCount,
      ),
      ...createRamps(
        inCutSample,
        msToSamples(first.fadeInMs),
        outCutSample,
        msToSamples(last.fadeOutMs),
      ),
    ],
  };
}

/** The voices that sound between two film samples. */
export function listVoices(
  project: Project,
  firstSample: number,
  endSample: number,
): Voice[] {
  const {fps} = project;
  const voices: Voice[] = [];
  for (const lane of project.lanes) {
    const firstIndex = Math.max(
      0,
      findClipIndexAtOrBefore(lane, (firstSample * fps) / SAMPLE_RATE),
    );
    // The next clip is already audible during its transition.
    const lastIndex = Math.min(
      lane.clips.length - 1,
      findClipIndexAtOrBefore(lane, (endSample * fps) / SAMPLE_RATE) + 1,
    );
    for (let index = firstIndex; index <= lastIndex; index++) {
      const asset = findAudibleAsset(project, lane, lane.clips[index]);
      if (asset) {
        voices.push(createVoice(lane, index, asset, fps));
      }
    }
  }
  return voices.filter(
    voice => voice.startSample < endSample && voice.endSample > firstSample,
  );
}

/** Shortens the voice to the `sourceSampleCount` samples that its file has, with no click at either new end. */
export function limitToSource(voice: Voice, sourceSampleCount: number): Voice {
  const startSample = Math.max(voice.startSample, -voice.sourceOffset);
  const endSample = Math.min(
    voice.endSample,
    sourceSampleCount - voice.sourceOffset,
  );
  const inCount = startSample > voice.startSample ? DECLICK_SAMPLE_COUNT : 0;
  const outCount = endSample < voice.endSample ? DECLICK_SAMPLE_COUNT : 0;
  return {
    ...voice,
    startSample,
    endSample,
    ramps: [
      ...voice.ramps,
      ...createRamps(startSample, inCount, endSample, outCount),
    ],
  };
}

/** Ramps are quarter sines, so a cross-fade keeps its power. */
export function getVoiceGain({clip, ramps}: Voice, sample: number): number {
  let gain = clip.volume;
  for (const {silentSample, fullSample} of ramps) {
    gain *= Math.sin(
      (Math.PI / 2) *
        clamp((sample - silentSample) / (fullSample - silentSample), 0, 1),
    );
  }
  return gain;
}

/** The first sample, from `sample` on, at which the voice's gain is changing. */
export function findNextRampSample({ramps}: Voice, sample: number): number {
  let nextSample = Infinity;
  for (const {silentSample, fullSample} of ramps) {
    if (sample < Math.max(silentSample, fullSample)) {
      nextSample = Math.min(
        nextSample,
        Math.max(sample, Math.min(silentSample, fullSample)),
      );
    }
  }
  return nextSample;
}

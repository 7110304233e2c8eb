import fc from 'fast-check';
import {CAMERA_MOVES} from '@/data/cameraMoves';
import {applyCameraMove} from '@/engine/edits/camera';
import {ensureCamera, insertShape} from '@/engine/edits/compositingLayers';
import {cutToBeat} from '@/engine/edits/cutToBeat';
import {spreadInDepth} from '@/engine/edits/depth';
import {detachSound} from '@/engine/edits/detachSound';
import {insertSound} from '@/engine/edits/imports';
import {setClipSpeed} from '@/engine/edits/speed';
import {
  applyTransition,
  applyTransitionToAllCuts,
  resizeTransition,
} from '@/engine/edits/applyTransition';
import {duplicateClip} from '@/engine/edits/duplicate';
import {setAspect, setBackground} from '@/engine/edits/filmSettings';
import {insertMedia, insertText} from '@/engine/edits/insert';
import {
  deleteKeyframe,
  moveKeyframes,
  setKeyframe,
  setSegmentEasing,
} from '@/engine/edits/keyframes';
import {moveLane, toggleLaneFlag} from '@/engine/edits/lanes';
import {
  flipClip,
  replaceMedia,
  setCrop,
  setFraming,
} from '@/engine/edits/media';
import {createMaskSettings, fillWithMedia, setMask} from '@/engine/edits/masks';
import {closeGap, moveClip, moveClipToNewLane} from '@/engine/edits/move';
import {changeOverlayPreset, insertOverlay} from '@/engine/edits/overlays';
import {deleteClip, deleteLane} from '@/engine/edits/remove';
import {putInSequence} from '@/engine/edits/sequence';
import {splitClip} from '@/engine/edits/split';
import {removeTransition} from '@/engine/edits/transitions';
import {trimClip} from '@/engine/edits/trim';
import {updateClip} from '@/engine/edits/update';
import {ASPECTS, EASINGS} from '@/engine/film/constants';

const PROPERTIES = ['posX', 'posY', 'scale', 'rotation', 'opacity'];

function createTransitionRequest({newId, pick, fraction}) {
  return {
    id: newId,
    presetId: pick(['dissolve', 'cube-left', 'whip-up']),
    frameCount: 100 * fraction,
  };
}

function pickTransitionId(film, pick) {
  return pick(film.lanes.flatMap(lane => lane.transitions))?.id;
}

function editClip(update) {
  return (film, input) =>
    updateClip(film, input.clipId, clip => update(clip, input));
}

/** Every edit of the property test. A new edit is one entry; `resolveInput` lists its arguments. */
const EDITS = {
  insertMedia: (film, {newId, pick, frame}) =>
    insertMedia(film, newId, pick(film.assets), frame),
  insertText: (film, {newId, frame}) =>
    insertText(
      film,
      newId,
      {text: 'New words', revealUnit: 'letter', staggerMs: 150},
      frame,
    ),
  trim: (film, {clipId, pick, frame}) =>
    trimClip(film, clipId, pick(['start', 'end']), frame),
  move: (film, {clipId, frame}) => moveClip(film, clipId, frame - 30),
  moveToLane: (film, {clipId, frame, laneId}) =>
    moveClip(film, clipId, frame, laneId),
  moveToNewLane: (film, {clipId, frame, laneIndex}) =>
    moveClipToNewLane(film, clipId, frame, laneIndex),
  split: (film, {clipId, innerFrame, newId}) =>
    splitClip(film, clipId, innerFrame, newId),
  duplicate: (film, {clipId, newId}) => duplicateClip(film, clipId, newId),
  delete: (film, {clipId}) => deleteClip(film, clipId),
  closeGap: (film, {clipId}) => closeGap(film, clipId),
  putInSequence: (film, {clipId, otherClipId}) =>
    putInSequence(film, [clipId, otherClipId]),
  replaceMedia: (film, {clipId, pick}) =>
    replaceMedia(film, clipId, pick(film.assets)),
  setFraming: (film, {clipId, pick}) =>
    setFraming(film, clipId, 0, pick(['fit', 'fill'])),
  flip: (film, {clipId, pick}) =>
    flipClip(film, clipId, pick(['flipX', 'flipY'])),
  crop: (film, {clipId, pick, fraction}) =>
    setCrop(film, clipId, {[pick(['left', 'right', 'top'])]: fraction}),
  setKeyframe: editClip((clip, {pick, frame, fraction}) =>
    setKeyframe(clip, pick(PROPERTIES), frame, fraction),
  ),
  deleteKeyframe: editClip((clip, {pick}) =>
    deleteKeyframe(
      clip,
      pick(clip.keyframes)?.property,
      pick(clip.keyframes)?.frame,
    ),
  ),
  moveKeyframes: editClip((clip, {pick, frame}) =>
    moveKeyframes(clip, pick([0, 30]), frame),
  ),
  setEasing: editClip((clip, {pick, frame}) =>
    setSegmentEasing(clip, PROPERTIES, frame, {easing: pick(EASINGS)}),
  ),
  setMask: (film, {clipId, otherClipId, pick}) =>
    setMask(
      film,
      clipId,
      pick(['clip', 'lane']),
      createMaskSettings(otherClipId),
    ),
  insertShape: (film, {newId, frame}) =>
    insertShape(film, newId, 'star', frame),
  insertSound: (film, {newId, pick, frame}) =>
    insertSound(film, newId, pick(film.assets), frame),
  detachSound: (film, {clipId, newId}) => detachSound(film, clipId, newId),
  setSpeed: (film, {clipId, pick}) =>
    setClipSpeed(film, clipId, pick([0.25, 0.7, 1, 3])),
  cutToBeat: (film, {laneId, frame}) =>
    cutToBeat(
      film,
      laneId,
      Array.from({length: 40}, (_, index) => index * (7 + (frame % 20))),
    ),
  fillWithMedia: (film, {clipId, newId, pick}) =>
    fillWithMedia(film, clipId, newId, pick(film.assets)),
  spreadInDepth: (film, {newId}) => spreadInDepth(ensureCamera(film, newId)),
  cameraMove: (film, {pick}) => applyCameraMove(film, pick(CAMERA_MOVES)),
  moveLane: (film, {laneId, laneIndex}) => moveLane(film, laneId, laneIndex),
  lockLane: (film, {laneId}) => toggleLaneFlag(film, laneId, 'locked'),
  hideLane: (film, {laneId}) => toggleLaneFlag(film, laneId, 'hidden'),
  deleteLane: (film, {laneId}) => deleteLane(film, laneId),
  insertOverlay: (film, {newId, pick, laneId}) =>
    insertOverlay(film, newId, pick(['grain', 'rose-leak']), laneId),
  changeOverlay: (film, {clipId}) =>
    changeOverlayPreset(film, clipId, 'neon-leak'),
  applyTransition: (film, input) =>
    applyTransition(
      film,
      input.laneId,
      input.frame,
      createTransitionRequest(input),
    ),
  applyTransitionToAllCuts: (film, input) =>
    applyTransitionToAllCuts(
      film,
      input.laneId,
      createTransitionRequest(input),
    ),
  resizeTransition: (film, {pick, fraction}) =>
    resizeTransition(film, pickTransitionId(film, pick), 100 * fraction),
  removeTransition: (film, {pick}) =>
    removeTransition(film, pickTransitionId(film, pick)),
  setAspect: (film, {pick}) => setAspect(film, pick(ASPECTS)),
  setBackground: (film, {pick}) =>
    setBackground(film, pick(['#FFFFFF', '#203040'])),
};

export const seedsArbitrary = fc.noBias(
  fc.record({
    clipSeed: fc.nat(999),
    pickSeed: fc.nat(999),
    frame: fc.nat(240),
    percent: fc.nat(100),
  }),
);

export const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  seeds: seedsArbitrary,
});

/** Turns random seeds into arguments that refer to records of `film`. */
export function resolveInput(
  film,
  {clipSeed, pickSeed, frame, percent},
  newId,
) {
  const pick = items => items[pickSeed % items.length];
  const clips = film.lanes.flatMap(lane => lane.clips);
  const clip = clips[clipSeed % clips.length];
  const fraction = percent / 100;
  return {
    pick,
    newId,
    frame,
    fraction,
    clipId: clip?.id,
    otherClipId: pick(clips)?.id,
    innerFrame:
      clip &&
      clip.startFrame + 1 + Math.round((clip.frameCount - 2) * fraction),
    laneId: pick(film.lanes)?.id,
    laneIndex: Math.round(film.lanes.length * fraction),
  };
}

export function createEdit({name, seeds}, newId) {
  return film => EDITS[name](film, resolveInput(film, seeds, newId));
}

import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {findGroupKey, getGroupKey} from './clipGroups';
import type {Clip, Lane, Mask, Project} from './model';
import {findById} from './queries';

const CIRCULAR_MASKS = "Masks can't form a circle.";

/** Each link of a chain holds a surface while the chain is drawn. */
const MAX_CHAIN_LENGTH = 8;

export interface MaskGraph {
  /** The group key of the source of each mask in use. */
  sourceKeysByMaskId: Map<string, string>;
  sourceKeys: Set<string>;
  /** From the group key of a masked clip to those of its sources. */
  edges: Map<string, Set<string>>;
}

const EMPTY_GRAPH: MaskGraph = {
  sourceKeysByMaskId: new Map(),
  sourceKeys: new Set(),
  edges: new Map(),
};

const listMaskedClips = memoizeByIdentity((lane: Lane) =>
  lane.laneMaskId === null
    ? lane.clips.filter(clip => clip.clipMaskId !== null)
    : lane.clips,
);

/** A clip mask overrides a lane mask. */
export function findEffectiveMask(
  project: Project,
  lane: Lane,
  clip: Clip,
): Mask | undefined {
  return (
    findById(project.masks, clip.clipMaskId) ??
    findById(project.masks, lane.laneMaskId)
  );
}

/** A mask that nothing uses, or whose source is gone, is not in the graph and has no effect. */
export const getMaskGraph = memoizeByIdentity((project: Project): MaskGraph => {
  if (project.masks.length === 0) {
    return EMPTY_GRAPH;
  }
  const sourceKeysByMaskId = new Map<string, string>();
  const edges = new Map<string, Set<string>>();

  function registerSource(mask: Mask | undefined): string | undefined {
    const sourceKey =
      mask &&
      (sourceKeysByMaskId.get(mask.id) ??
        findGroupKey(project, mask.sourceClipId));
    if (mask && sourceKey !== undefined) {
      sourceKeysByMaskId.set(mask.id, sourceKey);
    }
    return sourceKey;
  }

  for (const lane of project.lanes) {
    // Its source stays hidden even where every clip overrides the lane's mask.
    registerSource(findById(project.masks, lane.laneMaskId));
    for (const clip of listMaskedClips(lane)) {
      const sourceKey = registerSource(findEffectiveMask(project, lane, clip));
      if (sourceKey !== undefined) {
        edges.set(
          getGroupKey(clip),
          (edges.get(getGroupKey(clip)) ?? new Set<string>()).add(sourceKey),
        );
      }
    }
  }
  return {
    sourceKeysByMaskId,
    sourceKeys: new Set(sourceKeysByMaskId.values()),
    edges,
  };
});

/** Returns the reason that the film's masks cannot be drawn, worded for the user, or null. */
export function findMaskViolation(project: Project): string | null {
  const {edges} = getMaskGraph(project);
  // After n rounds, only the clips at the head of a chain longer than n remain.
  let remainingKeys = new Set(edges.keys());
  for (
    let round = 0;
    round < MAX_CHAIN_LENGTH && remainingKeys.size > 0;
    round++
  ) {
    const previousKeys = remainingKeys;
    remainingKeys = new Set(
      [...edges]
        .filter(([, sourceKeys]) =>
          [...sourceKeys].some(key => previousKeys.has(key)),
        )
        .map(([key]) => key),
    );
    if (remainingKeys.size === previousKeys.size) {
      return CIRCULAR_MASKS;
    }
  }
  return remainingKeys.size > 0
    ? `At most ${MAX_CHAIN_LENGTH} masks can be chained.`
    : null;
}

import {getGroupKey} from '@/engine/film/clipGroups';
import {findEffectiveMask, getMaskGraph} from '@/engine/film/maskGraph';
import type {Project} from '@/engine/film/model';
import {listLayers, mapItemLayers} from './plannedItems';
import type {PlannedItem, PlannedLayer} from './types';

/** A source is never drawn directly, so it also masks from a hidden lane. */
export function isMaskSource(project: Project, item: PlannedItem): boolean {
  return (
    item.type === 'layer' &&
    getMaskGraph(project).sourceKeys.has(getGroupKey(item.clip))
  );
}

/** Attaches each layer's mask with its active source, and makes the sources themselves transparent. */
export function applyMasks(
  project: Project,
  items: PlannedItem[],
): PlannedItem[] {
  const {sourceKeys, sourceKeysByMaskId} = getMaskGraph(project);
  if (sourceKeys.size === 0) {
    return items;
  }
  const layersByGroupKey = new Map(
    listLayers(items).map(layer => [getGroupKey(layer.clip), layer]),
  );

  function attachMask(layer: PlannedLayer): PlannedLayer {
    const settings = findEffectiveMask(project, layer.lane, layer.clip);
    const sourceKey = settings && sourceKeysByMaskId.get(settings.id);
    if (!settings || sourceKey === undefined) {
      return layer;
    }
    const source = layersByGroupKey.get(sourceKey);
    return {
      ...layer,
      mask: {settings, source: source ? attachMask(source) : null},
    };
  }

  return items.map(item =>
    mapItemLayers(item, layer =>
      isMaskSource(project, layer) ? {...layer, opacity: 0} : attachMask(layer),
    ),
  );
}

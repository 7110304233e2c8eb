import type {PlannedItem, PlannedLayer} from './types';

/** The layers of `items`, with both inputs of each transition. */
export function listLayers(items: readonly PlannedItem[]): PlannedLayer[] {
  return items.flatMap(item =>
    item.type === 'layer' ? item : [item.from, item.to],
  );
}

/** The layers of `items` and the sources of their masks, each clip once. */
export function listDrawnLayers(items: readonly PlannedItem[]): PlannedLayer[] {
  const layers = listLayers(items);
  // The list grows while it is walked, which follows chained masks.
  for (let index = 0; index < layers.length; index++) {
    const source = layers[index].mask?.source;
    if (source && !layers.some(layer => layer.clip === source.clip)) {
      layers.push(source);
    }
  }
  return layers;
}

export function mapItemLayers(
  item: PlannedItem,
  mapLayer: (layer: PlannedLayer) => PlannedLayer,
): PlannedItem {
  return item.type === 'layer'
    ? mapLayer(item)
    : {...item, from: mapLayer(item.from), to: mapLayer(item.to)};
}

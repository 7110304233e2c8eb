import {lerp} from '@/utils/math';
import {throwIfCancelled} from './ports/PortError';
import type {TaskOptions} from './ports/storage';

/** The options of a stage that makes up the progress of its task from `start` to `end`. */
export function createStageOptions(
  {signal, onProgress}: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(lerp(start, end, fraction)),
  };
}

/** Maps `items` one at a time, with progress, and stops between two of them when cancelled. */
export async function mapInSequence<Item, Result>(
  items: readonly Item[],
  options: TaskOptions,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    throwIfCancelled(options.signal);
    results.push(await mapItem(item));
    options.onProgress?.(results.length / items.length);
  }
  return results;
}

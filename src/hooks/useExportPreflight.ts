import {useCallback} from 'react';
import type {Project} from '@/engine/film/model';
import {getFilmDurationMs} from '@/engine/film/time';
import type {ExportOptions} from '@/services/export/Exporter';
import {
  RESOLUTIONS,
  estimateRequiredBytes,
  findSupportedFormat,
} from '@/services/export/exportFormat';
import type {VideoFormat} from '@/services/ports/media';
import {requireFreeSpace} from '@/services/requireFreeSpace';
import {toUserError} from '@/services/toUserError';
import type {UserError} from '@/utils/UserError';
import {useServices} from './useAppContext';
import {useAsyncValue} from './useAsyncValue';

export interface ExportPreflight {
  /** What the export will use, after any fallback. */
  format: VideoFormat | undefined;
  /** The largest short side that the device encodes at the chosen rate. */
  maxShortSide: number;
  storageError: UserError | undefined;
}

/** What the device makes of `options`. While they change, the previous answer stays, so the sheet does not flicker. */
export function useExportPreflight(
  project: Project,
  options: ExportOptions,
): ExportPreflight | undefined {
  const {encoder, files} = useServices().ports;
  const loadPreflight = useCallback(async (): Promise<ExportPreflight> => {
    const format = await findSupportedFormat(encoder, project.aspect, options);
    const largest = await findSupportedFormat(encoder, project.aspect, {
      ...options,
      resolution: RESOLUTIONS[RESOLUTIONS.length - 1],
    });
    const requiredBytes = format
      ? estimateRequiredBytes(
          format,
          getFilmDurationMs(project),
          options.destination,
        )
      : 0;
    return {
      format,
      maxShortSide: largest ? Math.min(largest.width, largest.height) : 0,
      storageError: await requireFreeSpace(files, requiredBytes).then(
        () => undefined,
        toUserError,
      ),
    };
  }, [encoder, files, project, options]);
  return useAsyncValue(loadPreflight).latestValue;
}

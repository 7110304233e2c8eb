import {OVERLAY_PRESETS, type OverlayPreset} from '@/data/overlays';
import type {Payload} from '@/engine/film/model';
import type {OverlayProps} from '@/engine/film/payloads/overlay';
import {findById} from '@/engine/film/queries';
import {clamp} from '@/utils/math';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

export const OVERLAY_RANGES = {
  intensity: {min: 0, max: 100, defaultValue: 80},
  tempo: {min: 0.25, max: 4, defaultValue: 1},
  size: {min: 25, max: 400, defaultValue: 100},
} as const;

export type OverlaySetting = keyof typeof OVERLAY_RANGES;

export function findOverlayPreset(
  overlayId: unknown,
): OverlayPreset | undefined {
  return findById(OVERLAY_PRESETS, String(overlayId));
}

/** Fills in the preset's defaults, and limits each setting to its range. */
export const resolveOverlayProps = memoizeByIdentity(
  (payload: Payload): OverlayProps => {
    const stored: Partial<OverlayProps> = payload;
    function resolveSetting(setting: OverlaySetting): number {
      const {min, max, defaultValue} = OVERLAY_RANGES[setting];
      return clamp(stored[setting] ?? defaultValue, min, max);
    }
    return {
      overlayId: stored.overlayId ?? '',
      color:
        stored.color ?? findOverlayPreset(stored.overlayId)?.color ?? '#FFFFFF',
      intensity: resolveSetting('intensity'),
      tempo: resolveSetting('tempo'),
      size: resolveSetting('size'),
    };
  },
);

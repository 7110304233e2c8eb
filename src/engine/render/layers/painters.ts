import type {LayerPainter} from '@/engine/render/types';
import {mediaPainter} from './mediaPainter';
import {overlayPainter} from './overlayPainter';
import {shapePainter} from './shapePainter';
import {textPainter} from './textPainter';

const PAINTERS = new Map<string, LayerPainter>([
  ['media', mediaPainter],
  ['text', textPainter],
  ['shape', shapePainter],
  ['overlay', overlayPainter],
]);

/** Returns undefined for a lane kind that has no picture of its own. */
export function findPainter(laneKind: string): LayerPainter | undefined {
  return PAINTERS.get(laneKind);
}

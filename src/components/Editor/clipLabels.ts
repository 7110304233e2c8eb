import type {IconName} from '@/components/ui/Icon';
import type {Asset, Clip} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {findOverlayPreset} from '@/engine/overlays/overlayProps';
import {resolveShapeProps} from '@/engine/shapes/shapeProps';
import {resolveTextProps} from '@/engine/text/textProps';
import {SHAPE_CHOICES} from './shapeChoices';

const LANE_KIND_LABELS = new Map<string, {label: string; icon: IconName}>([
  ['media', {label: 'Media', icon: 'film'}],
  ['text', {label: 'Text', icon: 'type'}],
  ['shape', {label: 'Shape', icon: 'square'}],
  ['overlay', {label: 'Overlay', icon: 'sparkle'}],
  ['adjustment', {label: 'Adjustment', icon: 'sliders'}],
  ['camera', {label: '3D camera', icon: 'orbit'}],
  ['sound', {label: 'Sound', icon: 'music'}],
]);

export function getLaneIcon(laneKind: string): IconName {
  return LANE_KIND_LABELS.get(laneKind)?.icon ?? 'monitor';
}

export function getLaneLabel(laneKind: string): string {
  return LANE_KIND_LABELS.get(laneKind)?.label ?? 'Desktop layer';
}

function findClipName(
  clip: Clip,
  assets: readonly Asset[],
): string | undefined {
  switch (clip.kind) {
    case 'text':
      return resolveTextProps(clip.payload).text;
    case 'shape':
      return SHAPE_CHOICES.find(
        choice => choice.value === resolveShapeProps(clip.payload).shape,
      )?.label;
    case 'overlay':
      return findOverlayPreset(clip.payload.overlayId)?.name;
    default:
      return findById(assets, clip.assetId)?.name;
  }
}

/** A clip's name on one line: its words, its file, or its kind. */
export function describeClip(clip: Clip, assets: readonly Asset[]): string {
  const name = findClipName(clip, assets);
  return name?.replace(/\s+/g, ' ').trim() || getLaneLabel(clip.kind);
}

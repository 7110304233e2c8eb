import type {ReactElement} from 'react';
import {SelectLayerPrompt} from '@/components/Editor/panels/SelectLayerPrompt';
import {useSelectedClip} from '@/hooks/editor/useSelection';
import {MaskEditor} from './MaskEditor';

const MASKABLE_KINDS = ['media', 'text', 'shape', 'overlay', 'adjustment'];

export function MaskPanel(): ReactElement {
  const clip = useSelectedClip();
  return clip && MASKABLE_KINDS.includes(clip.kind) ? (
    <MaskEditor key={clip.id} clip={clip} />
  ) : (
    <SelectLayerPrompt
      icon="mask"
      message="Select the layer that you want to mask."
      laneKinds={MASKABLE_KINDS}
    />
  );
}

import type {ComponentType} from 'react';
import type {IconName} from '@/components/ui/Icon';
import type {PanelId, TabId} from '@/store/editorStore';
import {AddPanel} from './panels/Add/AddPanel';
import {AdjustPanel} from './panels/Adjust/AdjustPanel';
import {AnimatePanel} from './panels/Animate/AnimatePanel';
import {CameraPanel} from './panels/Camera/CameraPanel';
import {MaskPanel} from './panels/Mask/MaskPanel';
import {OverlaysPanel} from './panels/Overlays/OverlaysPanel';
import {TextPanel} from './panels/Text/TextPanel';
import {TransitionsPanel} from './panels/Transitions/TransitionsPanel';

export const TABS: readonly {id: TabId; label: string; icon: IconName}[] = [
  {id: 'add', label: 'Add', icon: 'plus'},
  {id: 'text', label: 'Text', icon: 'type'},
  {id: 'transitions', label: 'Transitions', icon: 'transition'},
  {id: 'overlays', label: 'Overlays', icon: 'sparkle'},
  {id: 'adjust', label: 'Adjust', icon: 'sliders'},
  {id: 'mask', label: 'Mask', icon: 'mask'},
  {id: 'camera', label: 'Camera', icon: 'orbit'},
  {id: 'animate', label: 'Animate', icon: 'diamond'},
];

export const PANELS: Partial<Record<PanelId, ComponentType>> = {
  add: AddPanel,
  text: TextPanel,
  transitions: TransitionsPanel,
  overlays: OverlaysPanel,
  adjust: AdjustPanel,
  mask: MaskPanel,
  camera: CameraPanel,
  animate: AnimatePanel,
};

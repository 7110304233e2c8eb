import type {ComponentType} from 'react';
import type {IconName} from '@/components/ui/Icon';
import type {PanelId, TabId} from '@/store/editorStore';
import {AddPanel} from './panels/Add/AddPanel';
import {AnimatePanel} from './panels/Animate/AnimatePanel';
import {TextPanel} from './panels/Text/TextPanel';

export const TABS: readonly {id: TabId; label: string; icon: IconName}[] = [
  {id: 'add', label: 'Add', icon: 'plus'},
  {id: 'text', label: 'Text', icon: 'type'},
  {id: 'animate', label: 'Animate', icon: 'diamond'},
];

export const PANELS: Partial<Record<PanelId, ComponentType>> = {
  add: AddPanel,
  text: TextPanel,
  animate: AnimatePanel,
};

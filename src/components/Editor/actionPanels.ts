import type {ComponentType} from 'react';
import type {PanelId} from '@/store/editorStore';
import {AutoCutPanel} from './panels/AutoCut/AutoCutPanel';
import {CropPanel} from './panels/Crop/CropPanel';
import {BackgroundPanel} from './panels/Film/BackgroundPanel';
import {RatioPanel} from './panels/Film/RatioPanel';
import {ReplacePanel} from './panels/Replace/ReplacePanel';
import {ShapePanel} from './panels/Shape/ShapePanel';
import {SpeedPanel} from './panels/Sound/SpeedPanel';
import {VolumePanel} from './panels/Sound/VolumePanel';

interface ActionPanel {
  title: string;
  Panel: ComponentType;
  /** For a panel that needs less than the usual height, which the canvas then gets. */
  sizesToContent?: boolean;
}

/** The panels that the action bar opens. No tab closes them, so the slot adds a title and Done. */
export const ACTION_PANELS: Partial<Record<PanelId, ActionPanel>> = {
  ratio: {title: 'Ratio', Panel: RatioPanel, sizesToContent: true},
  background: {
    title: 'Background',
    Panel: BackgroundPanel,
    sizesToContent: true,
  },
  autoCut: {title: 'Auto cut', Panel: AutoCutPanel, sizesToContent: true},
  crop: {title: 'Crop', Panel: CropPanel},
  replace: {title: 'Replace media', Panel: ReplacePanel, sizesToContent: true},
  shape: {title: 'Shape', Panel: ShapePanel},
  volume: {title: 'Sound', Panel: VolumePanel, sizesToContent: true},
  speed: {title: 'Speed', Panel: SpeedPanel, sizesToContent: true},
};

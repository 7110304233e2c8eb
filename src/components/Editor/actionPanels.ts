import type {ComponentType} from 'react';
import type {PanelId} from '@/store/editorStore';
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
  heightPt?: number;
}

/** The panels that the action bar opens. No tab closes them, so the slot adds a title and Done. */
export const ACTION_PANELS: Partial<Record<PanelId, ActionPanel>> = {
  ratio: {title: 'Ratio', Panel: RatioPanel, heightPt: 152},
  background: {title: 'Background', Panel: BackgroundPanel, heightPt: 204},
  crop: {title: 'Crop', Panel: CropPanel},
  replace: {title: 'Replace media', Panel: ReplacePanel, heightPt: 204},
  shape: {title: 'Shape', Panel: ShapePanel},
  volume: {title: 'Sound', Panel: VolumePanel, heightPt: 204},
  speed: {title: 'Speed', Panel: SpeedPanel, heightPt: 184},
};

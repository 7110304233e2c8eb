import type {EditorAction} from './actionTypes';

interface ViewOptions {
  isSnapping: boolean;
  setSnapping(isSnapping: boolean): void;
  isLooping: boolean;
}

/** For when nothing is selected. */
export const FILM_ACTIONS: readonly EditorAction<ViewOptions>[] = [
  {
    label: 'Ratio',
    icon: 'smartphone',
    run: ({editor}) => editor.setActivePanel('ratio'),
  },
  {
    label: 'Background',
    icon: 'droplet',
    run: ({editor}) => editor.setActivePanel('background'),
  },
  {
    label: 'Safe zones',
    icon: 'safeZones',
    isOn: ({editor}) => editor.showsSafeZones,
    run: ({editor}) => editor.setShowsSafeZones(!editor.showsSafeZones),
  },
  {
    label: 'Snapping',
    icon: 'magnet',
    isOn: ({isSnapping}) => isSnapping,
    run: ({isSnapping, setSnapping}) => setSnapping(!isSnapping),
  },
  {
    label: 'Loop',
    icon: 'repeat',
    isOn: ({isLooping}) => isLooping,
    run: ({isLooping, player}) => player.setLooping(!isLooping),
  },
];

import type {Ports} from '@/services/ports/Ports';
import {simulation} from '../simulation';
import {archive} from './archive';
import {audio} from './audio';
import {createDecoder} from './decoder';
import {encoder} from './encoder';
import {files} from './files';
import {createFonts} from './fonts';
import {createGpu} from './gpu';
import {pickers} from './pickers';
import {sharing} from './sharing';

export async function createBrowserPorts(): Promise<Ports> {
  const gpu = await createGpu();
  return {
    files,
    archive,
    encoder,
    audio,
    gpu,
    pickers,
    sharing,
    decoder: createDecoder(gpu.skia),
    fonts: createFonts(gpu.skia),
    keyValue: {
      getString: key => localStorage.getItem(key) ?? undefined,
      setString: (key, value) => localStorage.setItem(key, value),
      removeKey: key => localStorage.removeItem(key),
    },
    appState: {
      isActive: () => !simulation.getState().isInBackground,
      subscribe: listener =>
        simulation.subscribe((state, previousState) => {
          if (state.isInBackground !== previousState.isInBackground) {
            listener(!state.isInBackground);
          }
        }),
    },
    device: {
      playHapticTick: () => navigator.vibrate(8),
      // A desktop browser keeps exporting while its display sleeps.
      setKeepAwake: () => undefined,
      // Stands for the user granting access in the system's settings.
      openAppSettings: async () => simulation.setState({deniesPhotos: false}),
    },
  };
}

import {createStore} from 'zustand/vanilla';

export interface Simulation {
  deniesPhotos: boolean;
  isStorageFull: boolean;
  isInBackground: boolean;
}

/** Device conditions that the browser ports imitate. */
export const simulation = createStore<Simulation>(() => ({
  deniesPhotos: false,
  isStorageFull: false,
  isInBackground: false,
}));

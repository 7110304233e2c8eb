import {createContext, useContext} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {Services} from '@/services/createServices';
import type {HintState} from '@/store/hintStore';
import type {ProjectsState} from '@/store/projectsStore';
import type {Settings} from '@/store/settingsStore';

export interface AppContextValue {
  services: Services;
  settingsStore: StoreApi<Settings>;
  projectsStore: StoreApi<ProjectsState>;
  hintStore: StoreApi<HintState>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('useAppContext was called outside AppContext');
  }
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useAppContext().settingsStore, selector);
}

export function useProjects<Value>(
  selector: (state: ProjectsState) => Value,
): Value {
  return useStore(useAppContext().projectsStore, selector);
}

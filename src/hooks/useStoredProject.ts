import {useCallback} from 'react';
import type {Project} from '@/engine/film/model';
import {useServices} from './useAppContext';
import {useAsyncValue, type AsyncValue} from './useAsyncValue';

export function useStoredProject(projectId: string): AsyncValue<Project> {
  const {projectStore} = useServices();
  return useAsyncValue(
    useCallback(
      () => projectStore.getProject(projectId),
      [projectStore, projectId],
    ),
  );
}

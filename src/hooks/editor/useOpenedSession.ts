import {useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {Project} from '@/engine/film/model';
import {useServices} from '@/hooks/useAppContext';
import {openEditorSession} from '@/store/editorSession';
import type {EditorContextValue} from './useEditorSession';

/** Keeps an editor session open on `project` for as long as the caller is mounted. */
export function useOpenedSession(
  project: Project | undefined,
): EditorContextValue | null {
  const services = useServices();
  const playheadFrame = useSharedValue(0);
  const [contextValue, setContextValue] = useState<EditorContextValue | null>(
    null,
  );

  useEffect(() => {
    if (!project) {
      return;
    }
    const session = openEditorSession(services, project);
    session.player.subscribe(() =>
      playheadFrame.set(session.player.getFrame()),
    );
    setContextValue({...session, playheadFrame});
    return () => {
      session.close();
    };
  }, [services, project, playheadFrame]);

  return contextValue;
}

import type {ReactElement} from 'react';
import {EditorLayout} from '@/components/Editor/EditorLayout';
import {UnsavedChangesGuard} from '@/components/Editor/UnsavedChangesGuard';
import {Button} from '@/components/ui/Button';
import {StatusView} from '@/components/ui/StatusView';
import {UNOPENABLE_FILM} from '@/engine/film/readDocument';
import {EditorContext} from '@/hooks/editor/useEditorSession';
import {useOpenedSession} from '@/hooks/editor/useOpenedSession';
import {useStoredProject} from '@/hooks/useStoredProject';
import type {ScreenProps} from '@/navigation/routes';
import {toUserError} from '@/services/toUserError';

export function EditorScreen({
  navigation,
  route,
}: ScreenProps<'Editor'>): ReactElement | null {
  const {projectId} = route.params;
  const {value: project, error} = useStoredProject(projectId);
  const session = useOpenedSession(project);

  async function handleExport(): Promise<void> {
    if (await session?.autosaver.flushChanges()) {
      navigation.navigate('Export', {projectId});
    }
  }

  if (error) {
    const {message, detail} = toUserError(error, UNOPENABLE_FILM);
    return (
      <StatusView icon="alert-triangle" title={message} detail={detail}>
        <Button label="Back to films" onPress={navigation.goBack} />
      </StatusView>
    );
  }
  return (
    session && (
      <EditorContext value={session}>
        <EditorLayout onBack={() => navigation.pop()} onExport={handleExport} />
        <UnsavedChangesGuard />
      </EditorContext>
    )
  );
}

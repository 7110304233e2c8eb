import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from '@/components/ui/ConfirmDialog';
import {useEditorSession} from '@/hooks/editor/useEditorSession';

/** Saves before the editor closes. When that fails, it asks before the changes are lost. */
export function UnsavedChangesGuard(): ReactElement | null {
  const navigation = useNavigation();
  const {autosaver, editorStore} = useEditorSession();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(true, async ({data: {action}}) => {
    // GO_BACK comes from the system's back button. The header's button sends POP, which always leaves.
    if (action.type === 'GO_BACK' && editorStore.getState().closeTopView()) {
      return;
    }
    if (await autosaver.flushChanges()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        title="Your latest changes aren't saved"
        message="Free up some storage and try again. If you leave now, the film stays as it was at its last save."
        cancelLabel="Keep editing"
        confirmLabel="Leave"
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => navigation.dispatch(blockedAction)}
      />
    )
  );
}

import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {
  useEditor,
  useEditorSession,
  usePlayer,
} from '@/hooks/editor/useEditorSession';
import {SeekBar} from './SeekBar';
import {TransportRow} from './Transport';

/** The transport of the full-screen preview. It sits below the film and does not cover it. */
export function FullScreenControls(): ReactElement {
  const {player} = useEditorSession();
  const setFullScreen = useEditor(state => state.setFullScreen);
  const isLooping = usePlayer(() => player.isLooping());

  return (
    <>
      <SeekBar />
      <TransportRow>
        <IconButton
          role="switch"
          aria-checked={isLooping}
          icon="repeat"
          label="Loop"
          color={isLooping ? 'text' : 'muted'}
          isRaised={isLooping}
          onPress={() => player.setLooping(!isLooping)}
        />
        <IconButton
          icon="minimize"
          label="Exit full screen"
          onPress={() => setFullScreen(false)}
        />
      </TransportRow>
    </>
  );
}

import {useEffect, useState} from 'react';
import {useEditorSession} from './useEditorSession';

const DEBOUNCE_MS = 120;

/** The playhead as React state. It updates once the playhead rests, so playing and scrubbing render nothing. */
export function useSettledFrame(): number {
  const {player} = useEditorSession();
  const [frame, setFrame] = useState(() => player.getFrame());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = player.subscribe(() => {
      clearTimeout(timer);
      if (!player.isPlaying()) {
        timer = setTimeout(() => setFrame(player.getFrame()), DEBOUNCE_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [player]);

  return frame;
}

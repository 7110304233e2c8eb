import {useEffect, useEffectEvent} from 'react';
import type {PickedFile} from '@/services/ports/system';
import {useServices} from './useAppContext';

/** Sweeps leftovers, and only then accepts files from the system, whose copies the sweep would remove. */
export function useStartup(onFileOpened: (file: PickedFile) => void): void {
  const {garbageCollector, ports} = useServices();
  const handleFileOpened = useEffectEvent(onFileOpened);
  useEffect(() => {
    const subscription = garbageCollector
      .sweepAtStartup()
      .then(() =>
        ports.sharing.subscribeToOpenedFiles(file => handleFileOpened(file)),
      );
    return () => {
      subscription.then(unsubscribe => unsubscribe());
    };
  }, [garbageCollector, ports]);
}

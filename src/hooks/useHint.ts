import {useEffect} from 'react';
import type {HintId} from '@/store/hintStore';
import {useAppContext} from './useAppContext';

/** Offers a one-time hint for as long as it is relevant and the caller is mounted. */
export function useHint(hintId: HintId, isRelevant: boolean): void {
  const {offerHint, withdrawHint} = useAppContext().hintStore.getState();

  useEffect(() => {
    if (isRelevant) {
      offerHint(hintId);
      return () => withdrawHint(hintId);
    }
  }, [hintId, isRelevant, offerHint, withdrawHint]);
}

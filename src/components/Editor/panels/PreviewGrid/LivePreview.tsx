import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEditor} from '@/hooks/editor/useEditorSession';
import {useServices} from '@/hooks/useAppContext';
import type {Unsubscribe} from '@/services/ports/system';
import {SwapChain} from '@/services/render/SwapChain';
import type {TilePreview, TileScheduler} from '@/services/render/TileScheduler';

export type CreatePreview<Entry> = (
  entry: Entry,
) => TilePreview | Promise<TilePreview>;

interface LivePreviewProps<Entry> {
  entry: Entry;
  createPreview: CreatePreview<Entry>;
  scheduler: TileScheduler;
  /** In pixels. */
  shortSide: number;
  isVisible: boolean;
}

/** Fills its parent with the looping film of `entry`. */
export function LivePreview<Entry>({
  entry,
  createPreview,
  scheduler,
  shortSide,
  isVisible,
}: LivePreviewProps<Entry>): ReactElement {
  const {gpu} = useServices().ports;
  const showError = useEditor(state => state.showError);
  const [swapChain, setSwapChain] = useState<SwapChain | null>(null);
  // A recycled cell still holds the picture of its previous entry.
  const [drawnEntry, setDrawnEntry] = useState<Entry | null>(null);

  useEffect(() => {
    const created = new SwapChain(gpu);
    setSwapChain(created);
    return () => {
      created.dispose();
    };
  }, [gpu]);

  useEffect(() => {
    if (!swapChain || !isVisible) {
      return undefined;
    }
    let isCancelled = false;
    let removeTile: Unsubscribe | undefined;
    Promise.resolve(createPreview(entry)).then(preview => {
      if (!isCancelled) {
        removeTile = scheduler.addTile({
          ...preview,
          swapChain,
          shortSide,
          onFirstFrame: () => setDrawnEntry(entry),
        });
      }
    }, showError);
    return () => {
      isCancelled = true;
      removeTile?.();
    };
  }, [
    entry,
    createPreview,
    scheduler,
    swapChain,
    shortSide,
    isVisible,
    showError,
  ]);

  return (
    <View
      style={[StyleSheet.absoluteFill, drawnEntry !== entry && styles.stale]}>
      {swapChain && <swapChain.viewport.View />}
    </View>
  );
}

const styles = StyleSheet.create({
  stale: {opacity: 0},
});

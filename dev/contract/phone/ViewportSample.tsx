import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {GpuPort} from '@/services/ports/graphics';
import {SwapChain} from '@/services/render/SwapChain';
import {QUADRANTS, drawGrid} from '../frames';

const SIZE = {width: 64, height: 64};

/** Presents the quadrants through the preview's path, which only a person can check. */
export function ViewportSample({gpu}: {gpu: GpuPort}): ReactElement {
  const [swapChain] = useState(() => new SwapChain(gpu));
  useEffect(() => {
    swapChain.drawAndPresent(SIZE, async surface => {
      const canvas = surface.getCanvas();
      canvas.scale(SIZE.width, SIZE.height);
      drawGrid(gpu, canvas, QUADRANTS, 2);
    });
    return () => {
      swapChain.dispose();
    };
  }, [gpu, swapChain]);
  return (
    <View style={SIZE}>
      <swapChain.viewport.View />
    </View>
  );
}

import {
  Canvas,
  Image,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {makeMutable, type SharedValue} from 'react-native-reanimated';
import {runOnUIAsync} from 'react-native-worklets';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {GpuPort, Viewport} from '@/services/ports/graphics';
import {withPortErrors} from './errors';
import {
  createSurface,
  shareSurfaceTexture,
  wrapSharedTexture,
  type SharedTexture,
} from './textures';

/** Written only on the UI thread, whose GPU context owns the images. */
interface ViewportImages {
  current: SharedValue<SkImage | null>;
  /** Disposed one frame late, because a React commit on the JS thread may just have read it. */
  previous: SharedValue<SkImage | null>;
}

function showImage(
  {current, previous}: ViewportImages,
  image: SkImage | null,
): void {
  'worklet';
  previous.get()?.dispose();
  previous.set(current.get());
  current.set(image);
}

function showTexture(images: ViewportImages, texture: SharedTexture): void {
  'worklet';
  showImage(images, wrapSharedTexture(texture));
}

function readBackSurface(surface: SkSurface): SkImage | null {
  const snapshot = surface.makeImageSnapshot();
  try {
    return snapshot.makeNonTextureImage();
  } finally {
    snapshot.dispose();
  }
}

function ViewportView({
  image,
}: {
  image: ViewportImages['current'];
}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      onLayout={handleLayout}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Image image={image} fit="fill" x={0} y={0} {...size} />
      </Canvas>
    </View>
  );
}

function createViewport(): Viewport {
  const images: ViewportImages = {
    current: makeMutable<SkImage | null>(null),
    previous: makeMutable<SkImage | null>(null),
  };
  return {
    View: () => <ViewportView image={images.current} />,
    ...withPortErrors<Omit<Viewport, 'View'>>({
      async presentSurface(surface) {
        try {
          await runOnUIAsync(showTexture, images, shareSurfaceTexture(surface));
        } catch {
          // Where the driver cannot share a texture between threads, the pixels go through the CPU.
          await runOnUIAsync(showImage, images, readBackSurface(surface));
        }
      },
      async dispose() {
        // Once for each of the two images.
        await runOnUIAsync(showImage, images, null);
        await runOnUIAsync(showImage, images, null);
      },
    }),
  };
}

export const gpu: GpuPort = {skia: Skia, createSurface, createViewport};

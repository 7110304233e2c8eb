import {Skia, type SkImage, type SkSurface} from '@shopify/react-native-skia';
import type {GpuFrame} from 'kinoply-media';
import {Platform} from 'react-native';
import type {Size} from '@/engine/geometry/rect';
import {PortError} from '@/services/ports/PortError';

// Every use of Skia's unstable native texture API is in this file.

const GL_TEXTURE_2D = 0x0de1;
const GL_RGBA8 = 0x8058;

/** Plain data that names a texture to any thread. */
export interface SharedTexture extends Size {
  info: {mtlTexture: bigint; glID: number};
}

let flushSurface: SkSurface | undefined;

export function createSurface({width, height}: Size): SkSurface {
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) {
    throw new PortError(
      'failed',
      `MakeOffscreen failed for ${width}×${height}`,
    );
  }
  return surface;
}

/**
 * Blocks until the GPU has finished all that this thread has drawn, on any surface.
 * On Android, Skia's GL context is current on this thread afterwards.
 */
export function waitForGpu(): void {
  flushSurface ??= createSurface({width: 1, height: 1});
  flushSurface.flush(true);
}

/** Waits for the GPU, so that another context can read the texture. */
export function shareSurfaceTexture(surface: SkSurface): SharedTexture {
  surface.flush(true);
  return {
    info: surface.getNativeTextureUnstable() as SharedTexture['info'],
    width: surface.width(),
    height: surface.height(),
  };
}

export function getTextureHandle({info}: SharedTexture): bigint {
  return Platform.OS === 'ios' ? info.mtlTexture : BigInt(info.glID);
}

/** Borrows an opaque texture into the calling thread's GPU context. */
export function wrapSharedTexture({
  info,
  width,
  height,
}: SharedTexture): SkImage {
  'worklet';
  return Skia.Image.MakeImageFromNativeTextureUnstable(info, width, height);
}

/** On iOS the image retains the pixel buffer. On Android it only borrows the reader's texture. */
export function wrapDecodedFrame({handle, width, height}: GpuFrame): SkImage {
  if (Platform.OS === 'ios') {
    return Skia.Image.MakeImageFromNativeBuffer(handle);
  }
  const info = {
    glID: Number(handle),
    glTarget: GL_TEXTURE_2D,
    glFormat: GL_RGBA8,
    glProtected: 0,
  };
  return Skia.Image.MakeImageFromNativeTextureUnstable(info, width, height);
}

import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';

let skiaPromise;

/** The real Skia, on the CPU. */
export function loadSkia() {
  skiaPromise ??= CanvasKitInit().then(JsiSkApi);
  return skiaPromise;
}

export function readSurface(surface) {
  const size = {width: surface.width(), height: surface.height()};
  return {
    ...size,
    data: surface.getCanvas().readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    }),
  };
}

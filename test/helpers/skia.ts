import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';

let skiaPromise;
let canvasKit;

/** The real Skia, on the CPU. */
export function loadSkia() {
  skiaPromise ??= CanvasKitInit().then(loaded =>
    JsiSkApi((canvasKit = loaded)),
  );
  return skiaPromise;
}

/** Premultiplied like a GPU surface. `Surface.Make` is not, which darkens filtered edges. */
export function createCpuSurface({width, height}) {
  const template = canvasKit.MakeSurface(1, 1);
  const surface = template.makeSurface({
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  template.dispose();
  return new JsiSkSurface(canvasKit, surface);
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

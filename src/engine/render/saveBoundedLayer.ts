import type {SkCanvas} from '@shopify/react-native-skia';
import type {Rect} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {TileMode} from '@/engine/render/skiaEnums';

export function saveBoundedLayer(
  canvas: SkCanvas,
  {x, y, width, height}: Rect,
  opacity: number,
  blurSigma: number,
  resources: RenderResources,
): void {
  const {skia} = resources;
  const paint = resources.createPaint();
  paint.setAlphaf(opacity);
  if (blurSigma > 0) {
    paint.setImageFilter(
      resources.addToScope(
        skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TileMode.Decal, null),
      ),
    );
  }
  // The native `saveLayer` reads its bounds after freeing the copy that it makes of a plain object.
  canvas.saveLayer(paint, skia.XYWHRect(x, y, width, height));
}

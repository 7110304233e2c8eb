import type {
  SkCanvas,
  SkImage,
  SkPaint,
  SkSurface,
} from '@shopify/react-native-skia';
import type {Rect, Size} from '@/engine/geometry/rect';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import type {RenderResources} from './RenderResources';
import {TRANSPARENT} from './shaders';
import {ClipOp, FilterMode, MipmapMode} from './skiaEnums';

const SHARED_PAGE_SIZE: Size = {width: 1024, height: 1024};
/** A taller picture gets a page of its own. */
const MAX_SHARED_HEIGHT = 256;

/** One texture, filled row by row. Its room is never reused: the cache evicts it whole. */
class AtlasPage {
  isDisposed = false;
  private readonly surface: SkSurface;
  private image: SkImage | null = null;
  private row: Rect = {x: 0, y: 0, width: 0, height: 0};

  constructor(
    readonly size: Size,
    private readonly resources: RenderResources,
  ) {
    this.surface = resources.surfaces.leaseSurface(size);
    this.surface.getCanvas().clear(TRANSPARENT);
  }

  /** Returns null when the page is full. */
  reserveSlot({width, height}: Size): Rect | null {
    let {row} = this;
    if (row.width + width > this.size.width) {
      row = {x: 0, y: row.y + row.height, width: 0, height: 0};
    }
    if (row.y + height > this.size.height) {
      return null;
    }
    this.row = {
      ...row,
      width: row.width + width,
      height: Math.max(row.height, height),
    };
    return {x: row.width, y: row.y, width, height};
  }

  drawInSlot(slot: Rect, draw: (canvas: SkCanvas) => void): void {
    // Drawing on a surface that has a live snapshot would copy it.
    this.image?.dispose();
    this.image = null;
    const canvas = this.surface.getCanvas();
    const saveCount = canvas.save();
    try {
      canvas.clipRect(slot, ClipOp.Intersect, false);
      canvas.translate(slot.x, slot.y);
      this.resources.runInScope(() => draw(canvas));
    } finally {
      canvas.restoreToCount(saveCount);
    }
  }

  getImage(): SkImage {
    return (this.image ??= this.surface.makeImageSnapshot());
  }

  dispose(): void {
    this.isDisposed = true;
    this.image?.dispose();
    this.resources.surfaces.returnSurface(this.surface);
  }
}

export interface AtlasPicture {
  /** Once it is disposed, the picture must be added again. */
  page: AtlasPage;
  slot: Rect;
}

/** Keeps pictures across frames. Small ones share a texture, so that Skia draws a run of them in one call. */
class PictureAtlas {
  private readonly paint: SkPaint;
  private sharedPage: AtlasPage | null = null;

  constructor(private readonly resources: RenderResources) {
    this.paint = resources.skia.Paint();
    this.paint.setAntiAlias(false);
  }

  /** `size` is in whole pixels. `draw` leaves a transparent border, which stands in for anti-aliasing. */
  addPicture(size: Size, draw: (canvas: SkCanvas) => void): AtlasPicture {
    const picture = this.reservePicture(size);
    this.keepPage(picture.page);
    picture.page.drawInSlot(picture.slot, draw);
    return picture;
  }

  drawPicture(
    canvas: SkCanvas,
    {page, slot}: AtlasPicture,
    target: Rect,
    opacity: number,
  ): void {
    this.keepPage(page);
    this.paint.setAlphaf(opacity);
    canvas.drawImageRectOptions(
      page.getImage(),
      slot,
      target,
      FilterMode.Linear,
      MipmapMode.None,
      this.paint,
    );
  }

  private reservePicture(size: Size): AtlasPicture {
    const isSmall =
      size.width <= SHARED_PAGE_SIZE.width && size.height <= MAX_SHARED_HEIGHT;
    if (isSmall && this.sharedPage && !this.sharedPage.isDisposed) {
      const slot = this.sharedPage.reserveSlot(size);
      if (slot) {
        return {page: this.sharedPage, slot};
      }
    }
    const page = new AtlasPage(
      isSmall ? SHARED_PAGE_SIZE : size,
      this.resources,
    );
    if (isSmall) {
      this.sharedPage = page;
    }
    return {page, slot: page.reserveSlot(size)!};
  }

  private keepPage(page: AtlasPage): void {
    this.resources.getCachedCapture(page, page.size, () => page);
  }
}

export const getPictureAtlas = memoizeByIdentity(
  (resources: RenderResources) => new PictureAtlas(resources),
);

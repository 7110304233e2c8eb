import type {
  SkPaint,
  SkRuntimeEffect,
  SkSurface,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type {Size} from '@/engine/geometry/rect';
import {LruCache} from '@/utils/LruCache';
import {BYTES_PER_PIXEL, SurfacePool} from './SurfacePool';
import type {Disposable, SkiaApi} from './types';

const MAX_CACHED_OBJECT_COUNT = 256;
const MAX_CAPTURE_BYTES = 24 * 1024 * 1024;
const MAX_SCRATCH_BYTES = 160 * 1024 * 1024;

/** Owns the Skia objects that drawing needs, for one scope or across frames. */
export class RenderResources {
  readonly surfaces: SurfacePool;
  readonly fontProvider: SkTypefaceFontProvider;

  private readonly effects = new Map<string, SkRuntimeEffect>();
  private readonly cachedObjects = new LruCache<unknown, Disposable>(value =>
    value.dispose(),
  );
  private readonly cachedCaptures = new LruCache<unknown, Disposable>(capture =>
    capture.dispose(),
  );
  private readonly scopedObjects: Disposable[] = [];

  constructor(
    readonly skia: SkiaApi,
    createSurface: (size: Size) => SkSurface,
  ) {
    this.surfaces = new SurfacePool(createSurface);
    this.fontProvider = skia.TypefaceFontProvider.Make();
  }

  /** Compiles the SkSL `source` on first use. */
  getEffect(source: string): SkRuntimeEffect {
    const effect =
      this.effects.get(source) ?? this.skia.RuntimeEffect.Make(source);
    if (!effect) {
      throw new Error(`SkSL compilation failed for source:\n${source}`);
    }
    this.effects.set(source, effect);
    return effect;
  }

  /** Keeps an object across frames under `key`, a string or an immutable object. */
  getCachedObject<Value extends Disposable>(
    key: unknown,
    createValue: () => Value,
  ): Value {
    let value = this.cachedObjects.get(key) as Value | undefined;
    if (!value) {
      value = createValue();
      this.cachedObjects.add(key, value);
    }
    return value;
  }

  /** Keeps a rendered picture of `size` across frames. */
  getCachedCapture<Capture extends Disposable>(
    key: unknown,
    size: Size,
    createCapture: () => Capture,
  ): Capture {
    let capture = this.cachedCaptures.get(key) as Capture | undefined;
    if (!capture) {
      capture = createCapture();
      this.cachedCaptures.add(
        key,
        capture,
        size.width * size.height * BYTES_PER_PIXEL,
      );
    }
    return capture;
  }

  /** Disposes `value` when the innermost `runInScope` returns. */
  addToScope<Value extends Disposable>(value: Value): Value {
    this.scopedObjects.push(value);
    return value;
  }

  runInScope<Result>(task: () => Result): Result {
    const outerCount = this.scopedObjects.length;
    try {
      return task();
    } finally {
      while (this.scopedObjects.length > outerCount) {
        this.scopedObjects.pop()?.dispose();
      }
    }
  }

  /** An anti-aliased paint that lives until the end of the scope. */
  createPaint(): SkPaint {
    return this.addToScope(this.skia.Paint());
  }

  /** Call between frames. */
  trimCaches(maxIdleFrameCount?: number): void {
    this.cachedObjects.trimToCost(MAX_CACHED_OBJECT_COUNT, maxIdleFrameCount);
    // Evicting a capture that is on screen would have it drawn again in every frame.
    this.cachedCaptures.trimToCost(
      Math.max(MAX_CAPTURE_BYTES, this.cachedCaptures.getUsedCost()),
      maxIdleFrameCount,
    );

    this.surfaces.trimToBytes(MAX_SCRATCH_BYTES, maxIdleFrameCount);
  }
}

export interface OverlayDesign {
  name: string;
  /** The default of the colour setting. */
  color: string;
  /** The length of one loop at tempo 1. */
  loopMs: number;
  /** For a soft overlay: the short side, in pixels, above which it is drawn small and enlarged. */
  maxShortSide?: number;
  /** The body of `float4 drawOverlay(float2 point)`, periodic in `phase`. */
  body: string;
}

/** For glows, with no detail. */
export const DIFFUSE_SHORT_SIDE = 180;
/** For clouds and out-of-focus shapes. */
export const SOFT_SHORT_SIDE = 540;

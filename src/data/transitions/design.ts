/** Each becomes a `float`, `float2` or `float3` uniform of the same name. */
export type TransitionParameters = Record<string, number | readonly number[]>;

export type BlurKernel = 'streak' | 'disc';

/** One shader. Without `variants` it is one catalogue entry, called `name`. */
export interface TransitionDesign {
  name: string;
  /** The parameters of each entry, by the entry's name. All list the same keys in the same order. */
  variants?: Record<string, TransitionParameters>;
  /** The body of `half4 main(float2 point)`. */
  body: string;
  /** The body samples its inputs at `point` only, so full-size footage needs no filtering. */
  isStationary?: boolean;
  /** `vector` is an SkSL expression of `point`: the streak's length and direction, or the disc's radius. */
  blur?: {kernel: BlurKernel; vector: string};
}

export const LEFT = [-1, 0];
export const RIGHT = [1, 0];
export const UP = [0, -1];
export const DOWN = [0, 1];
export const DIAGONAL = [0.8, 0.6];

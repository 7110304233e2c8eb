export interface Landscape {
  seed: number;
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  /** Of the nearest and the farthest ground. */
  ground: [string, string];
  sun: {x: number; y: number; radius: number};
  terrain: 'forest' | 'desert';
  starCount: number;
}

export const LANDSCAPES = {
  dusk: {
    seed: 11,
    sky: ['#231657', '#E2487B', '#FFC478'],
    ground: ['#120826', '#B5407A'],
    sun: {x: 810, y: 1120, radius: 100},
    terrain: 'forest',
    starCount: 90,
  },
  dunes: {
    seed: 5,
    sky: ['#0E7C9B', '#63C5C9', '#FFE2B0'],
    ground: ['#6E1F12', '#F59A4B'],
    sun: {x: 330, y: 1010, radius: 170},
    terrain: 'desert',
    starCount: 0,
  },
  alps: {
    seed: 23,
    sky: ['#0B3FA8', '#4C9BF0', '#DDF3FF'],
    ground: ['#04231F', '#4F8FB8'],
    sun: {x: 850, y: 980, radius: 70},
    terrain: 'forest',
    starCount: 0,
  },
  mesa: {
    seed: 42,
    sky: ['#7A1038', '#F0482E', '#FFC53D'],
    ground: ['#22060F', '#C7362B'],
    sun: {x: 540, y: 1080, radius: 300},
    terrain: 'desert',
    starCount: 0,
  },
  night: {
    seed: 71,
    sky: ['#02051A', '#0C2C5C', '#35B5B0'],
    ground: ['#01040D', '#15507A'],
    sun: {x: 190, y: 960, radius: 56},
    terrain: 'forest',
    starCount: 420,
  },
} satisfies Record<string, Landscape>;

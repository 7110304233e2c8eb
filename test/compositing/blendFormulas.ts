// The formulas of W3C Compositing and Blending Level 1, on RGB from 0 to 1.

const multiply = (backdrop, source) => backdrop * source;
const screen = (backdrop, source) => backdrop + source - backdrop * source;
const hardLight = (backdrop, source) =>
  source <= 0.5
    ? multiply(backdrop, 2 * source)
    : screen(backdrop, 2 * source - 1);

function softLight(backdrop, source) {
  const lifted =
    backdrop <= 0.25
      ? ((16 * backdrop - 12) * backdrop + 4) * backdrop
      : Math.sqrt(backdrop);
  return (
    backdrop +
    (2 * source - 1) *
      (source <= 0.5 ? backdrop * (1 - backdrop) : lifted - backdrop)
  );
}

const CHANNEL_FORMULAS = {
  normal: (_backdrop, source) => source,
  multiply,
  screen,
  overlay: (backdrop, source) => hardLight(source, backdrop),
  add: (backdrop, source) => Math.min(1, backdrop + source),
  darken: Math.min,
  lighten: Math.max,
  colorDodge: (backdrop, source) => Math.min(1, backdrop / (1 - source)),
  colorBurn: (backdrop, source) => 1 - Math.min(1, (1 - backdrop) / source),
  hardLight,
  softLight,
  difference: (backdrop, source) => Math.abs(backdrop - source),
  exclusion: (backdrop, source) => backdrop + source - 2 * backdrop * source,
};

const getLuminosity = ([red, green, blue]) =>
  0.3 * red + 0.59 * green + 0.11 * blue;
const getSaturation = color => Math.max(...color) - Math.min(...color);

function setLuminosity(color, luminosity) {
  const shifted = color.map(value => value + luminosity - getLuminosity(color));
  const scale = Math.min(
    1,
    luminosity / (luminosity - Math.min(...shifted)),
    (1 - luminosity) / (Math.max(...shifted) - luminosity),
  );
  return shifted.map(value => luminosity + (value - luminosity) * scale);
}

function setSaturation(color, saturation) {
  return color.map(
    value => ((value - Math.min(...color)) * saturation) / getSaturation(color),
  );
}

export const BLEND_FORMULAS = {
  ...Object.fromEntries(
    Object.entries(CHANNEL_FORMULAS).map(([name, formula]) => [
      name,
      (backdrop, source) =>
        backdrop.map((value, channel) => formula(value, source[channel])),
    ]),
  ),
  hue: (backdrop, source) =>
    setLuminosity(
      setSaturation(source, getSaturation(backdrop)),
      getLuminosity(backdrop),
    ),
  saturation: (backdrop, source) =>
    setLuminosity(
      setSaturation(backdrop, getSaturation(source)),
      getLuminosity(backdrop),
    ),
  color: (backdrop, source) => setLuminosity(source, getLuminosity(backdrop)),
  luminosity: (backdrop, source) =>
    setLuminosity(backdrop, getLuminosity(source)),
};

/** Colours are from 0 to 255. */
export function blendColors(blendMode, backdrop, source) {
  const normalize = color => color.map(value => value / 255);
  return BLEND_FORMULAS[blendMode](normalize(backdrop), normalize(source)).map(
    value => value * 255,
  );
}

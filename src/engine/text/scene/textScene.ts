import type {Payload} from '@/engine/film/model';
import type {TextProps} from '@/engine/film/payloads/text';
import {outsetRect, type Rect, type Size} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {MeasureContext} from '@/engine/render/types';
import {uniteRects} from '@/engine/text/boxes';
import {getFontRegistry} from '@/engine/text/FontRegistry';
import {GlyphStore, type GlyphSet} from '@/engine/text/layout/GlyphStore';
import {layOutText} from '@/engine/text/layout/layOutText';
import type {Subject} from '@/engine/text/motion/evaluateMotion';
import {createPivot, type Pivot} from '@/engine/text/motion/space';
import {findTextPreset, getTemplate, getTextLook} from '@/engine/text/presets';
import type {PassTemplate, Template} from '@/engine/text/template';
import {resolveTextProps} from '@/engine/text/textProps';
import {Palette} from './Palette';
import {listPasses} from './passes';
import {createPieces, getUnitIndex, type Piece} from './pieces';
import {canLettersRest} from './resting';
import {createShapeGroups, type ShapeGroup} from './shapes';
import {measurePhases, type TextTiming} from './timing';

const SELECTION_MARGIN_EM = 0.1;
/** The props on which shaping and wrapping depend. */
const LAYOUT_PROP_NAMES = [
  'presetId',
  'fontFamily',
  'sizePt',
  'align',
  'uppercase',
  'trackingEm',
  'lineHeightEm',
  'text',
] as const;

/** Everything about a text that does not depend on the time. */
export interface TextScene {
  props: TextProps;
  template: Template;
  store: GlyphStore;
  palette: Palette;
  /** The whole text, as the subject of the template's `text` motion. */
  subject: Subject;
  pivot: Pivot;
  pieces: Piece[];
  passes: PassTemplate[];
  shapeGroups: ShapeGroup[];
  timing: TextTiming;
  canLettersRest: boolean;
  /** The resting words and their shapes. */
  bounds: Rect;
  /** All the glyphs of a text with no preset, which draws them in one call once it is revealed. */
  plainGlyphs: GlyphSet | null;
}

function createScene(
  props: TextProps,
  store: GlyphStore,
  resources: RenderResources,
): TextScene {
  const {layout} = store;
  const template = getTemplate(getTextLook(props));
  const pieces = createPieces(store, props, template);
  const passes = listPasses(props, template);
  const shapeGroups = createShapeGroups(layout, pieces, props, template);
  const lastPiece: Piece | undefined = pieces[pieces.length - 1];
  const subject = {
    index: 0,
    lineIndex: 0,
    side: 0,
    startMs: 0,
    outDelayMs: lastPiece?.outDelayMs ?? 0,
  };
  const shapeRects = shapeGroups.flatMap(group =>
    group.template.figure === 'flare' || group.template.after.length > 0
      ? []
      : group.shapes.map(shape => shape.rect),
  );
  return {
    props,
    template,
    store,
    palette: new Palette(props, resources.skia),
    subject,
    pivot: createPivot(layout.box, template.text.pivot, layout.fontSize),
    pieces,
    passes,
    shapeGroups,
    timing: {
      stepCount: lastPiece
        ? getUnitIndex(lastPiece.letters[0], props.revealUnit)
        : 0,
      staggerMs: props.staggerMs,
      ...measurePhases([
        {motion: template.text, subjects: [subject]},
        ...[template.piece, ...passes].map(motion => ({
          motion,
          subjects: pieces,
        })),
        ...shapeGroups.map(group => ({
          motion: group.template,
          subjects: group.shapes,
        })),
      ]),
    },
    canLettersRest: canLettersRest(template.piece, passes),
    bounds: outsetRect(
      uniteRects([
        layout.box,
        ...layout.lines.map(line => line.ink),
        ...shapeRects,
      ]),
      (SELECTION_MARGIN_EM + props.outlineEm) * layout.fontSize,
    ),
    plainGlyphs: findTextPreset(props.presetId)
      ? null
      : store.createGlyphSet(layout.letters),
  };
}

interface SceneEntry {
  resources: RenderResources;
  frameSize: Size;
  layoutKey: string;
  createStore(): GlyphStore;
  /** Weak, so that a scene is freed once the cache has evicted its layout. */
  scenes: WeakMap<GlyphStore, TextScene>;
}

const entries = new WeakMap<Payload, SceneEntry>();

function createEntry(
  payload: Payload,
  {resources, frameSize}: MeasureContext,
): SceneEntry {
  const props = resolveTextProps(payload);
  const fonts = getFontRegistry(resources);
  const missingFamilies = fonts
    .listRequiredFamilies(props)
    .filter(family => !fonts.hasFamily(family));
  const entry = {
    resources,
    frameSize,
    layoutKey: JSON.stringify([
      frameSize,
      missingFamilies,
      LAYOUT_PROP_NAMES.map(name => props[name]),
    ]),
    createStore: () =>
      new GlyphStore(layOutText(props, frameSize, fonts), resources),
    scenes: new WeakMap(),
  };
  // A text that is measured before its fonts have loaded is laid out again afterwards.
  if (missingFamilies.length === 0) {
    entries.set(payload, entry);
  }
  return entry;
}

/** Shapes only when the words or their metrics have changed. The result is valid until the caches are next trimmed. */
export function getTextScene(
  payload: Payload,
  context: MeasureContext,
): TextScene {
  const {resources, frameSize} = context;
  let entry = entries.get(payload);
  if (entry?.resources !== resources || entry.frameSize !== frameSize) {
    entry = createEntry(payload, context);
  }
  const store = resources.getCachedObject(entry.layoutKey, entry.createStore);
  let scene = entry.scenes.get(store);
  if (!scene) {
    scene = createScene(resolveTextProps(payload), store, resources);
    entry.scenes.set(store, scene);
  }
  return scene;
}

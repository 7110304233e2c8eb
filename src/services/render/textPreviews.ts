import {TEXT_FAMILIES, type TextPreset} from '@/data/textPresets';
import {insertTextPreset} from '@/engine/edits/text';
import {setClipFields} from '@/engine/edits/update';
import type {Aspect} from '@/engine/film/constants';
import {createProject} from '@/engine/film/defaults';
import {getFrameSize} from '@/engine/film/frameSize';
import type {Payload} from '@/engine/film/model';
import {findById} from '@/engine/film/queries';
import {getFitScale} from '@/engine/geometry/rect';
import {getPointInRect} from '@/engine/text/boxes';
import {getTextScene, type TextScene} from '@/engine/text/scene/textScene';
import type {Services} from '@/services/createServices';
import type {TilePreview} from './TileScheduler';

const PREVIEW_ASPECT = '16:9';
/** The share of a preview's frame that the resting title fills. */
const PREVIEW_FILL = 0.78;

type TextServices = Pick<Services, 'fonts' | 'renderResources'>;

/** Loads a text's fonts, and returns its resting bounds and the lengths of its phases. */
export async function measureText(
  {fonts, renderResources}: TextServices,
  payload: Payload,
  aspect: Aspect,
): Promise<Pick<TextScene, 'bounds' | 'timing'>> {
  await fonts.loadTextFonts(payload);
  const {bounds, timing} = getTextScene(payload, {
    resources: renderResources,
    frameSize: getFrameSize(aspect),
  });
  return {bounds, timing};
}

/** A film of `preset` with its sample words, enlarged and centred so that it reads in a small tile. */
export async function createTextPreview(
  services: TextServices,
  preset: TextPreset,
): Promise<TilePreview> {
  const {id, name} = preset;
  const {bounds, timing} = await measureText(
    services,
    {presetId: id},
    PREVIEW_ASPECT,
  );
  const scale =
    PREVIEW_FILL * getFitScale(bounds, getFrameSize(PREVIEW_ASPECT));
  const center = getPointInRect(bounds);
  const emptyFilm = createProject({
    id,
    name,
    aspect: PREVIEW_ASPECT,
    fps: 30,
    createdAt: '',
  });
  const background =
    findById(TEXT_FAMILIES, preset.family)?.backdrop ?? emptyFilm.background;
  return {
    project: setClipFields(
      insertTextPreset({...emptyFilm, background}, id, id, 0),
      id,
      {
        scale,
        posX: -center.x * scale,
        posY: -center.y * scale,
      },
    ),
    posterMs: timing.inEndMs,
  };
}

import {DEFAULT_FONT_FAMILY} from '@/data/fonts';
import {getFrameSize, getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {findAsset} from '@/engine/film/queries';
import {roundToFrame} from '@/engine/film/time';
import {getFitScale} from '@/engine/geometry/rect';
import {getFontRegistry} from '@/engine/text/FontRegistry';
import type {TilePreview} from '@/services/render/TileScheduler';
import type {CatalogKind} from '../../film/catalog';
import {services} from '../environment';
import {SHEETS} from '../sheets/sheetSources';

const LABEL_HEIGHT = 20;
const LABEL_SIZE = 13;
const GAP = 3;

export function listSheetNames(kind: CatalogKind): Promise<string[]> {
  return Promise.resolve(SHEETS[kind].map(sheet => sheet.name));
}

/** Scales each clip to fill the frame, and extends it past `lastTimeMs`. */
function toBackdrop(project: Project, lastTimeMs: number): Project {
  const frameSize = getFrameSize(project.aspect);
  const lanes = project.lanes.map(lane => ({
    ...lane,
    clips: lane.clips.map(clip => {
      const asset = findAsset(project, clip.assetId)!;
      return {
        ...clip,
        scale:
          1 / (getFitScale(asset, frameSize) * getFitScale(frameSize, asset)),
        frameCount: Math.max(
          clip.frameCount,
          roundToFrame(lastTimeMs, project.fps) + 1,
        ),
      };
    }),
  }));
  return {...project, lanes};
}

/** Returns a base64 PNG file. `footageProjectId` names a stored film of imported footage. */
export async function renderSheet(
  kind: CatalogKind,
  name: string,
  shortSide: number,
  footageProjectId: string | null,
): Promise<string> {
  const {rows, timesMs} = SHEETS[kind].find(sheet => sheet.name === name)!;
  const {gpu} = services.ports;
  const resources = services.renderResources;
  const backdrop = footageProjectId
    ? toBackdrop(
        await services.projectStore.getProject(footageProjectId),
        Math.max(...timesMs),
      )
    : null;
  const films: Omit<TilePreview, 'posterMs'>[] = await Promise.all(
    rows.map(row =>
      backdrop ? {project: row.applyToFootage(backdrop)} : row.createPreview(),
    ),
  );
  const cellSize = getOutputSize(films[0].project.aspect, shortSide);
  const columnWidth = cellSize.width + GAP;
  const rowHeight = cellSize.height + LABEL_HEIGHT;
  const cell = gpu.createSurface(cellSize);
  const sheet = gpu.createSurface({
    width: columnWidth * timesMs.length - GAP,
    height: rowHeight * rows.length,
  });
  const canvas = sheet.getCanvas();
  canvas.clear(gpu.skia.Color('#FFFFFF'));

  await services.fonts.loadTextFonts({});
  const font = getFontRegistry(resources).createFont(
    DEFAULT_FONT_FAMILY,
    LABEL_SIZE,
  );
  const renderer = services.createRenderer();
  for (const [rowIndex, film] of films.entries()) {
    for (const [columnIndex, timeMs] of timesMs.entries()) {
      await (film.renderer ?? renderer).render(film.project, timeMs, cell);
      const x = columnIndex * columnWidth;
      const y = rowIndex * rowHeight + LABEL_HEIGHT;
      const label = `${columnIndex === 0 ? `${rows[rowIndex].label} · ` : ''}${timeMs} ms`;
      resources.runInScope(() => {
        canvas.drawImage(resources.addToScope(cell.makeImageSnapshot()), x, y);
        canvas.drawText(label, x + GAP, y - 5, resources.createPaint(), font);
        sheet.flush();
      });
    }
  }
  await renderer.closeDecoders();
  const snapshot = sheet.makeImageSnapshot();
  const png = snapshot.encodeToBase64();
  [snapshot, font, sheet, cell].forEach(object => object.dispose());
  return png;
}

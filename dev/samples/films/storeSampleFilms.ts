import {createProject} from '@/engine/film/defaults';
import type {Asset} from '@/engine/film/model';
import type {Services} from '@/services/createServices';
import {combineImportFailures} from '@/services/ImportService';
import {copyPickedFile} from '../../ports/pickers';
import {MAKE_IT_MOVE} from './makeItMove';
import {POSTCARDS} from './postcards';
import {SAMPLE_FPS, type SampleFilm} from './sampleFilm';
import {WILD_NORTH} from './wildNorth';

/** The list shows the last one first. */
const SAMPLE_FILMS = [MAKE_IT_MOVE, POSTCARDS, WILD_NORTH];

async function storeSampleFilm(
  {importer, projectStore}: Services,
  {createContent, ...fields}: SampleFilm,
): Promise<void> {
  const assets: Asset[] = [];
  const content = await createContent(async (fileName, fileContent) => {
    const picked = await copyPickedFile(
      new File([await fileContent], fileName),
    );
    const result = await importer.importFiles([picked]);
    if (result.failures.length > 0) {
      throw combineImportFailures(result.failures);
    }
    assets.push(result.assets[0]);
    return result.assets[0];
  });
  await projectStore.saveProject({
    ...createProject({
      ...fields,
      fps: SAMPLE_FPS,
      createdAt: new Date().toISOString(),
    }),
    ...content,
    assets,
  });
}

/** Generates and stores the sample films that the library lacks. Edits to the others are kept. */
export async function storeSampleFilms(services: Services): Promise<void> {
  const {summaries} = await services.projectStore.listProjects();
  for (const sample of SAMPLE_FILMS) {
    if (!summaries.some(({id}) => id === sample.id)) {
      await storeSampleFilm(services, sample);
    }
  }
}

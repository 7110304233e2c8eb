import {afterAll} from '@jest/globals';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getOutputSize} from '@/engine/film/frameSize';
import {createServices} from '@/services/createServices';
import {FakeDecoder, createFakeVideo} from '../fakes/FakeDecoder';
import {FakeEncoder} from '../fakes/FakeEncoder';
import {createMemoryKeyValue} from '../../dev/ports/memoryKeyValue';
import {createNodeFiles, nodeArchive} from '../fakes/nodeFiles';
import {getFixturePath} from './films';
import {encodePng} from './pixels';
import {createCpuSurface, loadSkia, readSurface} from './skia';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const suiteDirectory = mkdtempSync(path.join(tmpdir(), 'kinoply-test-'));

afterAll(() => rmSync(suiteDirectory, {recursive: true, force: true}));

export function createTemporaryDirectory() {
  return mkdtempSync(`${suiteDirectory}/`);
}

/** A temporary file, as a picker returns it. */
export function createPickedFile(
  name,
  content = readFileSync(getFixturePath(name)),
) {
  const filePath = path.join(createTemporaryDirectory(), name);
  writeFileSync(filePath, content);
  return {path: filePath, name};
}

/** The real services on real Skia and a real temporary directory. */
export async function createTestApp({
  rootDirectory = createTemporaryDirectory(),
  ...portOverrides
} = {}) {
  const skia = await loadSkia();
  const services = createServices({
    files: createNodeFiles(rootDirectory),
    archive: nodeArchive,
    keyValue: createMemoryKeyValue(),
    decoder: new FakeDecoder(skia),
    encoder: new FakeEncoder(),
    gpu: {
      skia,
      createSurface: createCpuSurface,
    },
    fonts: {
      loadBundledFont: async name =>
        skia.Data.fromBytes(readFileSync(`${FONT_DIRECTORY}/${name}.ttf`)),
      fallbackFonts: [],
    },
    appState: {isActive: () => true, subscribe: () => () => undefined},
    device: {setKeepAwake: () => undefined},
    ...portOverrides,
  });
  const renderer = services.createRenderer();

  async function importFile(name, content) {
    return (
      await services.importer.importFiles([createPickedFile(name, content)])
    ).assets[0];
  }

  return {
    ...services,
    rootDirectory,
    importFile,
    importImage: image => importFile('image.png', encodePng(image)),
    importVideo: description =>
      importFile('clip.video', createFakeVideo(description)),

    /** At the default `shortSide`, one pixel is ten project pixels. */
    async renderImage(
      project,
      timeMs = 0,
      {shortSide = 108, ...renderOptions} = {},
    ) {
      const surface = services.ports.gpu.createSurface(
        getOutputSize(project.aspect, shortSide),
      );
      await renderer.render(project, timeMs, surface, renderOptions);
      const image = readSurface(surface);
      surface.dispose();
      return image;
    },
  };
}

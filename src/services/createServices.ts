import type {Project} from '@/engine/film/model';
import {RenderResources} from '@/engine/render/RenderResources';
import type {Exporter} from './export/Exporter';
import {ExportService} from './export/ExportService';
import {FilmstripService} from './FilmstripService';
import {GarbageCollector} from './GarbageCollector';
import {ImportService} from './ImportService';
import {LibraryService} from './LibraryService';
import {FileMediaStore, type MediaStore} from './MediaStore';
import {PackageService} from './packages/PackageService';
import {Player} from './player/Player';
import type {Ports} from './ports/Ports';
import {FileProjectStore, type ProjectStore} from './ProjectStore';
import {FontService} from './render/FontService';
import {Renderer} from './render/Renderer';
import {StillCache} from './render/StillCache';
import {SwapChain} from './render/SwapChain';
import {SoundService} from './sound/SoundService';
import {ThumbnailService} from './ThumbnailService';

export interface Services {
  ports: Ports;
  projectStore: ProjectStore;
  mediaStore: MediaStore;
  exporter: Exporter;
  importer: ImportService;
  packages: PackageService;
  library: LibraryService;
  garbageCollector: GarbageCollector;
  sound: SoundService;
  thumbnails: ThumbnailService;
  filmstrips: FilmstripService;
  fonts: FontService;
  renderResources: RenderResources;
  createRenderer(): Renderer;
  createPlayer(project: Project, onError: (error: unknown) => void): Player;
}

/** Builds the app's services on a platform's ports. Performs no I/O. */
export function createServices(ports: Ports): Services {
  const {files, decoder, gpu} = ports;
  const projectStore = new FileProjectStore(files, ports.keyValue);
  const mediaStore = new FileMediaStore(files);
  const garbageCollector = new GarbageCollector(
    files,
    projectStore,
    mediaStore,
  );
  const packages = new PackageService({ports, projectStore, mediaStore});
  const sound = new SoundService(ports, mediaStore);
  const resources = new RenderResources(gpu.skia, size =>
    gpu.createSurface(size),
  );
  const stills = new StillCache(decoder);
  const fonts = new FontService(ports.fonts, resources);
  const createRenderer = (): Renderer =>
    new Renderer({decoder, mediaStore, resources, stills, fonts});

  return {
    ports,
    projectStore,
    mediaStore,
    exporter: new ExportService(ports, createRenderer, sound),
    importer: new ImportService(ports, mediaStore),
    packages,
    library: new LibraryService(
      files,
      projectStore,
      packages,
      garbageCollector,
    ),
    garbageCollector,
    sound,
    thumbnails: new ThumbnailService(
      files,
      projectStore,
      createRenderer(),
      resources.surfaces,
    ),
    filmstrips: new FilmstripService(createRenderer(), resources.surfaces),
    fonts,
    renderResources: resources,
    createRenderer,
    createPlayer: (project, onError) =>
      new Player(project, {
        renderer: createRenderer(),
        swapChain: new SwapChain(gpu),
        startClock: sound.startPlayback,
        onError,
      }),
  };
}

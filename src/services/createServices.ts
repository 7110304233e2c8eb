import type {Project} from '@/engine/film/model';
import {RenderResources} from '@/engine/render/RenderResources';
import type {Exporter} from './export/Exporter';
import {ExportService} from './export/ExportService';
import {FilmstripService} from './FilmstripService';
import {ImportService} from './ImportService';
import {FileMediaStore, type MediaStore} from './MediaStore';
import {PackageService} from './packages/PackageService';
import {startWallClock} from './player/PlaybackClock';
import {Player} from './player/Player';
import type {Ports} from './ports/Ports';
import {FileProjectStore, type ProjectStore} from './ProjectStore';
import {FontService} from './render/FontService';
import {Renderer} from './render/Renderer';
import {StillCache} from './render/StillCache';
import {SwapChain} from './render/SwapChain';
import {ThumbnailService} from './ThumbnailService';

export interface Services {
  ports: Ports;
  projectStore: ProjectStore;
  mediaStore: MediaStore;
  exporter: Exporter;
  importer: ImportService;
  packages: PackageService;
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
    exporter: new ExportService(ports, createRenderer),
    importer: new ImportService(ports, mediaStore),
    packages: new PackageService(ports, projectStore, mediaStore),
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
        startClock: startWallClock,
        onError,
      }),
  };
}

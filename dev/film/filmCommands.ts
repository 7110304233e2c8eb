import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {ASPECTS, FRAME_RATES, LIMITS} from '@/engine/film/constants';
import {RESOLUTIONS} from '@/services/export/exportFormat';
import {withHarness, type Harness} from '../browser/Harness';
import type * as FilmModule from '../harness/commands/film';
import {
  assertIsFile,
  numberSchema,
  parseCommandLine,
  type FilmCommand,
} from './arguments';

interface OpenedPackage {
  harness: Harness;
  film: typeof FilmModule;
  projectId: string;
}

function withOpenedPackage<Result>(
  packagePath: string,
  task: (opened: OpenedPackage) => Promise<Result>,
): Promise<Result> {
  assertIsFile(packagePath);
  return withHarness(async harness => {
    const film = harness.getCommands<typeof FilmModule>('film');
    await harness.selectFiles([packagePath]);
    return task({harness, film, projectId: await film.openPackage()});
  });
}

export const newCommand: FilmCommand = {
  usage: 'new OUT.kinoply [--aspect 9:16] [--fps 30] FILE...',
  async run(args) {
    const schema = z.object({
      aspect: z.enum(ASPECTS).default('9:16'),
      fps: numberSchema.pipe(z.literal(FRAME_RATES)).default(30),
    });
    const {options, positionals} = parseCommandLine(args, schema, 1, Infinity);
    const [outputPath, ...mediaPaths] = positionals;
    mediaPaths.forEach(assertIsFile);
    const name = [...path.parse(outputPath).name]
      .slice(0, LIMITS.nameLength)
      .join('');
    await withHarness(async harness => {
      const film = harness.getCommands<typeof FilmModule>('film');
      await harness.selectFiles(mediaPaths);
      const projectId = await film.createFilm({...options, name});
      await harness.saveSharedFile(outputPath, () =>
        film.sharePackage(projectId),
      );
    });
  },
};

export const framesCommand: FilmCommand = {
  usage: 'frames IN.kinoply DIR --at 0,500,... [--short-side 360]',
  async run(args) {
    const schema = z.object({
      at: z
        .string()
        .regex(
          /^\d+(\.\d+)?(,\d+(\.\d+)?)*$/,
          'expected times in ms, separated by commas',
        ),
      'short-side': numberSchema.int().min(16).max(2160).default(360),
    });
    const {options, positionals} = parseCommandLine(args, schema, 2);
    const [packagePath, outputDirectory] = positionals;
    const times = options.at.split(',');
    const pngFiles = await withOpenedPackage(packagePath, ({film, projectId}) =>
      film.renderFrames(projectId, times.map(Number), options['short-side']),
    );
    mkdirSync(outputDirectory, {recursive: true});
    times.forEach((time, index) =>
      writeFileSync(
        path.join(outputDirectory, `${time}.png`),
        pngFiles[index],
        'base64',
      ),
    );
  },
};

export const exportCommand: FilmCommand = {
  usage: 'export IN.kinoply OUT.mp4 [--resolution 1080] [--fps 30]',
  async run(args) {
    const schema = z.object({
      resolution: numberSchema.pipe(z.literal(RESOLUTIONS)).optional(),
      fps: numberSchema.optional(),
    });
    const {options, positionals} = parseCommandLine(args, schema, 2);
    const [packagePath, outputPath] = positionals;
    const summary = await withOpenedPackage(
      packagePath,
      ({harness, film, projectId}) =>
        harness.saveSharedFile(outputPath, () =>
          film.exportFilm(projectId, options),
        ),
    );
    console.log(JSON.stringify(summary));
  },
};

export const repackCommand: FilmCommand = {
  usage: 'repack IN.kinoply OUT.kinoply',
  async run(args) {
    const [packagePath, outputPath] = parseCommandLine(
      args,
      z.object({}),
      2,
    ).positionals;
    await withOpenedPackage(packagePath, ({harness, film, projectId}) =>
      harness.saveSharedFile(outputPath, () => film.sharePackage(projectId)),
    );
  },
};

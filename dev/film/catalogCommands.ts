import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {ASPECTS} from '@/engine/film/constants';
import {withHarness} from '../browser/Harness';
import type * as FilmModule from '../harness/commands/film';
import type * as SheetModule from '../harness/commands/sheet';
import {
  assertIsFile,
  numberSchema,
  parseCommandLine,
  type FilmCommand,
} from './arguments';
import {CATALOG_KINDS, listCatalog} from './catalog';

export const catalogCommand: FilmCommand = {
  usage: 'catalog',
  async run(args) {
    parseCommandLine(args, z.object({}), 0);
    console.log(JSON.stringify(listCatalog()));
  },
};

export const sheetCommand: FilmCommand = {
  usage: `sheet ${CATALOG_KINDS.join('|')} DIR [--only NAME,...] [--short-side 160] [--aspect 16:9] [FOOTAGE...]`,
  async run(args) {
    const schema = z.object({
      only: z.string().optional(),
      'short-side': numberSchema.int().min(16).max(360).default(160),
      aspect: z.enum(ASPECTS).default('16:9'),
    });
    const {options, positionals} = parseCommandLine(args, schema, 2, Infinity);
    const [kindName, outputDirectory, ...footagePaths] = positionals;
    const kind = CATALOG_KINDS.find(candidate => candidate === kindName);
    if (!kind) {
      throw new Error(
        `Unknown catalogue "${kindName}". Expected one of: ${CATALOG_KINDS.join(', ')}`,
      );
    }
    footagePaths.forEach(assertIsFile);
    await withHarness(async harness => {
      const sheets = harness.getCommands<typeof SheetModule>('sheet');
      const allNames = await sheets.listSheetNames(kind);
      const names = options.only?.split(',') ?? allNames;
      if (names.some(name => !allNames.includes(name))) {
        throw new Error(`The sheets of "${kind}" are: ${allNames.join(', ')}`);
      }
      await harness.selectFiles(footagePaths);
      const footageProjectId =
        footagePaths.length > 0
          ? await harness
              .getCommands<typeof FilmModule>('film')
              .createFilm({name: 'Footage', aspect: options.aspect, fps: 30})
          : null;
      mkdirSync(outputDirectory, {recursive: true});
      for (const name of names) {
        const filePath = path.join(outputDirectory, `${kind}-${name}.png`);
        writeFileSync(
          filePath,
          await sheets.renderSheet(
            kind,
            name,
            options['short-side'],
            footageProjectId,
          ),
          'base64',
        );
        console.log(filePath);
      }
    });
  },
};

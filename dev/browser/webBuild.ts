import {createHash} from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const SOURCE_PATHS = ['App.tsx', 'src', 'dev', 'assets', 'package-lock.json'];
const STAMP_PATH = path.join(ROOT_DIRECTORY, '.cache/web/source-hash');
const VITE_OPTIONS = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
  logLevel: 'error',
} as const;

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

function listFiles(entryPath: string): string[] {
  return statSync(entryPath).isDirectory()
    ? readdirSync(entryPath).flatMap(name =>
        listFiles(path.join(entryPath, name)),
      )
    : [entryPath];
}

function hashSources(): string {
  const hash = createHash('sha1');
  for (const file of SOURCE_PATHS.flatMap(sourcePath =>
    listFiles(path.join(ROOT_DIRECTORY, sourcePath)),
  )) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Serves the production build on a free loopback port. Rebuilds it when the source has changed. */
export async function serveWebBuild(): Promise<WebServer> {
  const {build, preview} = await import('vite');
  const sourceHash = hashSources();
  if (
    !existsSync(STAMP_PATH) ||
    readFileSync(STAMP_PATH, 'utf8') !== sourceHash
  ) {
    await build(VITE_OPTIONS);
    writeFileSync(STAMP_PATH, sourceHash);
  }
  const server = await preview({
    ...VITE_OPTIONS,
    // Compressing the bundle for every page costs more than loopback saves.
    preview: {port: 0, headers: {'Content-Encoding': 'identity'}},
  });
  return {url: server.resolvedUrls!.local[0], close: () => server.close()};
}

import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

// Paths are relative to the repository's root, where npm runs its scripts.

export const MEDIA_MODULE = 'libs/kinoply-media';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function listFilesRecursively(directory: string, suffix = ''): string[] {
  return readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile() && entry.name.endsWith(suffix))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Returns the standard output. */
export function runProgram(program: string, args: string[], cwd = '.'): string {
  const {status, error, stdout, stderr} = spawnSync(program, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  assert.ifError(error);
  assert.ok(
    status === 0,
    `${program} exited with status ${status}\n${stdout}${stderr}`,
  );
  return stdout;
}

export function assertEmpty(items: string[], heading: string): void {
  assert.ok(items.length === 0, [`${heading}:`, ...items].join('\n  '));
}

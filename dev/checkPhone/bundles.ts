import assert from 'node:assert/strict';
import path from 'node:path';
import {assertEmpty, readText, runProgram} from './repository';

const HERMESC_DIRECTORIES: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const directory = HERMESC_DIRECTORIES[host];
  if (!directory) {
    console.warn(`skip  Bytecode: hermes-compiler has no hermesc for ${host}`);
    return;
  }
  runProgram(`node_modules/hermes-compiler/hermesc/${directory}/hermesc`, [
    '-emit-binary',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

/** Bundles `entryFile` for release and compiles it to Hermes bytecode. Returns the paths of its modules. */
export function compileBundle(
  entryFile: string,
  platform: string,
  scratchDirectory: string,
): string[] {
  const bundlePath = path.join(scratchDirectory, 'main.jsbundle');
  // As in the native builds, Hermes takes the bundle unminified.
  runProgram('react-native', [
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  compileBytecode(bundlePath);
  const {sources}: {sources: string[]} = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  return sources.map(source => path.relative('.', source));
}

export function checkReleaseBundle(
  platform: 'ios' | 'android',
  scratchDirectory: string,
): void {
  const modulePaths = compileBundle('index.js', platform, scratchDirectory);
  assert.ok(
    modulePaths.includes('src/native/createPhonePorts.ts'),
    "The bundle lacks the phone's ports",
  );
  assertEmpty(
    modulePaths.filter(modulePath =>
      /^(dev|test|node_modules\/(react-native-web|canvaskit-wasm))\//.test(
        modulePath,
      ),
    ),
    'Development code in the bundle',
  );
}

export function checkContractBundle(scratchDirectory: string): void {
  compileBundle('dev/contract/phone/main.tsx', 'android', scratchDirectory);
}

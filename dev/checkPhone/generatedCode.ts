import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {
  MEDIA_MODULE,
  assertEmpty,
  listFilesRecursively,
  readText,
  runProgram,
} from './repository';

function readTree(directory: string): Map<string, string> {
  return new Map(
    listFilesRecursively(directory).map(file => [
      path.relative(directory, file),
      readText(file),
    ]),
  );
}

export function checkBindings(scratchDirectory: string): void {
  const outputDirectory = path.join(scratchDirectory, 'nitrogen');
  runProgram('nitrogen', ['--out', outputDirectory], MEDIA_MODULE);
  const expected = readTree(outputDirectory);
  const actual = readTree(`${MEDIA_MODULE}/nitrogen/generated`);
  const fileNames = new Set([...expected.keys(), ...actual.keys()]);
  assertEmpty(
    [...fileNames].filter(name => actual.get(name) !== expected.get(name)),
    'Out of date; run "npm run generate:bindings"',
  );
}

export function checkAutolinking(): void {
  const {dependencies: linked} = JSON.parse(
    runProgram('react-native', ['config']),
  );
  const packageNames = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  );
  const unlinked = [...new Set([...packageNames, 'kinoply-media'])].flatMap(
    name => {
      const hasNativeCode = {
        ios: readdirSync(`node_modules/${name}`).some(file =>
          file.endsWith('.podspec'),
        ),
        android: existsSync(`node_modules/${name}/android`),
      };
      return Object.entries(hasNativeCode)
        .filter(
          ([platform, isNative]) =>
            isNative &&
            name !== 'react-native' &&
            !linked[name]?.platforms[platform],
        )
        .map(([platform]) => `${name} on ${platform}`);
    },
  );
  assertEmpty(unlinked, 'Not autolinked');
}

export function checkCodegen(scratchDirectory: string): void {
  runProgram('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${scratchDirectory}`,
  ]);
}

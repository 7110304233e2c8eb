import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import manifest from '../../package.json';

const FONT_LICENSE_DIRECTORY = 'assets/fonts/licenses';
const BUNDLE_PATH = '.cache/licenses/index.js';

export interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** The direct dependencies, and every package with a module in the release bundle. */
function listShippedPackages(): string[] {
  mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  const bundleArguments = `bundle --platform ios --dev false --entry-file index.js --bundle-output ${BUNDLE_PATH} --sourcemap-output ${BUNDLE_PATH}.map`;
  execFileSync('npx', ['react-native', ...bundleArguments.split(' ')]);
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${BUNDLE_PATH}.map`, 'utf8'),
  );
  const bundled = sources.flatMap(
    source =>
      /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(
        source,
      )?.[0] ?? [],
  );
  const direct = Object.entries(manifest.dependencies)
    .filter(([, version]) => !version.startsWith('file:'))
    .map(([name]) => `node_modules/${name}`);
  return [...new Set([...bundled, ...direct])];
}

function readPackageLicense(directory: string): LicenseEntry {
  const {name, license} = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    license,
    text: fileName
      ? readLicenseText(`${directory}/${fileName}`)
      : `${name} is used under the ${license} licence.`,
  };
}

export function listLicenses(): LicenseEntry[] {
  const fonts = readdirSync(FONT_LICENSE_DIRECTORY).map(fileName => {
    const text = readLicenseText(`${FONT_LICENSE_DIRECTORY}/${fileName}`);
    return {
      name: `${path.parse(fileName).name} font`,
      license: text.includes('Apache License') ? 'Apache-2.0' : 'OFL-1.1',
      text,
    };
  });
  const packagesByName = new Map(
    listShippedPackages()
      .map(readPackageLicense)
      .map(entry => [entry.name, entry]),
  );
  return [
    ...fonts,
    ...[...packagesByName.values()].sort((a, b) =>
      a.name.localeCompare(b.name),
    ),
  ];
}

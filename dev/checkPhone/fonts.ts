import {create as parseFont, type Font} from 'fontkit';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {FILM_FONTS, SCRIPT_FONTS} from '@/data/fonts';
import {INTERFACE_FONTS} from '@/theme/typography';
import {INFO_PLIST, listTargetFiles} from './iosProject';
import {assertEmpty, listFilesRecursively, readText} from './repository';
import {readPlist} from './xml';

const FONT_DIRECTORY = 'assets/fonts';
/** Its pod copies it to the root of the app bundle. */
const ICON_FONT = 'Feather.ttf';

export function checkFonts(): void {
  const names = listFilesRecursively(FONT_DIRECTORY, '.ttf').map(file =>
    path.basename(file, '.ttf'),
  );
  const usedNames = [
    ...[...FILM_FONTS, ...SCRIPT_FONTS].map(font => font.postScriptName),
    ...Object.values(INTERFACE_FONTS),
  ];
  assertEmpty(
    usedNames.filter(name => !names.includes(name)),
    `Missing from ${FONT_DIRECTORY}`,
  );
  // Android resolves a fontFamily by file name, and iOS by PostScript name.
  assertEmpty(
    names.filter(
      name =>
        (parseFont(readFileSync(`${FONT_DIRECTORY}/${name}.ttf`)) as Font)
          .postscriptName !== name,
    ),
    'Not named after their PostScript name',
  );

  const expectedEntries = [
    ICON_FONT,
    ...names.map(name => `fonts/${name}.ttf`),
  ];
  const entries = readPlist(INFO_PLIST).UIAppFonts as string[];
  assertEmpty(
    expectedEntries.filter(entry => !entries.includes(entry)),
    `Add to UIAppFonts in ${INFO_PLIST}`,
  );
  assertEmpty(
    entries.filter(entry => !expectedEntries.includes(entry)),
    `Remove from UIAppFonts in ${INFO_PLIST}`,
  );
  assert.ok(
    listTargetFiles().includes(FONT_DIRECTORY),
    `${FONT_DIRECTORY} is not in the iOS target`,
  );
  assert.ok(
    readText('android/app/build.gradle').includes(
      'assets.srcDir "../../assets"',
    ),
    `${FONT_DIRECTORY} is not among the Android assets`,
  );
}

import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAndroidProject} from './androidProject';
import {checkContractBundle, checkReleaseBundle} from './bundles';
import {checkFonts} from './fonts';
import {checkAutolinking, checkBindings, checkCodegen} from './generatedCode';
import {checkIosProject} from './iosProject';
import {checkImplementations, checkSyntax} from './nativeSources';

/** Each check throws on failure, and may write to `scratchDirectory`. */
const CHECKS: Record<string, (scratchDirectory: string) => void> = {
  'Nitro bindings': checkBindings,
  'Swift syntax': () => checkSyntax('swift'),
  'Kotlin syntax': () => checkSyntax('kotlin'),
  'Swift implementations': () => checkImplementations('swift'),
  'Kotlin implementations': () => checkImplementations('kotlin'),
  'iOS project': checkIosProject,
  'Android project': checkAndroidProject,
  Fonts: checkFonts,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'iOS release bundle': directory => checkReleaseBundle('ios', directory),
  'Android release bundle': directory =>
    checkReleaseBundle('android', directory),
  'Contract suite bundle': checkContractBundle,
};

const namePattern = new RegExp(process.argv[2] ?? '', 'i');
const selectedChecks = Object.entries(CHECKS).filter(([name]) =>
  namePattern.test(name),
);
if (selectedChecks.length === 0) {
  console.error(
    `No check matches ${namePattern}. The checks are: ${Object.keys(CHECKS).join(', ')}.`,
  );
  process.exitCode = 1;
}

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'kinoply-phone-'));
for (const [name, runCheck] of selectedChecks) {
  try {
    runCheck(scratchDirectory);
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${(error as Error).message}`);
    process.exitCode = 1;
  }
}
rmSync(scratchDirectory, {recursive: true});

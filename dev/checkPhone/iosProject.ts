import {XcodeProject} from '@bacons/xcode';
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {assertEmpty, listFilesRecursively, readText} from './repository';
import {readPlist, readXmlElements} from './xml';

export const INFO_PLIST = 'ios/Kinoply/Info.plist';
const ASSET_CATALOG = 'ios/Kinoply/Images.xcassets';
const LAUNCH_SCREEN = 'ios/Kinoply/LaunchScreen.storyboard';
const PRIVACY_MANIFEST = 'ios/Kinoply/PrivacyInfo.xcprivacy';

const REQUIRED_INFO_KEYS = [
  'CFBundleDocumentTypes',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'UIApplicationSceneManifest',
  'UTExportedTypeDeclarations',
];

/** The sources and resources of the app's target. */
export function listTargetFiles(): string[] {
  const project = XcodeProject.open('ios/Kinoply.xcodeproj/project.pbxproj');
  const target = project.rootObject.getMainAppTarget('ios');
  assert.ok(target, 'The Xcode project has no app target');
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .map(file => path.join('ios', String(file.props.fileRef?.props.path)));
}

function listCatalogImages(): string[] {
  return listFilesRecursively(ASSET_CATALOG, 'Contents.json').flatMap(file => {
    const {images = []}: {images?: {filename?: string}[]} = JSON.parse(
      readText(file),
    );
    return images.map(({filename}) => `${path.dirname(file)}/${filename}`);
  });
}

export function checkIosProject(): void {
  const targetFiles = listTargetFiles();
  const expectedFiles = [
    ...listFilesRecursively('ios/Kinoply', '.swift'),
    ASSET_CATALOG,
    LAUNCH_SCREEN,
    PRIVACY_MANIFEST,
  ];
  assertEmpty(
    expectedFiles.filter(file => !targetFiles.includes(file)),
    'Not in the app target',
  );
  assertEmpty(
    [...targetFiles, ...listCatalogImages()].filter(file => !existsSync(file)),
    'Missing files',
  );

  const info = readPlist(INFO_PLIST);
  assertEmpty(
    REQUIRED_INFO_KEYS.filter(key => !info[key]),
    `Missing from ${INFO_PLIST}`,
  );
  assert.ok(
    readPlist(PRIVACY_MANIFEST).NSPrivacyTracking === false,
    'NSPrivacyTracking must be false',
  );
  readXmlElements(LAUNCH_SCREEN);
}

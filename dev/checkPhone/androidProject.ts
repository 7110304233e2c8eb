import assert from 'node:assert/strict';
import path from 'node:path';
import {assertEmpty, listFilesRecursively, readText} from './repository';
import {readXmlElements} from './xml';

const SOURCE_DIRECTORY = 'android/app/src';

/** In the form `@type/name`. */
function listResources(): string[] {
  return listFilesRecursively(`${SOURCE_DIRECTORY}/main/res`).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? readXmlElements(file).map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : [`@${type}/${path.parse(file).name}`];
  });
}

export function checkAndroidProject(): void {
  const xmlFiles = listFilesRecursively(SOURCE_DIRECTORY, '.xml');
  xmlFiles.forEach(file => readXmlElements(file));
  const resources = listResources();
  const references = xmlFiles.flatMap(
    file => readText(file).match(/@\w+\/[\w.]+/g) ?? [],
  );
  // Names with the prefix abc_ belong to AppCompat.
  assertEmpty(
    references.filter(
      name => !resources.includes(name) && !name.includes('/abc_'),
    ),
    'Undefined resources',
  );

  const permissions = ['main', 'release']
    .flatMap(sourceSet =>
      readXmlElements(
        `${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`,
        'uses-permission',
      ),
    )
    .map(element => ({
      name: String(element.getAttribute('android:name')),
      isRemoved: element.getAttribute('tools:node') === 'remove',
    }));
  assertEmpty(
    permissions.filter(({isRemoved}) => !isRemoved).map(({name}) => name),
    'Permissions that the release asks for',
  );
  assert.ok(
    permissions.some(({name}) => name === 'android.permission.INTERNET'),
    'The release manifest must remove the INTERNET permission',
  );
}

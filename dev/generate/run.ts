import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import manifest from '../../package.json';
import {createJsonSchema} from './jsonSchema';
import {listLicenses} from './licenses';

function writeJson(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
  console.log(`Wrote ${filePath}`);
}

writeJson('docs/generated/project.schema.json', createJsonSchema());
writeJson('src/data/generated/about.json', {
  version: manifest.version,
  licenses: listLicenses(),
});

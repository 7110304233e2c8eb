import {beforeAll, describe, test} from '@jest/globals';
import {createTestApp} from '../helpers/testApp';
import {CASES_BY_GROUP} from './cases';

let backend;

beforeAll(async () => {
  const app = await createTestApp();
  backend = {
    importAsset: app.importFile,
    renderImage: (project, timeMs, shortSide) =>
      app.renderImage(project, timeMs, {shortSide}),
  };
});

describe.each(Object.entries(CASES_BY_GROUP))('%s', (_group, cases) => {
  test.each(Object.entries(cases))('%s', (_name, runCase) => runCase(backend));
});

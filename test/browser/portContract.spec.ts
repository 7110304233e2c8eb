import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/browser/webBuild';
import {FIXTURE_PATHS} from '../../dev/contract/fixturePaths';
import {expect, test} from './support/fixtures';

test("the browser's ports pass the contract suite", async ({harness}) => {
  await harness.selectFiles(
    Object.values(FIXTURE_PATHS).map(fixturePath =>
      path.join(ROOT_DIRECTORY, fixturePath),
    ),
  );
  const results = await harness.getCommands('contract').runPortContract();
  expect(results.length).toBeGreaterThan(0);
  expect(results.filter(({failure}) => failure !== null)).toEqual([]);
});

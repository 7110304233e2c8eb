import {runContract} from '../../contract/runContract';
import type {ContractResult} from '../../contract/types';
import {services, takeSelectedFiles} from '../environment';

/** Runs the contract suite on the browser's ports. The selected files are its fixtures. */
export async function runPortContract(): Promise<ContractResult[]> {
  const {ports} = services;
  const fixtures = await takeSelectedFiles();
  const results: ContractResult[] = [];
  await runContract(
    {
      ports,
      writeFixture: (name, targetPath) =>
        ports.files.copyFile(
          fixtures.find(fixture => fixture.name === name)!.path!,
          targetPath,
        ),
    },
    result => results.push(result),
  );
  return results;
}

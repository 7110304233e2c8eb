import {writeFileSync} from 'node:fs';
import {PortError} from '@/services/ports/PortError';
import {createNodeFiles, nodeArchive} from '../fakes/nodeFiles';

/** The file that each operation leaves half written when it fails. */
const PARTIAL_FILE_PATHS = {
  writeTextAtomic: ([path]) => `${path}.tmp`,
  copyFile: ([, targetPath]) => targetPath,
  appendBytes: ([path]) => path,
  createArchive: ([, archivePath]) => archivePath,
};

/**
 * File ports whose operation number `faultIndex` goes wrong. In mode `fail` it rejects. In mode
 * `crash` neither it nor any later one ever returns, and `crashed` resolves.
 */
export function createFaultyPorts(rootDirectory, faultIndex, mode) {
  let operationCount = 0;
  let reportCrash;
  const crashed = new Promise(resolve => (reportCrash = resolve));

  async function runOperation(name, operation, args) {
    const index = operationCount++;
    if (index < faultIndex || (index > faultIndex && mode === 'fail')) {
      return operation(...args);
    }
    if (index === faultIndex && name in PARTIAL_FILE_PATHS) {
      writeFileSync(PARTIAL_FILE_PATHS[name](args), '{"partial');
    }
    if (mode === 'fail') {
      throw new PortError('noSpace', `injected failure in ${name}`);
    }
    reportCrash();
    return new Promise(() => undefined);
  }

  function wrapPort(port) {
    return Object.fromEntries(
      Object.entries(port).map(([name, member]) => [
        name,
        typeof member === 'function'
          ? (...args) => runOperation(name, member, args)
          : member,
      ]),
    );
  }

  return {
    files: wrapPort(createNodeFiles(rootDirectory)),
    archive: wrapPort(nodeArchive),
    crashed,
    hasFaulted: () => operationCount > faultIndex,
  };
}

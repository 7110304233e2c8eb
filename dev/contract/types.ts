import type {Ports} from '@/services/ports/Ports';
import type {FixtureName} from './fixturePaths';

export interface ContractPlatform {
  ports: Ports;
  writeFixture(name: FixtureName, targetPath: string): Promise<void>;
}

export interface ContractContext extends Ports {
  /** Empty at the start of each test, and removed after it. */
  directory: string;
  /** Copies a fixture into `directory`, and returns its path. */
  loadFixture(name: FixtureName, fileName?: string): Promise<string>;
}

export type ContractTest = (context: ContractContext) => Promise<void>;

/** Tests by name. */
export type ContractSuite = Record<string, ContractTest>;

export interface ContractResult {
  name: string;
  /** Null when the test passed. */
  failure: string | null;
}

import {chromium, type Page} from '@playwright/test';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {CommandResponse} from '../harness/main';
import {getLaunchOptions} from './chromium';
import {serveWebBuild} from './webBuild';

/** The harness page: the app's services with no screens, driven from Node. */
export class Harness {
  private constructor(readonly page: Page) {}

  static async open(page: Page, baseUrl: string): Promise<Harness> {
    await page.goto(new URL('harness/index.html', baseUrl).href);
    await page.waitForFunction('window.runCommand !== undefined');
    return new Harness(page);
  }

  /** Returns the exports of dev/harness/commands/`moduleName`.ts as remote functions. */
  getCommands<Module extends object>(moduleName: string): Module {
    return new Proxy({} as Module, {
      get:
        (_target, functionName) =>
        (...args: unknown[]) =>
          this.runCommand(moduleName, String(functionName), args),
    });
  }

  /** Offers local files to the next command that calls `takeSelectedFiles`. */
  async selectFiles(filePaths: string[]): Promise<void> {
    await this.page.setInputFiles('input', filePaths);
  }

  /** Runs a command that shares one file, and saves that file at `outputPath`. */
  async saveSharedFile<Result>(
    outputPath: string,
    runCommand: () => Promise<Result>,
  ): Promise<Result> {
    const [download, result] = await Promise.all([
      this.page.waitForEvent('download', {timeout: 0}),
      runCommand(),
    ]);
    await download.saveAs(outputPath);
    return result;
  }

  private async runCommand(
    moduleName: string,
    functionName: string,
    args: unknown[],
  ): Promise<unknown> {
    const response: CommandResponse = await this.page.evaluate(
      request => window.runCommand(request),
      {moduleName, functionName, args},
    );
    if (response.errorMessage !== undefined) {
      throw new Error(response.errorMessage);
    }
    return response.result;
  }
}

/** Runs `task` in a new headless Chromium with empty storage on disk. */
export async function withHarness<Result>(
  task: (harness: Harness) => Promise<Result>,
): Promise<Result> {
  const launchOptions = getLaunchOptions();
  const server = await serveWebBuild();
  const profileDirectory = mkdtempSync(path.join(tmpdir(), 'kinoply-'));
  let context;
  try {
    context = await chromium.launchPersistentContext(
      profileDirectory,
      launchOptions,
    );
    return await task(await Harness.open(context.pages()[0], server.url));
  } finally {
    await context?.close();
    await server.close();
    rmSync(profileDirectory, {recursive: true, force: true, maxRetries: 3});
  }
}

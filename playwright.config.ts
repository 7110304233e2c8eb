import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: '.cache/test-results',
  globalSetup: './test/browser/support/startServer.ts',
  tsconfig: './tsconfig.json',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: getLaunchOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MESA_EGL_VENDOR_FILE = '/usr/share/glvnd/egl_vendor.d/50_mesa.json';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Without a GPU, Mesa's llvmpipe is faster than Chromium's own SwiftShader.
  const webGlArguments = existsSync(MESA_EGL_VENDOR_FILE)
    ? [
        '--use-angle=gl-egl',
        '--ignore-gpu-blocklist',
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
      ]
    : ['--enable-unsafe-swiftshader'];
  return {
    executablePath: findChromium(),
    args: [...webGlArguments, '--disable-quic'],
  };
}

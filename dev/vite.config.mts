import {transformAsync} from '@babel/core';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const DEV_DIRECTORY = import.meta.dirname;
const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);

/** `.web.js` selects the web builds of the drawing and UI libraries. */
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated needs each worklet's closure, which only its Babel plugin records. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const isAppSource = /\.tsx?$/.test(id) && !id.includes('node_modules');
      if (
        !isAppSource ||
        !/react-native-(reanimated|gesture-handler|worklets)|'worklet'/.test(
          code,
        )
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  };
}

/** The colour picker `require`s a picture and expects its URI, where Vite would give a module. */
function inlineLibraryImages(): Plugin {
  return {
    name: 'library-images',
    transform: {
      filter: {id: /reanimated-color-picker/, code: '.png'},
      handler: (code, id) =>
        code.replace(
          /require\(['"](\.[^'"]+\.png)['"]\)/g,
          (_call, imagePath) => {
            const base64 = readFileSync(
              path.resolve(path.dirname(id), imagePath),
              'base64',
            );
            return JSON.stringify(`data:image/png;base64,${base64}`);
          },
        ),
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  };
  return {
    root: DEV_DIRECTORY,
    publicDir: path.join(ROOT_DIRECTORY, 'assets'),
    cacheDir: path.join(ROOT_DIRECTORY, '.cache/vite'),
    plugins: [transformWorklets(), inlineLibraryImages()],
    oxc: {jsx: {runtime: 'automatic'}},
    define,
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: /^@\//, replacement: `${ROOT_DIRECTORY}/src/`},
      ],
    },
    optimizeDeps: {
      entries: ['**/*.html', 'ports/worker/main.ts'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        plugins: [inlineLibraryImages()],
      },
    },
    worker: {format: 'es'},
    server: {host: '127.0.0.1'},
    build: {
      outDir: path.join(ROOT_DIRECTORY, '.cache/web'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'harness/index.html'].map(page =>
          path.join(DEV_DIRECTORY, page),
        ),
      },
    },
  };
});

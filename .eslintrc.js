/** Each layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'engine',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-camera-roll/camera-roll',
  '@react-native-documents/picker',
  'kinoply-media',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-share',
  'react-native-zip-archive',
];

const NO_DEV_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'App code must not import from dev/ or test/.',
};
const NO_PARENT_PATHS = {
  group: ['../*'],
  message: 'Use the @/ alias, so that the import direction can be checked.',
};
const NO_DEVICE_CODE = {
  group: ['@/native/*', '@/storage/*', ...DEVICE_LIBRARIES],
  message:
    'Reach the device through a port. Only phone entries import adapters.',
};
const NO_UI_LIBRARIES = {
  group: [
    '/react',
    '/react-native',
    '/react-native-*',
    '/zustand',
    '@/theme/*',
  ],
  allowTypeImports: true,
  message: 'The engine and the services must run without React.',
};
const NO_SKIA_ROOT = {
  name: '@shopify/react-native-skia',
  allowTypeImports: true,
  message: 'Skia is passed in. Import enums from @/engine/render/skiaEnums.',
};
const APP_PATTERNS = [NO_DEV_CODE, NO_PARENT_PATHS, NO_DEVICE_CODE];

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', {patterns, paths}],
    },
  };
}

function restrictDirectory(directory, forbiddenLayers) {
  const isHeadless = ['services', 'engine', 'data', 'utils'].includes(
    directory,
  );
  const layerPatterns = forbiddenLayers.map(layer => ({
    group: [`@/${layer}/*`],
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
    // Screens are typed by the navigator's route list.
    allowTypeImports: layer === 'navigation',
  }));
  return restrictImports(
    [`src/${directory}/**`],
    [
      ...APP_PATTERNS,
      ...layerPatterns,
      ...(isHeadless ? [NO_UI_LIBRARIES] : []),
    ],
    isHeadless ? [NO_SKIA_ROOT] : [],
  );
}

const HERMES_MESSAGE = 'Not available in Hermes.';
const CANVASKIT_MESSAGE =
  'Not implemented in CanvasKit, so it cannot be previewed or tested.';

const RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'TextDecoder', 'structuredClone', 'window', 'document'].map(
      name => ({name, message: HERMES_MESSAGE}),
    ),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
      name,
      message: 'The app makes no network requests.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    {object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE},
    ...['toSorted', 'throwIfAborted'].map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
    ...[
      'RuntimeShaderBuilder',
      'MakeRuntimeShader',
      'MakeRuntimeShaderWithChildren',
      'MakeArithmetic',
      'MakeCrop',
      'MakeEmpty',
      'MakeMagnifier',
      'MakeMatrixConvolution',
      'MakeMatrixTransform',
      'MakeMerge',
      'MakeSum',
      'extendedVisit',
      'matchFamilyStyle',
    ].map(property => ({property, message: CANVASKIT_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'MemberExpression[object.property.name="ImageFilter"][property.name=/^Make(Image|Picture|.*Lit.*)$/]',
      'MemberExpression[object.property.name="Path"][property.name="MakeFromText"]',
      'MemberExpression[object.property.name="PathEffect"][property.name="MakeCompose"]',
      'MemberExpression[object.name=/paragraph/i][property.name="getPath"]',
      'CallExpression[callee.property.name="MakeBlur"][arguments.length>4]',
    ].map(selector => ({selector, message: CANVASKIT_MESSAGE})),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['.cache', 'generated', '!.eslintrc.js', '!.prettierrc.js'],
  rules: {'no-bitwise': 'off', 'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {files: ['App.tsx', 'src/**'], rules: RUNTIME_RULES},
    restrictImports(['App.tsx'], APP_PATTERNS),
    restrictImports(['src/native/**', 'src/storage/**'], [NO_DEV_CODE]),
    {
      ...restrictImports(['dev/**'], [NO_DEVICE_CODE]),
      excludedFiles: ['dev/contract/phone/**'],
    },
    ...LAYERS.map((layer, index) =>
      restrictDirectory(layer, LAYERS.slice(0, index)),
    ),
    restrictDirectory('data', LAYERS.slice(0, -1)),
    restrictDirectory('theme', LAYERS),
    restrictDirectory('utils', LAYERS),
  ],
};

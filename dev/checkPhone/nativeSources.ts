import path from 'node:path';
import {
  MEDIA_MODULE,
  assertEmpty,
  listFilesRecursively,
  readText,
} from './repository';
import {
  findSyntaxErrorLines,
  findUnimplementedMethods,
  type Language,
} from './syntaxTrees';

const LAYOUTS = {
  swift: {
    extension: '.swift',
    appDirectory: 'ios/Kinoply',
    moduleDirectory: `${MEDIA_MODULE}/ios`,
  },
  kotlin: {
    extension: '.kt',
    appDirectory: 'android/app/src',
    moduleDirectory: `${MEDIA_MODULE}/android/src/main/java/com/margelo/nitro/kinoplymedia`,
  },
};

export function checkSyntax(language: Language): void {
  const {extension, appDirectory, moduleDirectory} = LAYOUTS[language];
  const errors = [appDirectory, moduleDirectory]
    .flatMap(directory => listFilesRecursively(directory, extension))
    .flatMap(file =>
      findSyntaxErrorLines(language, readText(file)).map(
        line => `${file}:${line}`,
      ),
    );
  assertEmpty(errors, 'Syntax errors');
}

/** Each generated `HybridXSpec` is implemented in the file `HybridX`. */
export function checkImplementations(language: Language): void {
  const {extension, moduleDirectory} = LAYOUTS[language];
  const specSuffix = `Spec${extension}`;
  const methods = listFilesRecursively(
    `${MEDIA_MODULE}/nitrogen/generated`,
    specSuffix,
  ).flatMap(specPath => {
    const className = path.basename(specPath, specSuffix);
    const source = readText(`${moduleDirectory}/${className}${extension}`);
    return findUnimplementedMethods(language, readText(specPath), source).map(
      method => `${className}.${method}`,
    );
  });
  assertEmpty(
    methods,
    'Missing, different from the spec, or without a working body',
  );
}

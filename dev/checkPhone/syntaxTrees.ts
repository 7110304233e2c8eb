import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

registerDynamicLanguage({swift, kotlin});

export type Language = 'swift' | 'kotlin';

const PLACEHOLDER =
  /\b(TODO|fatalError|NotImplementedError|preconditionFailure)\b/;
/** A first statement that only throws, or returns a literal or a settled promise. */
const TRIVIAL_STATEMENT =
  /^(throw\b|(return\s*)?(Promise\b[^.]*\.(resolved|rejected)\b|(true|false|nil|null|Unit|[\d.]*|"")$))/;

function parseSource(language: Language, source: string): SgNode {
  return parse(language, source).root();
}

function findByKind(node: SgNode, kind: string): SgNode[] {
  return node.findAll({rule: {kind}});
}

function findChild(node: SgNode, kind: string): SgNode | undefined {
  return node.children().find(child => child.is(kind));
}

/** The lines at which the parser had to skip or insert a token. */
export function findSyntaxErrorLines(
  language: Language,
  source: string,
): number[] {
  function visitNode(node: SgNode): number[] {
    const isInserted = node.isLeaf() && !node.isNamed() && node.text() === '';
    return node.is('ERROR') || isInserted
      ? [node.range().start.line + 1]
      : node.children().flatMap(visitNode);
  }
  return visitNode(parseSource(language, source));
}

/** The name, parameters and result of a method, in a form that ignores equivalent spellings. */
function getSignature(method: SgNode): string {
  return method
    .children()
    .filter(child => !child.is('modifiers') && !child.is('function_body'))
    .map(child => child.text())
    .join(' ')
    .replace(/\((any \w+)\)/g, '$1')
    .replace(/^func? | (-> Void|: Unit)$|\s/g, '')
    .replace(',)', ')');
}

function hasWorkingBody(method: SgNode): boolean {
  const body = findChild(method, 'function_body');
  const statements = body && (findChild(body, 'statements') ?? body);
  const first = statements
    ?.children()
    .find(node => node.isNamed() && !String(node.kind()).endsWith('comment'));
  return (
    first !== undefined &&
    !TRIVIAL_STATEMENT.test(first.text()) &&
    !PLACEHOLDER.test(method.text())
  );
}

/** The methods of a generated spec that `source` lacks, declares differently, or leaves as stubs. */
export function findUnimplementedMethods(
  language: Language,
  specSource: string,
  source: string,
): string[] {
  const spec = parseSource(language, specSource);
  const declared =
    language === 'swift'
      ? findByKind(spec, 'protocol_function_declaration')
      : findByKind(spec, 'function_declaration').filter(method =>
          /\babstract fun\b/.test(method.text()),
        );
  if (declared.length === 0) {
    throw new Error('specSource declares no method');
  }
  const implemented = findByKind(
    parseSource(language, source),
    'function_declaration',
  )
    .filter(hasWorkingBody)
    .map(getSignature);
  return declared
    .map(getSignature)
    .filter(signature => !implemented.includes(signature));
}

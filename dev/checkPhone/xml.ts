import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';
import {parse, type PlistObject} from 'plist';
import {readText} from './repository';

/** Throws unless the file is well-formed. */
export function readXmlElements(filePath: string, tagName = '*'): Element[] {
  const parser = new DOMParser({onError: onWarningStopParsing});
  try {
    return [
      ...parser
        .parseFromString(readText(filePath), 'text/xml')
        .getElementsByTagName(tagName),
    ];
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  }
}

export function readPlist(filePath: string): PlistObject {
  readXmlElements(filePath);
  return parse(readText(filePath)) as PlistObject;
}

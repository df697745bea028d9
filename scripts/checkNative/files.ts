import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- The checks themselves establish each file's shape.
export type Parsed = any;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export const readText = (file: string): string => readFileSync(file, 'utf8');
export const readJson = (file: string): Parsed => JSON.parse(readText(file));
export const readPlist = (file: string): Parsed => plist.parse(readText(file));
/** Every element is an array. Throws on malformed XML. */
export const readXml = (file: string): Parsed => xmlParser.parse(readText(file), true);

export const nativeLibraries: string[] = Object.keys(readJson('package.json').devDependencies).filter(
  name => name !== 'react-native' && readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

import assert from 'node:assert/strict';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { readText } from './project';

export type XmlElement = {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
};

/** The parser's ordered form: the tag's name holds the children. */
type ParsedNode = Record<string, unknown> & {
  ':@'?: Record<string, string>;
  '#text'?: string;
};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

function toElement({ ':@': attributes = {}, ...node }: ParsedNode): XmlElement {
  const [[tag, content]] = Object.entries(node) as [string, ParsedNode[]][];
  return {
    tag,
    attributes,
    children: content.filter(child => !('#text' in child)).map(toElement),
    text: content.map(child => child['#text'] ?? '').join(''),
  };
}

/** Throws on XML that is not well formed. */
export const parseXml = (xml: string) => toElement(parser.parse(xml, true)[0]);

export const readXml = (file: string) => parseXml(readText(file));

export const findAll = (parent: XmlElement, tag: string): XmlElement[] =>
  parent.children.flatMap(child =>
    child.tag === tag ? [child] : findAll(child, tag),
  );

export function findOne(parent: XmlElement, tag: string): XmlElement {
  const found = findAll(parent, tag);
  assert.equal(found.length, 1, `Expected one <${tag}> in <${parent.tag}>`);
  return found[0];
}

export const readPlist = <T = Record<string, unknown>>(file: string) =>
  parsePlist(readText(file)) as T;

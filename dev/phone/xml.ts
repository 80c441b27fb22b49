import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

export type XmlElement = {
  name: string;
  attributes: Record<string, string>;
  text: string;
};

type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
});

/** Every element of a file, in document order. It throws when the XML is malformed. */
export function readXml(path: string): XmlElement[] {
  return flatten(parser.parse(readFileSync(path, 'utf8'), true));
}

function flatten(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...node }) => {
    const [[name, children]] = Object.entries(node);
    if (!Array.isArray(children)) {
      return [];
    }
    const element = {
      name,
      attributes,
      text: children[0]?.['#text'] ?? '',
    } as XmlElement;
    return [element, ...flatten(children)];
  });
}

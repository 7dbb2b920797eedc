import { SaxesParser } from 'saxes';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  /** In document order, at any depth. */
  descendants: XmlElement[];
  /** The text of the element and its descendants. */
  text: string;
}

/** Returns the root element. Throws unless source is well-formed XML 1.0. */
export function parseSvg(source: string): XmlElement {
  const parser = new SaxesParser();
  const document: XmlElement = {
    name: '',
    attributes: {},
    descendants: [],
    text: '',
  };
  const openElements = [document];
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, descendants: [], text: '' };
    openElements.forEach(({ descendants }) => descendants.push(element));
    openElements.push(element);
  });
  parser.on('text', text =>
    openElements.forEach(element => (element.text += text)),
  );
  parser.on('closetag', () => openElements.pop());
  parser.write(source).close();
  return document.descendants[0];
}

export function findByName(parent: XmlElement, name: string): XmlElement[] {
  return parent.descendants.filter(element => element.name === name);
}

export function findByAttribute(
  parent: XmlElement,
  attribute: string,
): XmlElement[] {
  return parent.descendants.filter(element => attribute in element.attributes);
}

export function listTextLines(parent: XmlElement): string[] {
  return findByName(parent, 'text').map(element => element.text);
}

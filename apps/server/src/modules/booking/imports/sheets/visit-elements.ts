import { SaxesParser } from 'saxes';

const MAX_DEPTH = 50;

export interface XmlElement {
  attributes: Record<string, string>;
  parentName: string | undefined;
  /** The values and text runs in the element, without formulas and phonetic guides. */
  text: string;
}

/** Streams a workbook's part. `visitors` are keyed by local name, and run as an element closes. */
export function visitElements(
  xml: string,
  visitors: Record<string, (element: XmlElement) => void>,
): void {
  const parser = new SaxesParser<{ xmlns: false }>();
  const openNames: string[] = [];
  let text = '';

  function appendText(chunk: string): void {
    const [parentName, name] = openNames.slice(-2);
    if (name === 'v' || (name === 't' && parentName !== 'rPh')) text += chunk;
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name }) => {
    openNames.push(name.slice(name.indexOf(':') + 1));
    if (openNames.length > MAX_DEPTH) throw new Error(`xml is over ${MAX_DEPTH} elements deep`);
  });
  parser.on('closetag', ({ attributes }) => {
    const name = openNames.pop() ?? '';
    if (!Object.hasOwn(visitors, name)) return;

    visitors[name]?.({ attributes, parentName: openNames.at(-1), text });
    text = '';
  });
  parser.write(xml).close();
}

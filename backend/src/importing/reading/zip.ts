import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import { DOMParser } from '@xmldom/xmldom';
import { unzipSync, type Unzipped, zipSync } from 'fflate';

import { limitBytes, Refusal } from './refusal';

const MAX_PARTS = 20_000;

/** The parts of an Office file. A part is never inflated past the size that it declares. */
export function unpack(bytes: Uint8Array): Unzipped {
  let total = 0;
  let count = 0;
  return unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      total += Math.max(size, originalSize);
      limitBytes(total, IMPORT_LIMITS.unpackedBytes);
      if (++count > MAX_PARTS) throw new Refusal('too-large', `> ${MAX_PARTS} parts`);
      return true;
    },
  });
}

/** Libraries get this copy and never the upload, so they only see sizes that were checked. */
export const repack = (parts: Unzipped): Buffer => Buffer.from(zipSync(parts, { level: 0 }));

export const partText = (parts: Unzipped, name: string): string =>
  new TextDecoder().decode(parts[name]);

export function parseXml(xml: string): Document {
  const refuse = (cause: string): never => {
    throw new Refusal('damaged', cause);
  };
  return new DOMParser({ errorHandler: { error: refuse, fatalError: refuse } }).parseFromString(
    xml || '<none/>',
    'text/xml',
  );
}

export const elementsIn = (parent: Document | Element | undefined, tag: string): Element[] =>
  Array.from(parent?.getElementsByTagName(tag) ?? []);

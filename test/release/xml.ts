import { XMLParser } from 'fast-xml-parser';
import { read } from './tools';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

/** Throws if the file is not well formed. */
export const readXml = file => parser.parse(read(file), true);

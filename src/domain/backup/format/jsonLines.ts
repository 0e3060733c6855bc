import { Buffer } from 'buffer';

import { AppError } from '../../errors';
import { assertRecordSize } from './limits';

// data.json is a JSON array with one element per line, so neither side holds all of it in memory.

const LINE_FEED = 0x0a;
const COMMA = 0x2c;

export interface ArrayEncoder {
  addElement(element: object): void;
  endArray(): void;
  /** Returns the output since the previous call. */
  takeBytes(): Uint8Array;
}

export interface ArrayDecoder {
  /** Returns the elements whose lines end in `chunk`. */
  decodeChunk(chunk: Uint8Array): unknown[];
  assertComplete(): void;
}

/** The array must get at least one element. */
export function createArrayEncoder(): ArrayEncoder {
  const textEncoder = new TextEncoder();
  const separator = textEncoder.encode(',\n');
  const parts: Uint8Array[] = [];
  let prefix = textEncoder.encode('[\n');

  return {
    addElement(element) {
      const bytes = textEncoder.encode(JSON.stringify(element));
      assertRecordSize(bytes.length);
      parts.push(prefix, bytes);
      prefix = separator;
    },
    endArray() {
      parts.push(textEncoder.encode('\n]\n'));
    },
    takeBytes: () => Buffer.concat(parts.splice(0)),
  };
}

function parseElement(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('backupDamaged', {}, { cause });
  }
}

export function createArrayDecoder(): ArrayDecoder {
  let expectedLine: '[' | 'element' | ']' | 'none' = '[';
  let incompleteLine: Uint8Array = new Uint8Array();

  function decodeLine(text: string, hasComma: boolean): unknown[] {
    if (expectedLine === 'element') {
      expectedLine = hasComma ? 'element' : ']';
      return [parseElement(text)];
    }
    if (expectedLine === 'none' || text !== expectedLine || hasComma) {
      throw new AppError('backupDamaged', { expectedLine });
    }
    expectedLine = text === '[' ? 'element' : 'none';
    return [];
  }

  return {
    decodeChunk(chunk) {
      // Lines are split as bytes, because a chunk can end inside a UTF-8 sequence.
      const bytes = Buffer.concat([incompleteLine, chunk]);
      const elements: unknown[] = [];
      let start = 0;
      for (let end = bytes.indexOf(LINE_FEED); end !== -1; end = bytes.indexOf(LINE_FEED, start)) {
        const hasComma = bytes[end - 1] === COMMA;
        const textEnd = hasComma ? end - 1 : end;
        assertRecordSize(textEnd - start);
        elements.push(...decodeLine(bytes.toString('utf8', start, textEnd), hasComma));
        start = end + 1;
      }
      incompleteLine = bytes.subarray(start);
      // The last byte can be the comma, which is not part of the record.
      assertRecordSize(incompleteLine.length - 1);
      return elements;
    },
    assertComplete() {
      if (expectedLine !== 'none' || incompleteLine.length > 0) {
        throw new AppError('backupDamaged', { expectedLine });
      }
    },
  };
}

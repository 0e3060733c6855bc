import { Buffer } from 'node:buffer';

export interface JpegProperties {
  width: number;
  height: number;
  /** The EXIF orientation, 1 to 8. */
  orientation: number;
  /** Stands in for the pixels: it tells photos apart, and resizing keeps it. */
  comment: string;
}

const Marker = {
  startOfImage: 0xffd8,
  exif: 0xffe1,
  comment: 0xfffe,
  baselineFrame: 0xffc0,
  progressiveFrame: 0xffc2,
  endOfImage: 0xffd9,
};

const EXIF_HEADER = Buffer.from('Exif\0\0MM\0*\0\0\0\x08\0\x01', 'latin1');
/** The big-endian tag, type and count that precede the orientation's value. */
const ORIENTATION_TAG = encodeWords(0x0112, 3, 0, 1);

function encodeWords(...words: number[]): Buffer {
  return Buffer.from(words.flatMap(word => [word >> 8, word & 0xff]));
}

function encodeSegment(marker: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([encodeWords(marker, body.length + 2), body]);
}

/** Returns a JPEG file that has valid headers and no pixel data. */
export function encodeJpeg({
  width = 400,
  height = 300,
  orientation = 1,
  comment = '',
}: Partial<JpegProperties> = {}): Uint8Array {
  const segments = [
    encodeWords(Marker.startOfImage),
    encodeSegment(Marker.exif, EXIF_HEADER, ORIENTATION_TAG, encodeWords(orientation, 0, 0, 0)),
    encodeSegment(Marker.comment, Buffer.from(comment)),
    // Sample precision, dimensions, and one grayscale component.
    encodeSegment(Marker.baselineFrame, Buffer.of(8), encodeWords(height, width, 0x0101, 0x1100)),
    encodeWords(Marker.endOfImage),
  ];
  return new Uint8Array(Buffer.concat(segments));
}

/** Reads the headers of a JPEG file, and throws if `bytes` is not one. */
export function decodeJpeg(bytes: Uint8Array): JpegProperties {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const hasSignature = file.length >= 2 && file.readUInt16BE(0) === Marker.startOfImage;
  let orientation = 1;
  let comment = '';
  let offset = 2;

  while (hasSignature && offset + 4 <= file.length) {
    const marker = file.readUInt16BE(offset);
    const segmentEnd = offset + 2 + file.readUInt16BE(offset + 2);
    const body = file.subarray(offset + 4, segmentEnd);
    if (marker === Marker.baselineFrame || marker === Marker.progressiveFrame) {
      return { width: body.readUInt16BE(3), height: body.readUInt16BE(1), orientation, comment };
    }
    if (marker === Marker.exif && body.includes(ORIENTATION_TAG)) {
      orientation = body.readUInt16BE(body.indexOf(ORIENTATION_TAG) + ORIENTATION_TAG.length);
    }
    if (marker === Marker.comment) comment = body.toString();
    offset = segmentEnd;
  }
  throw new Error(`Found no JPEG frame header in ${file.length} bytes`);
}

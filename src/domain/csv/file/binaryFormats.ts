/** The first bytes of the files that are most often picked in place of a CSV file. */
const SIGNATURES = {
  // Also .xlsx, .ods, .numbers and .ist.
  zip: [0x50, 0x4b, 0x03, 0x04],
  xls: [0xd0, 0xcf, 0x11, 0xe0],
  pdf: [0x25, 0x50, 0x44, 0x46],
  png: [0x89, 0x50, 0x4e, 0x47],
  jpeg: [0xff, 0xd8, 0xff],
};

export function hasBinarySignature(bytes: Uint8Array): boolean {
  return Object.values(SIGNATURES).some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

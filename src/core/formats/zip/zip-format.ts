/** Constants and field accessors of the ZIP format (PKWARE APPNOTE 6.3). All integers are little-endian. */

export const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  centralHeader: 0x02014b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
  endRecord: 0x06054b50,
} as const;

/** The size of each record without its variable-length fields. */
export const RECORD_BYTES = {
  localHeader: 30,
  centralHeader: 46,
  zip64EndRecord: 56,
  zip64Locator: 20,
  endRecord: 22,
} as const;

export const COMPRESSION_METHODS = { stored: 0, deflate: 8 } as const;
export const FLAGS = { encrypted: 0x1, dataDescriptor: 0x8, utf8Name: 0x800 } as const;
export const ZIP64_EXTRA_FIELD_ID = 0x0001;

/** A 16-bit or 32-bit field with its maximum value defers to the corresponding ZIP64 field. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

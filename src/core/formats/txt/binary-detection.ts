/** Formats whose content can be almost free of control characters: PDF, PostScript, RTF, Office and HWP. */
const DOCUMENT_SIGNATURES = [
  '%PDF-',
  '%!PS',
  '{\\rtf',
  '\xD0\xCF\x11\xE0',
  'HWP Document File',
  'PK\x03\x04',
];

/** Omits those that occur in text files: NUL padding, tabs, line and page ends, the DOS end mark and escape. */
const BINARY_CONTROL_PATTERN = /[\x01-\x08\x0E-\x19\x1C-\x1F]/g;
/** Compressed data has about 9%. */
const MAX_CONTROL_RATIO = 0.03;

/** `headBytes` is the start of a file, and `sampleText` holds its decoded samples. */
export function isBinaryContent(headBytes: Uint8Array, sampleText: string): boolean {
  const head = String.fromCharCode(...headBytes.subarray(0, 32));
  if (DOCUMENT_SIGNATURES.some((signature) => head.startsWith(signature))) return true;
  // Most binary headers have zero bytes. A text file has them only as padding or damage, after its start.
  if (sampleText.slice(0, 16).includes('\0')) return true;

  const controlCount = sampleText.match(BINARY_CONTROL_PATTERN)?.length ?? 0;
  return controlCount > Math.max(sampleText.replaceAll('\0', '').length * MAX_CONTROL_RATIO, 1);
}

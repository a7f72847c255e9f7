import { OBJECT_PLACEHOLDER } from '../formatting';

const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Makes typed or pasted text valid as working text: LF line ends, no placeholders, no unpaired surrogates. */
export function cleanTypedText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll(OBJECT_PLACEHOLDER, '').replace(SURROGATES, '$1');
}

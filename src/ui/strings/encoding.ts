import type { TextEncoding } from '../../core/book';
import { defineStrings } from './define-strings';
import { formatCount } from './format';

/** The same in every UI language. */
export const ENCODING_NAMES: Record<TextEncoding, string> = {
  'utf-8': 'UTF-8',
  cp949: 'CP949',
  'utf-16le': 'UTF-16 LE',
  'utf-16be': 'UTF-16 BE',
  'windows-1252': 'Windows-1252',
  'windows-1251': 'Windows-1251',
  shift_jis: 'Shift_JIS',
  'euc-jp': 'EUC-JP',
  gb18030: 'GB18030',
  big5: 'Big5',
};

export const encodingStrings = defineStrings({
  en: {
    title: 'Encoding',
    hint: 'Choose the one that shows the text correctly.',
    bannerMessage: 'Some characters look broken.',
    chooseEncoding: 'Choose encoding',
    inactiveEdits: (count: number) =>
      `${formatCount(count)} ${count === 1 ? 'edit is' : 'edits are'} resting`,
    inactiveEditsHint: (encodingNames: string) =>
      `Edits made in ${encodingNames} come back with that encoding.`,
    descriptions: {
      'utf-8': 'Unicode',
      cp949: 'Korean, EUC-KR',
      'utf-16le': 'Unicode, Windows',
      'utf-16be': 'Unicode, big-endian',
      'windows-1252': 'Western, Latin-1',
      'windows-1251': 'Cyrillic',
      shift_jis: 'Japanese',
      'euc-jp': 'Japanese',
      gb18030: 'Simplified Chinese, GBK',
      big5: 'Traditional Chinese',
    } satisfies Record<TextEncoding, string>,
  },
  ko: {
    title: '인코딩',
    hint: '글자가 바르게 보이는 것을 골라 주세요.',
    bannerMessage: '글자가 깨져 보여요.',
    chooseEncoding: '인코딩 선택',
    inactiveEdits: (count) => `수정 ${formatCount(count)}개가 지금은 적용되지 않아요`,
    inactiveEditsHint: (encodingNames) => `${encodingNames} 인코딩으로 돌아가면 다시 적용돼요.`,
    descriptions: {
      'utf-8': '유니코드',
      cp949: '한국어, EUC-KR',
      'utf-16le': '유니코드, 윈도우',
      'utf-16be': '유니코드, 빅 엔디언',
      'windows-1252': '서유럽어, Latin-1',
      'windows-1251': '키릴 문자',
      shift_jis: '일본어',
      'euc-jp': '일본어',
      gb18030: '중국어 간체, GBK',
      big5: '중국어 번체',
    },
  },
});

import { toAppError, type AppErrorKind } from '../../core/errors';
import { LIMITS } from '../../core/limits';
import type { UiLanguage } from '../../core/preferences';
import { defineStrings } from './define-strings';
import { formatCount } from './format';

const txtLimit = `${LIMITS.txtFileBytes / 1024 ** 3} GB`;
const archiveLimit = `${LIMITS.archiveFileBytes / 1024 ** 3} GB`;
const fontLimit = `${LIMITS.fontFileBytes / 1024 ** 2} MB`;
const entryLimit = formatCount(LIMITS.archiveEntryCount);
const megapixelLimit = LIMITS.imagePixelCount / 1_000_000;
const replacementLimit = formatCount(LIMITS.replacementCount);

const errorStrings = defineStrings<Record<AppErrorKind, string>>({
  en: {
    'unsupported-format': 'Unsupported file type. Choose a TXT, EPUB, ZIP, CBZ or image file.',
    'empty-file': 'This file is empty.',
    'corrupt-file': 'This file is damaged or incomplete.',
    'no-images': 'No images in this file',
    'password-protected': 'This archive needs a password. Unpack it with another app first.',
    'rar-archive': 'RAR archives are not supported. Repack it as ZIP or CBZ.',
    'seven-zip-archive': '7z archives are not supported. Repack it as ZIP or CBZ.',
    'unsupported-compression': 'This archive uses an unsupported compression. Repack it as a standard ZIP.',
    'drm-protected': 'This book is protected by DRM, so only its seller’s app can open it.',
    'epub-not-utf8': 'The text of this EPUB is not in UTF-8. Save it as UTF-8 with an EPUB editor.',
    'file-too-large': `This file is too large. The limit is ${txtLimit} for TXT, ${archiveLimit} for archives and ${fontLimit} for fonts.`,
    'too-many-entries': `This archive holds more than ${entryLimit} files.`,
    'unpacked-too-large': 'The contents of this file are too large to unpack.',
    'nesting-too-deep': `This file holds archives nested more than ${LIMITS.archiveNestingDepth} deep.`,
    'image-too-large': `This image is larger than ${megapixelLimit} megapixels.`,
    'too-many-replacements': `There are more than ${replacementLimit} matches. Search for a longer phrase.`,
    'storage-full': 'There is not enough storage space. Free some and try again.',
    'file-missing': 'The file is missing from this device. Import it again.',
    'file-unreadable': 'This file could not be read.',
    'book-missing': 'This book is no longer in the library.',
    'invalid-font': 'This is not a valid .ttf or .otf font.',
    'invalid-locator': 'That place in the book could not be found.',
    'database-unavailable': 'The library’s database could not be read. Nothing was deleted.',
    'database-in-use': 'The library is open in another tab. Close that tab and try again.',
    'database-too-new': 'This library was saved by a newer version of the app. Update the app to open it.',
    'not-a-backup': 'This file is not a backup from this app.',
    'backup-imported-as-book': 'This is a backup. Restore it from Settings.',
    'backup-damaged': 'This backup is damaged. Nothing was changed.',
    'backup-too-new': 'This backup is from a newer version of the app. Update the app to restore it.',
    'speech-failed': 'The speech engine reported an error. Try again, or choose another voice.',
    'speech-stalled': 'The speech engine stopped responding. Try again, or choose another voice.',
    'audio-unavailable': 'Another app or a call is using the sound. Try again afterwards.',
    cancelled: 'Cancelled.',
    unexpected: 'Something went wrong. Try again.',
  },
  ko: {
    'unsupported-format': '지원하지 않는 파일이에요. TXT, EPUB, ZIP, CBZ 또는 이미지 파일을 골라 주세요.',
    'empty-file': '빈 파일이에요.',
    'corrupt-file': '파일이 손상되었거나 일부가 없어요.',
    'no-images': '이 파일에는 이미지가 없어요',
    'password-protected': '암호가 걸린 압축 파일이에요. 다른 앱에서 먼저 압축을 풀어 주세요.',
    'rar-archive': 'RAR 파일은 지원하지 않아요. ZIP이나 CBZ로 다시 압축해 주세요.',
    'seven-zip-archive': '7z 파일은 지원하지 않아요. ZIP이나 CBZ로 다시 압축해 주세요.',
    'unsupported-compression': '지원하지 않는 압축 방식이에요. 일반 ZIP으로 다시 압축해 주세요.',
    'drm-protected': 'DRM으로 보호된 책이라 구입한 서점의 앱에서만 열 수 있어요.',
    'epub-not-utf8': '본문이 UTF-8이 아닌 EPUB이에요. EPUB 편집기에서 UTF-8로 다시 저장해 주세요.',
    'file-too-large': `파일이 너무 커요. TXT는 ${txtLimit}, 압축 파일은 ${archiveLimit}, 글꼴은 ${fontLimit}까지 열 수 있어요.`,
    'too-many-entries': `압축 파일 안의 파일이 ${entryLimit}개를 넘어요.`,
    'unpacked-too-large': '압축을 풀기에는 내용이 너무 커요.',
    'nesting-too-deep': `압축 파일이 ${LIMITS.archiveNestingDepth}겹보다 많이 겹쳐 있어요.`,
    'image-too-large': `이미지가 ${megapixelLimit}메가픽셀보다 커요.`,
    'too-many-replacements': `찾은 곳이 ${replacementLimit}개를 넘어요. 더 긴 말로 검색해 주세요.`,
    'storage-full': '저장 공간이 부족해요. 공간을 비운 뒤 다시 시도해 주세요.',
    'file-missing': '기기에서 파일을 찾을 수 없어요. 다시 가져와 주세요.',
    'file-unreadable': '파일을 읽을 수 없어요.',
    'book-missing': '서재에 없는 책이에요.',
    'invalid-font': '올바른 .ttf 또는 .otf 글꼴이 아니에요.',
    'invalid-locator': '책에서 그 위치를 찾을 수 없어요.',
    'database-unavailable': '서재 데이터베이스를 읽을 수 없어요. 지워진 것은 없어요.',
    'database-in-use': '서재가 다른 탭에 열려 있어요. 그 탭을 닫고 다시 시도해 주세요.',
    'database-too-new': '더 새로운 버전의 앱에서 저장한 서재예요. 앱을 업데이트해 주세요.',
    'not-a-backup': '이 앱의 백업 파일이 아니에요.',
    'backup-imported-as-book': '백업 파일이에요. 설정에서 복원해 주세요.',
    'backup-damaged': '백업 파일이 손상되었어요. 바뀐 것은 없어요.',
    'backup-too-new': '더 새로운 버전의 앱에서 만든 백업이에요. 앱을 업데이트해 주세요.',
    'speech-failed': '음성 엔진에 오류가 생겼어요. 다시 시도하거나 다른 목소리를 골라 주세요.',
    'speech-stalled': '음성 엔진이 응답하지 않아요. 다시 시도하거나 다른 목소리를 골라 주세요.',
    'audio-unavailable': '통화 중이거나 다른 앱이 소리를 쓰고 있어요. 끝난 뒤 다시 시도해 주세요.',
    cancelled: '취소했어요.',
    unexpected: '문제가 생겼어요. 다시 시도해 주세요.',
  },
});

/** Returns the message that a user sees for `error`. */
export function describeError(error: unknown, language: UiLanguage): string {
  return errorStrings[language][toAppError(error).kind];
}

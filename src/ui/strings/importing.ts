import { defineStrings } from './define-strings';
import { formatCount } from './format';
import { formatBookCount } from './library';

export const importStrings = defineStrings({
  en: {
    importing: (fileName: string) => `Importing ${fileName}`,
    fileNumber: (number: number, count: number) => `File ${formatCount(number)} of ${formatCount(count)}`,
    refusedFile: (fileName: string) => `Could not import ${fileName}`,
    statuses: {
      refused: 'Skipped',
      declined: 'Not updated',
      duplicate: 'Already in your library',
      updated: 'Updated',
      repaired: 'File restored',
      added: 'Added to your library',
    },
    importedCount: (count: number) => (count === 0 ? 'No books added' : `${formatBookCount(count)} added`),
    partlyImported: (addedCount: number, skippedCount: number) =>
      `${formatBookCount(addedCount)} added, ${formatCount(skippedCount)} skipped`,
    statusCount: (status: string, count: number) => `${status}: ${formatCount(count)}`,
    cancelled: 'The import was cancelled.',
    remainingFiles: (count: number) =>
      count === 1 ? '1 more file was not imported.' : `${formatCount(count)} more files were not imported.`,
    nothingFound: 'No TXT, EPUB, ZIP, CBZ or image books were found.',
    extraFiles: 'Covers and notes left out',
    summaryTitle: 'Import summary',
    details: 'Details',
    open: 'Open',
    updateTitle: (bookTitle: string) => `Update “${bookTitle}”?`,
    updateMessage: (fileName: string) =>
      `${fileName} continues this book. Updating keeps your place, bookmarks and edits.`,
    lostEdits: (count: number) =>
      count === 1
        ? '1 edit does not fit the new file and would be lost.'
        : `${formatCount(count)} edits do not fit the new file and would be lost.`,
    update: 'Update',
    addAsNew: 'Add as a new book',
    skip: 'Skip',
  },
  ko: {
    importing: (fileName) => `${fileName} 가져오는 중`,
    fileNumber: (number, count) => `${formatCount(count)}개 중 ${formatCount(number)}번째`,
    refusedFile: (fileName) => `${fileName} 파일을 가져오지 못했어요`,
    statuses: {
      refused: '건너뜀',
      declined: '업데이트 안 함',
      duplicate: '이미 서재에 있어요',
      updated: '업데이트했어요',
      repaired: '파일을 복구했어요',
      added: '서재에 추가했어요',
    },
    importedCount: (count) => (count === 0 ? '추가한 책이 없어요' : `${formatCount(count)}권을 추가했어요`),
    partlyImported: (addedCount, skippedCount) =>
      `${formatCount(addedCount)}권 추가, ${formatCount(skippedCount)}개 건너뜀`,
    statusCount: (status, count) => `${status} (${formatCount(count)}개)`,
    cancelled: '가져오기를 취소했어요.',
    remainingFiles: (count) => `남은 파일 ${formatCount(count)}개는 가져오지 않았어요.`,
    nothingFound: 'TXT, EPUB, ZIP, CBZ, 이미지로 된 책을 찾지 못했어요.',
    extraFiles: '제외한 표지와 안내문',
    summaryTitle: '가져오기 결과',
    details: '자세히',
    open: '열기',
    updateTitle: (bookTitle) => `‘${bookTitle}’ 책을 업데이트할까요?`,
    updateMessage: (fileName) =>
      `${fileName} 파일에 뒷이야기가 더 있어요. 업데이트해도 읽던 위치와 책갈피, 고친 내용은 그대로예요.`,
    lostEdits: (count) => `다만 고친 곳 ${formatCount(count)}군데는 새 파일과 맞지 않아 사라져요.`,
    update: '업데이트',
    addAsNew: '새 책으로 추가',
    skip: '건너뛰기',
  },
});

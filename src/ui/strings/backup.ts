import { defineStrings } from './define-strings';
import { formatCount } from './format';

function formatBookCount(count: number): string {
  return count === 1 ? '1 book' : `${formatCount(count)} books`;
}

function formatByteSize(byteCount: number): string {
  if (byteCount >= 1024 ** 3) return `${(byteCount / 1024 ** 3).toFixed(1)} GB`;
  if (byteCount >= 1024 ** 2) return `${Math.round(byteCount / 1024 ** 2)} MB`;
  return `${Math.ceil(byteCount / 1024)} KB`;
}

export const backupStrings = defineStrings({
  en: {
    section: 'Backup',
    includeBooks: 'Include the books',
    librarySize: (bookCount: number, byteCount: number) =>
      `${formatBookCount(bookCount)}, ${formatByteSize(byteCount)}`,
    save: 'Save a backup',
    saveHint: 'One file with your places, bookmarks, edits, shelves, settings and fonts.',
    restore: 'Restore a backup',
    restoreHint: 'Adds to your library and applies the saved settings. Newer progress is kept.',
    saving: 'Saving the backup',
    restoring: 'Restoring the backup',
    phases: {
      records: 'Copying places, bookmarks and edits',
      files: 'Copying files',
      verification: 'Checking the backup',
      export: 'Saving the file',
    },
    saved: 'Backup saved',
    saveFailed: 'The backup was not saved',
    restored: 'Backup restored',
    restoreFailed: (fileName: string) => `“${fileName}” was not restored`,
    addedBooks: (count: number) => `${formatBookCount(count)} added.`,
    mergedBooks: (count: number) => `${formatBookCount(count)} merged.`,
    missingFiles: (count: number) =>
      count === 1
        ? '1 book has no file. Import it again to read on.'
        : `${formatCount(count)} books have no file. Import them again to read on.`,
    conflictingEdits: (count: number) =>
      `${count === 1 ? '1 edit was' : `${formatCount(count)} edits were`} skipped, because you edited the same text here.`,
  },
  ko: {
    section: '백업',
    includeBooks: '책 파일도 담기',
    librarySize: (bookCount, byteCount) => `${formatCount(bookCount)}권, ${formatByteSize(byteCount)}`,
    save: '백업 저장',
    saveHint: '읽던 위치, 책갈피, 수정 내역, 책장, 설정, 글꼴을 파일 하나에 담아요.',
    restore: '백업 복원',
    restoreHint: '서재에 합치고 저장된 설정을 적용해요. 더 최근에 읽은 위치는 그대로 둬요.',
    saving: '백업을 저장하는 중',
    restoring: '백업을 복원하는 중',
    phases: {
      records: '위치, 책갈피, 수정 내역 복사 중',
      files: '파일 복사 중',
      verification: '백업 확인 중',
      export: '파일 저장 중',
    },
    saved: '백업을 저장했어요',
    saveFailed: '백업을 저장하지 못했어요',
    restored: '백업을 복원했어요',
    restoreFailed: (fileName) => `‘${fileName}’ 파일을 복원하지 못했어요`,
    addedBooks: (count) => `${formatCount(count)}권을 추가했어요.`,
    mergedBooks: (count) => `${formatCount(count)}권의 기록을 합쳤어요.`,
    missingFiles: (count) => `${formatCount(count)}권은 파일이 없어요. 다시 가져오면 이어서 읽을 수 있어요.`,
    conflictingEdits: (count) => `수정 ${formatCount(count)}건은 이 기기에서 고친 곳과 겹쳐 건너뛰었어요.`,
  },
});

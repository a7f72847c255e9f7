import { defineStrings } from './define-strings';
import { formatCount } from './format';

function formatEditCount(count: number): string {
  return count === 1 ? '1 edit' : `${formatCount(count)} edits`;
}

export const editingStrings = defineStrings({
  en: {
    editPage: 'Edit page',
    pageText: 'Page text',
    saved: 'Saved',
    saveFailed: 'Your changes were not saved.',
    pageFailed: 'This page could not be opened for editing',
    noTextTitle: 'No text on this page',
    noTextMessage: 'Turn to a page with text to edit it.',
    discardTitle: 'Discard changes?',
    discardMessage: 'Your changes to this page have not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    noEditsTitle: 'No edits yet',
    noEditsMessage: 'Tap Edit while reading to fix a page, or search for a word to replace it everywhere.',
    listFailed: 'The edits could not be loaded',
    groups: { batches: 'Replaced everywhere', typedEdits: 'Page edits' },
    showMore: 'Show more',
    editCount: formatEditCount,
    inactiveEdits: (count: number, encoding: string) =>
      `${formatEditCount(count)} made in ${encoding} will come back when you choose that encoding again.`,
    describeChange: (oldText: string, newText: string) => `“${oldText}” → “${newText}”`,
    revert: 'Revert',
    revertTitle: 'Revert this edit?',
    reverted: 'Edit reverted',
    revertFailed: 'The edit could not be reverted',
    undoing: 'Undoing the replacement',
    undone: 'Replacement undone',
    undoFailed: 'The replacement could not be undone',
  },
  ko: {
    editPage: '페이지 편집',
    pageText: '페이지 본문',
    saved: '저장했어요',
    saveFailed: '고친 내용을 저장하지 못했어요.',
    pageFailed: '이 페이지를 편집할 수 없어요',
    noTextTitle: '이 페이지에는 글이 없어요',
    noTextMessage: '글이 있는 페이지로 넘긴 뒤 편집해 주세요.',
    discardTitle: '저장하지 않고 나갈까요?',
    discardMessage: '이 페이지에서 고친 내용이 사라져요.',
    discard: '나가기',
    keepEditing: '계속 편집',
    noEditsTitle: '아직 고친 곳이 없어요',
    noEditsMessage: '읽다가 편집을 눌러 고치거나, 단어를 검색해서 한꺼번에 바꿔 보세요.',
    listFailed: '수정 내역을 불러올 수 없어요',
    groups: { batches: '모두 바꾸기', typedEdits: '페이지 편집' },
    showMore: '더 보기',
    editCount: (count) => `${formatCount(count)}곳`,
    inactiveEdits: (count, encoding) =>
      `${encoding}에서 고친 ${formatCount(count)}곳은 그 인코딩을 다시 고르면 돌아와요.`,
    describeChange: (oldText, newText) => `“${oldText}” → “${newText}”`,
    revert: '되돌리기',
    revertTitle: '원래대로 되돌릴까요?',
    reverted: '되돌렸어요',
    revertFailed: '되돌리지 못했어요',
    undoing: '바꾸기를 취소하는 중',
    undone: '바꾸기를 취소했어요',
    undoFailed: '바꾸기를 취소하지 못했어요',
  },
});

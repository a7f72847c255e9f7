import { defineStrings } from './define-strings';
import { formatCount } from './format';

const TIME_OF_DAY_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

export const contentsStrings = defineStrings({
  en: {
    tabNames: { chapters: 'Chapters', bookmarks: 'Bookmarks' },
    filter: 'Filter by title or number',
    noFilterMatches: 'No titles match',
    noFilterMatchesHint: 'Try fewer letters, or only the number.',
    noChapters: 'No chapters found',
    noChaptersHint: 'Use the slider, search or bookmarks to move around this book.',
    findingChapters: (percent: string) => `Finding chapters… ${percent}`,
    numberingIssues: {
      missing: (numbers: string) => `Missing: ${numbers}`,
      repeated: (numbers: string) => `Repeated: ${numbers}`,
    },
    andMore: (numbers: string, count: number) => `${numbers} and ${formatCount(count)} more`,
    showNextIssue: 'Shows the next one in the list',
    addBookmark: 'Bookmark',
    removeBookmark: 'Remove bookmark',
    bookmarkRemoved: 'Bookmark removed',
    noBookmarks: 'No bookmarks yet',
    noBookmarksHint: 'Tap the bookmark in the top bar to mark a page.',
    sleepMarks: 'While the sleep timer ran',
    formatDate: (time: number) => new Date(time).toLocaleDateString('en-US', { dateStyle: 'medium' }),
    formatTimeOfDay: (time: number) => new Date(time).toLocaleTimeString('en-US', TIME_OF_DAY_FORMAT),
    loadFailed: 'This list could not be loaded',
  },
  ko: {
    tabNames: { chapters: '목차', bookmarks: '책갈피' },
    filter: '제목이나 번호로 찾기',
    noFilterMatches: '일치하는 제목이 없어요',
    noFilterMatchesHint: '더 짧게 쓰거나 번호만 입력해 보세요.',
    noChapters: '목차를 찾지 못했어요',
    noChaptersHint: '슬라이더나 검색, 책갈피로 이동할 수 있어요.',
    findingChapters: (percent) => `목차를 찾는 중… ${percent}`,
    numberingIssues: {
      missing: (numbers) => `빠진 회차: ${numbers}`,
      repeated: (numbers) => `중복 회차: ${numbers}`,
    },
    andMore: (numbers, count) => `${numbers} 외 ${formatCount(count)}곳`,
    showNextIssue: '목록에서 다음 위치를 보여 줘요',
    addBookmark: '책갈피 추가',
    removeBookmark: '책갈피 삭제',
    bookmarkRemoved: '책갈피를 삭제했어요',
    noBookmarks: '아직 책갈피가 없어요',
    noBookmarksHint: '위쪽 메뉴의 책갈피를 누르면 페이지를 표시할 수 있어요.',
    sleepMarks: '취침 타이머 중에 들은 곳',
    formatDate: (time) => new Date(time).toLocaleDateString('ko-KR', { dateStyle: 'medium' }),
    formatTimeOfDay: (time) => new Date(time).toLocaleTimeString('ko-KR', TIME_OF_DAY_FORMAT),
    loadFailed: '목록을 불러올 수 없어요',
  },
});

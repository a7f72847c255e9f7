import { defineStrings } from './define-strings';

export const comicStrings = defineStrings({
  en: {
    readingModes: { webtoon: 'Webtoon', paged: 'Paged', manga: 'Manga' },
    readingModeHints: {
      webtoon: 'Scrolls down without breaks.',
      paged: 'Reads from left to right.',
      manga: 'Reads from right to left.',
    },
    twoPageSpread: 'Two pages in landscape',
    twoPageSpreadHint: 'The cover and wide pages stay alone.',
    episodes: 'Episodes',
    noEpisodes: 'No episodes found',
    noEpisodesHint: 'Folders inside an archive are listed here. Use the slider to go to a page.',
    pageName: (pageNumber: number) => `Page ${pageNumber}`,
    pageFailed: (pageNumber: number) => `Page ${pageNumber} could not be shown`,
    pageFailedHint: 'The image is damaged, too large or of an unsupported type.',
  },
  ko: {
    readingModes: { webtoon: '웹툰', paged: '페이지', manga: '일본 만화' },
    readingModeHints: {
      webtoon: '끊김 없이 아래로 스크롤해요.',
      paged: '왼쪽에서 오른쪽으로 읽어요.',
      manga: '오른쪽에서 왼쪽으로 읽어요.',
    },
    twoPageSpread: '가로 화면에서 두 쪽 보기',
    twoPageSpreadHint: '표지와 넓은 페이지는 한 장씩 보여요.',
    episodes: '회차',
    noEpisodes: '회차를 찾지 못했어요',
    noEpisodesHint: '압축 파일 안의 폴더가 여기에 나와요. 슬라이더로 원하는 쪽에 갈 수 있어요.',
    pageName: (pageNumber) => `${pageNumber}쪽`,
    pageFailed: (pageNumber) => `${pageNumber}쪽을 표시할 수 없어요`,
    pageFailedHint: '이미지가 손상되었거나, 너무 크거나, 지원하지 않는 형식이에요.',
  },
});

import { defineStrings } from './define-strings';

/** Strings of the images, links and notes in a book. */
export const richContentStrings = defineStrings({
  en: {
    image: 'Image',
    zoomImage: 'Zoom image',
    imageUnavailable: 'Image not available',
    note: 'Note',
    goToNote: 'Go to note',
    linkTargetMissing: 'This link leads to a page that is not in the book',
  },
  ko: {
    image: '이미지',
    zoomImage: '이미지 확대',
    imageUnavailable: '표시할 수 없는 이미지예요',
    note: '주석',
    goToNote: '주석으로 이동',
    linkTargetMissing: '이 책에 없는 페이지로 가는 링크예요',
  },
});

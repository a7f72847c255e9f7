import { defineStrings } from './define-strings';

export const fontStrings = defineStrings({
  en: {
    font: 'Font',
    loadFont: 'Load font',
    standardFontNames: {
      default: 'Default',
      system: 'System font',
      'bundled-serif': 'Gowun Batang',
      'system-serif': 'Serif',
      'system-monospace': 'Monospace',
    },
    loaded: (name: string) => `Loaded “${name}”`,
    alreadyLoaded: (name: string) => `“${name}” is already loaded`,
    loadFailed: 'The font could not be loaded',
    importedFonts: 'Imported fonts',
    loadFontHint: 'A .ttf or .otf file. Choose it under Aa while you read.',
    unavailable: 'The file is missing or damaged. Load it again.',
    deleteFont: (name: string) => `Delete ${name}`,
    deleteTitle: (name: string) => `Delete “${name}”?`,
    deleteMessage: 'Books that use it change to the system font.',
  },
  ko: {
    font: '글꼴',
    loadFont: '글꼴 불러오기',
    standardFontNames: {
      default: '기본',
      system: '시스템 글꼴',
      'bundled-serif': '고운바탕',
      'system-serif': '세리프',
      'system-monospace': '고정폭',
    },
    loaded: (name) => `‘${name}’ 글꼴을 불러왔어요`,
    alreadyLoaded: (name) => `‘${name}’ 글꼴은 이미 있어요`,
    loadFailed: '글꼴을 불러올 수 없어요',
    importedFonts: '불러온 글꼴',
    loadFontHint: '.ttf나 .otf 파일을 불러온 뒤, 책을 읽을 때 Aa에서 골라 주세요.',
    unavailable: '파일이 없거나 손상되었어요. 다시 불러와 주세요.',
    deleteFont: (name) => `${name} 삭제`,
    deleteTitle: (name) => `‘${name}’ 글꼴을 삭제할까요?`,
    deleteMessage: '이 글꼴을 쓰던 책은 시스템 글꼴로 바뀌어요.',
  },
});

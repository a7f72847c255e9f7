import { defineStrings } from './define-strings';

export const settingsStrings = defineStrings({
  en: {
    title: 'Settings',
    defaultTheme: 'Default theme',
    defaultReadingMode: 'Default reading mode',
    defaultReadingModeHint: 'For new books',
    language: 'Language',
    languages: { system: 'System', en: 'English', ko: '한국어' },
    aboutSection: 'About',
    privacy:
      'This app has no account and no internet access. Your books and reading history stay on this device, unless you export them or save a backup.',
    fontCredit: 'Gowun Batang © The Gowun Batang Project Authors, used under the SIL Open Font License 1.1.',
  },
  ko: {
    title: '설정',
    defaultTheme: '기본 테마',
    defaultReadingMode: '기본 읽기 방식',
    defaultReadingModeHint: '새 책에 적용',
    language: '언어',
    languages: { system: '시스템', en: 'English', ko: '한국어' },
    aboutSection: '정보',
    privacy:
      '이 앱은 계정도 인터넷 연결도 쓰지 않아요. 직접 내보내거나 백업하지 않는 한, 책과 읽은 기록은 이 기기에만 남아요.',
    fontCredit: '고운바탕 © The Gowun Batang Project Authors. SIL Open Font License 1.1에 따라 사용해요.',
  },
});

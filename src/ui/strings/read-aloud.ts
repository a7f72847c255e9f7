import { defineStrings } from './define-strings';

export const mediaLabels = defineStrings({
  en: {
    channel: 'Read aloud',
    play: 'Play',
    pause: 'Pause',
    previous: 'Previous sentence',
    next: 'Next sentence',
    stop: 'Stop reading aloud',
  },
  ko: {
    channel: '읽어 주기',
    play: '재생',
    pause: '일시 정지',
    previous: '이전 문장',
    next: '다음 문장',
    stop: '읽어 주기 끝내기',
  },
});

export const readAloudStrings = defineStrings({
  en: {
    readAloud: 'Read aloud',
    controls: 'Read-aloud controls',
    openBook: (title: string) => `Return to ${title}`,
    sentence: 'Sentence',
    readFromHere: 'Read aloud from here',
    noSentence: 'There is no more text to read from here.',
    bookEnded: 'Reached the end of the book',
    speechSettings: 'Speed, pitch and voice',
    speed: 'Speed',
    pitch: 'Pitch',
    voice: 'Voice',
    numberedVoice: (number: number) => `Voice ${number}`,
    otherLanguages: 'Voices for other languages',
    offlineVoicesOnly: 'Only voices that work offline are listed, so your books never leave this device.',
    skipHanjaGlosses: 'Skip Hanja in brackets',
    skipHanjaGlossesExample: 'Reads 무정(無情) as 무정',
    sleepTimer: 'Sleep timer',
    sleepModes: { off: 'Off', m15: '15 min', m30: '30 min', m60: '60 min', chapter: 'End of chapter' },
    idleTimer: 'Timer',
    chapterTimer: 'Chapter',
    sleepMarksHint:
      'While the timer runs, a mark is left in Bookmarks every five minutes, so you can go back to the last thing you remember.',
    missingVoice: {
      ko: 'No Korean voice is installed',
      en: 'No English voice is installed',
      other: 'No voice is installed',
    },
    installVoice: 'Download a voice that works offline in the speech settings, then try again.',
    installVoiceDirections:
      'Download a voice in your device’s speech settings, then try again. On an iPhone or iPad, open Settings › Accessibility › Read & Speak (or Spoken Content) › Voices.',
    openSpeechSettings: 'Open speech settings',
  },
  ko: {
    readAloud: '읽어 주기',
    controls: '읽어 주기 조작',
    openBook: (title) => `${title} 이어 보기`,
    sentence: '문장',
    readFromHere: '여기부터 읽어 주기',
    noSentence: '여기부터는 읽을 글이 없어요.',
    bookEnded: '책을 끝까지 읽었어요',
    speechSettings: '속도, 음높이, 목소리',
    speed: '속도',
    pitch: '음높이',
    voice: '목소리',
    numberedVoice: (number) => `목소리 ${number}`,
    otherLanguages: '다른 언어의 목소리',
    offlineVoicesOnly: '책 내용이 기기 밖으로 나가지 않도록, 오프라인에서 쓸 수 있는 목소리만 보여 드려요.',
    skipHanjaGlosses: '괄호 속 한자 건너뛰기',
    skipHanjaGlossesExample: '‘무정(無情)’을 ‘무정’으로 읽어요',
    sleepTimer: '취침 타이머',
    sleepModes: { off: '끄기', m15: '15분', m30: '30분', m60: '60분', chapter: '이 장이 끝날 때' },
    idleTimer: '타이머',
    chapterTimer: '장 끝',
    sleepMarksHint:
      '타이머가 켜져 있는 동안 5분마다 책갈피에 표시를 남겨요. 마지막으로 기억나는 곳으로 돌아갈 수 있어요.',
    missingVoice: {
      ko: '한국어 목소리가 없어요',
      en: '영어 목소리가 없어요',
      other: '설치된 목소리가 없어요',
    },
    installVoice: '음성 설정에서 오프라인용 목소리를 내려받은 뒤 다시 시도해 주세요.',
    installVoiceDirections:
      '기기의 음성 설정에서 목소리를 내려받은 뒤 다시 시도해 주세요. iPhone과 iPad에서는 설정 › 손쉬운 사용 › 읽기 및 말하기(또는 콘텐츠 말하기) › 음성에 있어요.',
    openSpeechSettings: '음성 설정 열기',
  },
});

export function formatRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}

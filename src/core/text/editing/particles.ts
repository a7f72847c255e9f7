import { hasBatchim, josa } from 'es-hangul';

import { isHangulSyllable } from '../characters';
import type { TextChange } from '../working-text';

interface Particle {
  afterConsonant: string;
  afterVowel: string;
  /** Matches what may follow the particle in its word. Anything else makes the word a compound noun. */
  suffix: RegExp;
  /** Set if `afterVowel` is also right after a consonant, or belongs to another particle. */
  isOneWay?: boolean;
}

const NOTHING = /^$/;
const ANYTHING = /^/;
const AUXILIARIES = /^(?:은|는|를|도|만|의|요|서|선|써|부터|까지|조차|라도|라면)*$/;
const QUOTATION_ENDINGS = /^(?:고|고는|고도|고요|곤|는|는데|니|니까|던|던가|도|든가|든지|며|면|면서|서|야)?$/;
const NAME_PARTICLES =
  /^(?:가|는|를|도|의|와|만|네|한테|에게|보다|처럼|하고|까지|부터|조차|밖에)(?:서|은|는|도|만|의)*$/;
/** Particles and forms of the copula that take a leading 이 after a consonant. */
const COPULA_FORMS =
  '나 나마 나요 란 며 든 든가 든지 여 야말로 다 고 지 지만 죠 면 냐 니 니까 구나 군 잖아 잖아요 거나 던 네요'.split(
    ' ',
  );

const PARTICLES: readonly Particle[] = [
  { afterConsonant: '이', afterVowel: '가', suffix: NOTHING },
  { afterConsonant: '은', afterVowel: '는', suffix: /^(?:요|커녕)?$/ },
  { afterConsonant: '을', afterVowel: '를', suffix: /^요?$/ },
  { afterConsonant: '과', afterVowel: '와', suffix: AUXILIARIES },
  { afterConsonant: '으로', afterVowel: '로', suffix: AUXILIARIES },
  { afterConsonant: '으론', afterVowel: '론', suffix: NOTHING },
  { afterConsonant: '아', afterVowel: '야', suffix: NOTHING },
  { afterConsonant: '이야', afterVowel: '야', suffix: NOTHING, isOneWay: true },
  { afterConsonant: '이랑', afterVowel: '랑', suffix: AUXILIARIES },
  { afterConsonant: '이라', afterVowel: '라', suffix: QUOTATION_ENDINGS },
  { afterConsonant: '이었', afterVowel: '였', suffix: ANYTHING },
  { afterConsonant: '이에요', afterVowel: '예요', suffix: NOTHING },
  ...COPULA_FORMS.map((form) => ({ afterConsonant: `이${form}`, afterVowel: form, suffix: NOTHING })),
  // The familiar 이 after a name: 민혁이가 becomes 철수가.
  { afterConsonant: '이', afterVowel: '', suffix: NAME_PARTICLES, isOneWay: true },
];

const MAX_FOLLOWING_LENGTH = 12;
/** Closing quotes and brackets, and then the rest of the word. */
const FOLLOWING_WORD = /^(['"’”)\]>」』〉》】]*)([가-힣]+)/;

/** Whether a particle that agrees with `oldWord` can be wrong after `newWord`. */
export function canAffectParticles(oldWord: string, newWord: string): boolean {
  if (!endsInHangul(newWord)) return false;
  if (!endsInHangul(oldWord)) return true;
  return PARTICLES.some((particle) => selectForm(particle, oldWord) !== selectForm(particle, newWord));
}

/**
 * Returns a function that corrects the Korean particle at `wordEnd` of a text in which `newWord` replaces
 * `oldWord`. The function returns null if no particle follows, or if it already agrees with `newWord`.
 */
export function createParticleCorrector(
  oldWord: string,
  newWord: string,
): (text: string, wordEnd: number) => TextChange | null {
  // After a space comes another word, such as the determiner 이.
  const isApplicable = canAffectParticles(oldWord, newWord) && !oldWord.endsWith(' ');
  const corrections = (isApplicable ? PARTICLES : []).flatMap((particle) => {
    const newForm = selectForm(particle, newWord);
    const oldForm = newForm === particle.afterVowel ? particle.afterConsonant : particle.afterVowel;
    const agreedWithOldWord = !endsInHangul(oldWord) || selectForm(particle, oldWord) === oldForm;
    const isAllowed = !particle.isOneWay || oldForm === particle.afterConsonant;
    return agreedWithOldWord && isAllowed ? [{ oldForm, newForm, suffix: particle.suffix }] : [];
  });

  return (text, wordEnd) => {
    const followingWord = FOLLOWING_WORD.exec(text.slice(wordEnd, wordEnd + MAX_FOLLOWING_LENGTH));
    if (!followingWord) return null;
    const [, closers = '', word = ''] = followingWord;
    const correction = corrections.find(
      ({ oldForm, suffix }) => word.startsWith(oldForm) && suffix.test(word.slice(oldForm.length)),
    );
    if (!correction) return null;
    const start = wordEnd + closers.length;
    return { start, end: start + correction.oldForm.length, newText: correction.newForm };
  };
}

function selectForm({ afterConsonant, afterVowel }: Particle, word: string): string {
  // A final ㄹ takes 로, as a vowel does.
  const takesConsonantForm = afterConsonant.startsWith('으')
    ? josa.pick(word, '으로/로') === '으로'
    : hasBatchim(word);
  return takesConsonantForm ? afterConsonant : afterVowel;
}

function endsInHangul(word: string): boolean {
  return isHangulSyllable(word.charCodeAt(word.length - 1));
}

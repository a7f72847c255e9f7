import type { HeadingForm, HeadingLevel } from './heading';
import { parseNumberForm } from './number-forms';
import {
  ARABIC_NUMERAL,
  CJK_NUMERAL,
  ORDINAL_NUMERAL,
  parseNumeral,
  ROMAN_NUMERAL,
  SPELLED_NUMERAL,
} from './numerals';

const MAX_STRONG_LENGTH = 40;

const ORNAMENTS = '\\s=*_~+|■□◆◇◈▣●○◎★☆▶▷◀◁※§━─―—–\\-';
const LEADING_DECORATION_PATTERN = new RegExp(`^(?:[[(<{〈《「『【〔${ORNAMENTS}]|#(?! ?\\d))+`);
const TRAILING_DECORATION_PATTERN = new RegExp(`[\\])>}〉》】〕#${ORNAMENTS}]+$`);

/** Includes the polite Korean endings, because authors' notes often have no final mark. */
const PROSE_END_PATTERN =
  /[\p{L}\d][.!?,。、]+["”'’」』]?$|["”,]$|(?:니다|[세어아해네게예에]요)[ ^;ㄱ-ㅣᄀ-ᇿ]*$/u;
const SEPARATOR_START_PATTERN = /^\s*(?:$|[^\s\p{L}\d,])/u;
const END_MARKER_PATTERN = /(?:^[^\p{L}\d]*|[>\])] ?)(?:끝|마침|계속|end)\.?$/iu;
/** Marks dialogue, the range in "Title 1-200화", or a line with its own number, as in "007 제1장". */
const NON_TITLE_PREFIX_PATTERN = /^(?:["“'‘]|# ?\d|0\d+ |\d+\. )|\d ?[-~] ?$/;
const PART_END_PATTERN = /(?:[완完]결?|끝|마침)\.?$/;
const SIDE_STORY_PATTERN = /(?:외전|번외편?|특별편|후일담|에필로그|프롤로그|番外)[^\p{L}]*$/u;

const UNIT_PATTERN = new RegExp(
  `(?:[제第] ?(${ARABIC_NUMERAL}|${CJK_NUMERAL})|(\\d{1,5}-\\d|${ARABIC_NUMERAL})) ?` +
    '([화장편부권회막절](?![가-힣])|[話话章回卷巻部篇幕节節])',
  'g',
);
const KEYWORD_PATTERN = new RegExp(
  '^(chapter|chap|ch|part|book|volume|vol|letter|act|scene|episode|ep|chapitre|kapitel|cap[ií]tulo|глава|часть|챕터|에피소드|파트)' +
    `(?:[ ._#-]*(${ARABIC_NUMERAL})|[ ._-]+(?:the )?(${ROMAN_NUMERAL}|${SPELLED_NUMERAL}))(?![a-z가-힣])(.*)`,
  'i',
);
/** "THE FIRST BOOK", which is read as "BOOK FIRST". */
const ORDINAL_KEYWORD_PATTERN = new RegExp(
  `^(?:the )?(${ORDINAL_NUMERAL}) (chapter|part|book|volume|act)(?= ?(?:$|[.:—–-]))`,
  'i',
);
const PART_KEYWORD_PATTERN = /^(?:[부권卷巻部篇막幕]|part|book|vol|act|часть|파트)/;
const EPISODE_KEYWORD_PATTERN = /^(?:[화話话절节節]|ep|에피소드)/;

const OPENING_NAMES =
  '(?:the )?(?:prologue|preface)|prolog|foreword|introduction|interlude|пролог|' +
  '프롤로그|서장|서문|서막|막간|序[章文言幕]?|楔子|引子|プロローグ';
const CLOSING_NAMES =
  '(?:the |first |second )?epilogue|epilog|afterword|conclusion|chapter the last|side story|(?:bonus|extra|final) chapter|эпилог|' +
  '에필로그|종장|최종[화장회]|마지막 ?[화회]|외전|번외편|번외|특별편|후일담|(?:완결 )?후기|' +
  '[終终]章|最終[章話回]|尾[声聲]|后记|後記|番外篇?[一二三四五六七八九十]*|エピローグ|あとがき';
const NAMED_PATTERN = new RegExp(`^(?:(${OPENING_NAMES})|(${CLOSING_NAMES}))(?!\\p{L})(.*)`, 'iu');
/** These are also common nouns: 서문 is a preface and a west gate. */
const AMBIGUOUS_NAME_PATTERN = /^(?:서문|서막|막간|후기|마지막.*|최종.|conclusion)$/i;
const TITLED_NAME_PATTERN = /^[^"“'‘]{1,24}[ [(<-](?:(프롤로그)|(에필로그|외전))((?:\s*[^\s\p{L}].*)?)$/u;
/** "프 롤 로 그". */
const SPACED_LETTERS_PATTERN = /^(?:[가-힣一-鿿] )+[가-힣一-鿿]$/;
/** The licence that ends each of this publisher's texts has numbered sections. */
const LICENCE_PUBLISHER = 'Project Gutenberg';

/** Returns null unless the trimmed `line` has the form of a heading. */
export function parseHeadingForm(line: string): HeadingForm | null {
  const text = line
    .normalize('NFKC')
    .replace(/[\s\u200B]+/g, ' ')
    .replace(LEADING_DECORATION_PATTERN, '')
    .replace(TRAILING_DECORATION_PATTERN, '');
  if (END_MARKER_PATTERN.test(text) || text.includes(LICENCE_PUBLISHER)) return null;
  const form = parseKeywordForm(text) ?? parseUnitForm(text) ?? parseNamedForm(text) ?? parseNumberForm(text);
  return form?.strength === 'strong' && text.length > MAX_STRONG_LENGTH
    ? { ...form, strength: 'medium' }
    : form;
}

/** "Chapter 3", "BOOK THE FIRST", "chapter.001". */
function parseKeywordForm(text: string): HeadingForm | null {
  const match = KEYWORD_PATTERN.exec(text.replace(ORDINAL_KEYWORD_PATTERN, '$2 $1'));
  const [, keyword, arabicNumeral, otherNumeral = '', rest = ''] = match ?? [];
  if (keyword === undefined || END_MARKER_PATTERN.test(rest)) return null;
  const isSentence = !SEPARATOR_START_PATTERN.test(rest) && PROSE_END_PATTERN.test(rest);
  const continuesInLowerCase = /^,? [a-z]/.test(rest);
  if (isSentence && continuesInLowerCase) return null;
  const style = keyword.toLowerCase();
  const strength = isSentence || continuesInLowerCase ? 'medium' : 'strong';
  return {
    style,
    level: getKeywordLevel(style),
    number: parseNumeral(arabicNumeral ?? otherNumeral),
    strength,
  };
}

/** "제3장", "3화 Title", "Title 3화", "第三回". */
function parseUnitForm(text: string): HeadingForm | null {
  const matches = [...text.matchAll(UNIT_PATTERN)];
  // "1부 3화" is an episode.
  const match = matches.find((other) => getKeywordLevel(other[3] ?? '') !== 'part') ?? matches[0];
  if (!match) return null;
  const [matchedText, prefixedNumeral, plainNumeral = '', unit = ''] = match;
  const prefix = text.slice(0, matches[0]?.index);
  const rest = text.slice(match.index + matchedText.length);
  const level = getKeywordLevel(unit);
  if (NON_TITLE_PREFIX_PATTERN.test(prefix) || (level === 'part' && PART_END_PATTERN.test(rest))) return null;

  const number = parseNumeral(prefixedNumeral ?? plainNumeral);
  if (SIDE_STORY_PATTERN.test(prefix)) {
    return { style: 'side-story', level: 'closing', number, strength: getUnitStrength(matchedText, rest) };
  }
  const titledStrength = PROSE_END_PATTERN.test(text) || END_MARKER_PATTERN.test(rest) ? 'weak' : 'medium';
  return {
    style: unit,
    level,
    number,
    strength: prefix === '' ? getUnitStrength(matchedText, rest) : titledStrength,
  };
}

/** `numberedUnit` is such as "제3장", and `rest` is the text after it. */
function getUnitStrength(numberedUnit: string, rest: string): HeadingForm['strength'] {
  const hasSeparator = SEPARATOR_START_PATTERN.test(rest);
  if (END_MARKER_PATTERN.test(rest) || (!hasSeparator && PROSE_END_PATTERN.test(rest))) return 'weak';
  // "제사장" is also a priest, "제일 화" most angry, "3회" three times, and "3장!" an exclamation.
  if (/^제사|^제일 |^\d.*[회막절]$/.test(numberedUnit) || /^(?:[!?]|\.\.)/.test(rest)) return 'medium';
  // Without 제, the units other than 화 also count things: "3장 남은 카드".
  return hasSeparator || (rest.startsWith(' ') && /^[제第]|화$/.test(numberedUnit)) ? 'strong' : 'medium';
}

/** "Prologue", "외전 - Title", "Title 에필로그". */
function parseNamedForm(text: string): HeadingForm | null {
  const match =
    NAMED_PATTERN.exec(SPACED_LETTERS_PATTERN.test(text) ? text.replaceAll(' ', '') : text) ??
    TITLED_NAME_PATTERN.exec(text);
  if (!match) return null;
  const [, openingName, closingName = '', rest = ''] = match;
  const name = openingName ?? closingName;
  const hasSubtitleSeparator = text.startsWith(name) && /^(?: ?\d+)?(?:\.| ?[\]>)—–:-])/.test(rest);
  const isProse = /^,? [a-z]/.test(rest) || (!hasSubtitleSeparator && PROSE_END_PATTERN.test(text));
  const isOtherMeaning = AMBIGUOUS_NAME_PATTERN.test(name) && !SEPARATOR_START_PATTERN.test(rest);
  if (isProse || isOtherMeaning || END_MARKER_PATTERN.test(rest)) return null;
  const numeral = /^\W*(\d+)/.exec(rest)?.[1];
  return {
    style: name.toLowerCase(),
    level: openingName ? 'opening' : 'closing',
    number: numeral ? parseNumeral(numeral) : null,
    strength: 'strong',
  };
}

function getKeywordLevel(keyword: string): HeadingLevel {
  if (PART_KEYWORD_PATTERN.test(keyword)) return 'part';
  return EPISODE_KEYWORD_PATTERN.test(keyword) ? 'episode' : 'chapter';
}

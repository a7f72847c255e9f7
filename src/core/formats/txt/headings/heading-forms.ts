import { ARC_STYLE, type HeadingForm, type HeadingLevel } from './heading';
import { ARABIC_NUMERAL, CJK_NUMERAL, parseNumeral, ROMAN_NUMERAL, SPELLED_NUMERAL } from './numerals';

const MAX_STRONG_LENGTH = 40;

const ORNAMENTS = '\\s=*_~+|■□◆◇◈▣●○◎★☆▶▷◀◁※§━─―—–\\-';
const LEADING_DECORATION_PATTERN = new RegExp(`^(?:[[(<{〈《「『【〔${ORNAMENTS}]|#(?! ?\\d))+`);
const TRAILING_DECORATION_PATTERN = new RegExp(`[\\])>}〉》】〕#${ORNAMENTS}]+$`);
/** Aozora Bunko's layout notes. */
const ANNOTATION_PATTERN = /［＃[^］]*］/g;

const PROSE_END_PATTERN = /[\p{L}\d][.!?,。、]+["”'’」』]?$|["”,]$/u;
const SEPARATOR_START_PATTERN = /^\s*(?:$|[^\s\p{L}\d,])/u;
const END_MARKER_PATTERN = /(?:^[^\p{L}\d]*|[>\])] ?)(?:끝|마침|계속|end)\.?$/iu;
/** Dialogue, or a book title such as "Title 1-200화". */
const QUOTE_OR_RANGE_PREFIX_PATTERN = /^["“'‘]|\d ?[-~] ?$/;
const SIDE_STORY_PATTERN = /(?:외전|번외편?|특별편|후일담|에필로그|프롤로그|番外)[^\p{L}]*$/u;

const UNIT_PATTERN = new RegExp(
  `(?:([제第]) ?(${ARABIC_NUMERAL}|${CJK_NUMERAL})|(\\d{1,5}-\\d|${ARABIC_NUMERAL})) ?` +
    '([화장편부권회막절](?![가-힣])|[話话章回卷巻部篇幕节節])',
  'g',
);
const KEYWORD_PATTERN = new RegExp(
  '^(chapter|chap|ch|part|book|volume|vol|letter|episode|ep|chapitre|kapitel|cap[ií]tulo|глава|часть|챕터|에피소드|파트)' +
    `(?:[ ._#-]*(${ARABIC_NUMERAL})|[ ._-]+(?:the )?(${ROMAN_NUMERAL}|${SPELLED_NUMERAL}))(?![a-z가-힣])(.*)`,
  'i',
);
const PART_KEYWORD_PATTERN = /^(?:[부권卷巻部篇막幕]|part|book|vol|часть|파트)/;
const EPISODE_KEYWORD_PATTERN = /^(?:[화話话절节節]|ep|에피소드)/;

const OPENING_NAMES =
  'prologue|prolog|preface|foreword|introduction|interlude|пролог|프롤로그|서장|서문|서막|막간|序章|楔子|プロローグ';
const CLOSING_NAMES =
  '(?:first |second )?epilogue|epilog|afterword|side story|bonus chapter|extra chapter|эпилог|에필로그|종장|외전|번외편|번외|특별편|후일담|(?:완결 )?후기|終章|终章|尾声|番外篇?|エピローグ';
const NAMED_PATTERN = new RegExp(`^(?:(${OPENING_NAMES})|(${CLOSING_NAMES}))(?!\\p{L})(.*)`, 'iu');
const TITLED_NAME_PATTERN = /^[^"“'‘]{1,24}[ [(<-](?:(프롤로그)|(에필로그|외전))((?:\s*[^\s\p{L}].*)?)$/u;

const HASH_PATTERN = new RegExp(`^# ?(${ARABIC_NUMERAL})(?![가-힣])`);
const BARE_NUMBER_PATTERN = new RegExp(
  `^(${ARABIC_NUMERAL}|${ROMAN_NUMERAL}|${SPELLED_NUMERAL}|(?![가-힣])${CJK_NUMERAL})\\.?$`,
  'i',
);
const NUMBERED_TITLE_PATTERN = new RegExp(
  `^(?:(${ARABIC_NUMERAL})[ .:)\\]_-]|(${ROMAN_NUMERAL}|(?![가-힣])${CJK_NUMERAL})[.:、])`,
);
const ARC_PATTERN = /^.*[^\d\s] ?\((\d{1,2})$/;
const WORD_NUMBER_PATTERN = new RegExp(
  `^(\\p{L}+)\\.? (${ARABIC_NUMERAL}|${ROMAN_NUMERAL}|${SPELLED_NUMERAL}) ?(?:$|[.:—–-])`,
  'iu',
);
const TITLE_NUMBER_PATTERN = /^([^\d:"“]*\p{L}[!?]?)[ #_[-]+(\d{1,4})$/u;
/** These words come before rising numbers in the text of many books. */
const COUNTER_WORD_PATTERN = /(?:^| )(?:레벨|lv|level|page|fig|figure|table|note|footnote|illustration)$/;

/** Returns null unless the trimmed `line` has the form of a heading. */
export function parseHeadingForm(line: string): HeadingForm | null {
  const text = line
    .replace(ANNOTATION_PATTERN, '')
    .normalize('NFKC')
    .replace(/[\s\u200B]+/g, ' ')
    .replace(LEADING_DECORATION_PATTERN, '')
    .replace(TRAILING_DECORATION_PATTERN, '');
  if (END_MARKER_PATTERN.test(text)) return null;
  const form = parseKeywordForm(text) ?? parseUnitForm(text) ?? parseNamedForm(text) ?? parseNumberForm(text);
  return form?.strength === 'strong' && text.length > MAX_STRONG_LENGTH
    ? { ...form, strength: 'medium' }
    : form;
}

/** "Chapter 3", "BOOK THE FIRST", "chapter.001". */
function parseKeywordForm(text: string): HeadingForm | null {
  const [, keyword, arabicNumeral, otherNumeral = '', rest = ''] = KEYWORD_PATTERN.exec(text) ?? [];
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
  const match = matches.find((other) => getKeywordLevel(other[4] ?? '') !== 'part') ?? matches[0];
  if (!match) return null;
  const [matchedText, ordinalPrefix, prefixedNumeral, plainNumeral = '', unit = ''] = match;
  const prefix = text.slice(0, matches[0]?.index);
  const rest = text.slice(match.index + matchedText.length);
  const level = getKeywordLevel(unit);
  if (
    QUOTE_OR_RANGE_PREFIX_PATTERN.test(prefix) ||
    END_MARKER_PATTERN.test(rest) ||
    (level === 'part' && /[완完]결?$/.test(rest))
  )
    return null;

  const number = parseNumeral(prefixedNumeral ?? plainNumeral);
  const hasSeparator = SEPARATOR_START_PATTERN.test(rest);
  const isSentence =
    prefix === '' ? !hasSeparator && PROSE_END_PATTERN.test(rest) : PROSE_END_PATTERN.test(text);
  if (SIDE_STORY_PATTERN.test(prefix)) {
    return {
      style: 'side-story',
      level: 'closing',
      number,
      strength: isSentence && !hasSeparator ? 'weak' : 'strong',
    };
  }
  // Without 제, the units other than 화 also count things: "3장 남은 카드".
  const isEvident =
    prefix === '' &&
    (hasSeparator || (rest.startsWith(' ') && (unit === '화' || ordinalPrefix !== undefined)));
  if (isSentence) return { style: unit, level, number, strength: 'weak' };
  return { style: unit, level, number, strength: isEvident ? 'strong' : 'medium' };
}

/** "Prologue", "외전 - Title", "Title 에필로그". */
function parseNamedForm(text: string): HeadingForm | null {
  const match = NAMED_PATTERN.exec(text) ?? TITLED_NAME_PATTERN.exec(text);
  if (!match) return null;
  const [, openingName, closingName = '', rest = ''] = match;
  const name = openingName ?? closingName;
  const hasSubtitleSeparator = text.startsWith(name) && /^(?: ?\d+)?(?:\.| ?[\]>)—–:-])/.test(rest);
  const isProse = /^,? [a-z]/.test(rest) || (!hasSubtitleSeparator && PROSE_END_PATTERN.test(text));
  if (isProse || END_MARKER_PATTERN.test(rest)) return null;
  const numeral = /^\W*(\d+)/.exec(rest)?.[1];
  return {
    style: name.toLowerCase(),
    level: openingName ? 'opening' : 'closing',
    number: numeral ? parseNumeral(numeral) : null,
    strength: 'strong',
  };
}

/** "#3", "3", "III. Title", "Title (3)", "Stave Three". */
function parseNumberForm(text: string): HeadingForm | null {
  const hashNumeral = HASH_PATTERN.exec(text)?.[1];
  if (hashNumeral) return { ...createWeakForm('#', hashNumeral), strength: 'medium' };
  const bareNumeral = BARE_NUMBER_PATTERN.exec(text)?.[1];
  if (bareNumeral) return createWeakForm(`bare:${getNumeralSystem(bareNumeral)}`, bareNumeral);
  const [, arabicNumeral, otherNumeral] = NUMBERED_TITLE_PATTERN.exec(text) ?? [];
  const leadingNumeral = arabicNumeral ?? otherNumeral;
  if (leadingNumeral) return createWeakForm(`numbered:${getNumeralSystem(leadingNumeral)}`, leadingNumeral);
  const arcNumeral = ARC_PATTERN.exec(text)?.[1];
  if (arcNumeral) return createWeakForm(ARC_STYLE, arcNumeral);

  const [, words, numeral] = WORD_NUMBER_PATTERN.exec(text) ?? TITLE_NUMBER_PATTERN.exec(text) ?? [];
  if (!words || !numeral || COUNTER_WORD_PATTERN.test(words.toLowerCase())) return null;
  return createWeakForm(`word:${words.toLowerCase()}`, numeral);
}

function createWeakForm(style: string, numeral: string): HeadingForm {
  return { style, level: 'chapter', number: parseNumeral(numeral), strength: 'weak' };
}

function getNumeralSystem(numeral: string): string {
  return /^\d/.test(numeral) ? 'digits' : 'letters';
}

function getKeywordLevel(keyword: string): HeadingLevel {
  if (PART_KEYWORD_PATTERN.test(keyword)) return 'part';
  return EPISODE_KEYWORD_PATTERN.test(keyword) ? 'episode' : 'chapter';
}

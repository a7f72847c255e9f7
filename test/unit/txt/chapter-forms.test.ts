import { describe, expect, test } from '@jest/globals';

import type { TextEncoding } from '../../../src/core/book';
import { createRandom, generateParagraph, type NovelLanguage } from '../../fixtures/novels';
import { wrapLines } from '../../fixtures/txt';
import { createTestTxtSource, scanAllChapters } from '../../support/txt-source';

/** Puts about 1,500 characters of prose after each of `blocks`. */
function createBook(blocks: readonly string[], language: NovelLanguage = 'ko'): string {
  const getRandom = createRandom(7);
  const generateProse = () => Array.from({ length: 16 }, () => generateParagraph(language, getRandom));
  return blocks.flatMap((block) => [block, ...generateProse()]).join('\n\n');
}

async function listTitles(text: string, encoding: TextEncoding = 'utf-8'): Promise<string[]> {
  return (await scanAllChapters(createTestTxtSource(text, encoding))).map(({ title }) => title);
}

function createSeries(template: string, numbers: readonly (number | string)[] = [1, 2, 3, 4]): string[] {
  return numbers.map((number) => template.replaceAll('%', String(number)));
}

describe.each(['utf-8', 'cp949'] as const)('in a Korean %s file', (encoding) => {
  test.each([
    ...[
      '제%장',
      '제 % 화 폭풍',
      '제%편',
      '제%부',
      '%권',
      '%화',
      '00%화',
      '%화. 그가 돌아왔다.',
      '%화 누구세요?',
      '%장 물결',
      '%회',
    ],
    ...['[%화] 폭풍', '< 제 % 장 파도 >', '=== %화 ===', '■ %화', '【%화】', '## %화'],
    ...[
      '바다의 등대지기 %화',
      '바다의 등대지기-%화',
      '[연재] 99층의 등대지기 %화 - 폭풍',
      '등대지기가 돌아왔다! %화',
      '등대지기 (%화)',
    ],
    ...[
      '#%',
      '#00% 폭풍',
      'EP.% 폭풍',
      '%',
      '- % -',
      '00%. 폭풍 (1)',
      '등대지기 %',
      '등대지기 - 00%',
      '第%章 風浪',
      '1부 %화',
      '0000% 1장. 폭풍',
    ],
    ...[
      '%회차',
      '%일째',
      '%번째 이야기',
      '제%과 폭풍',
      '1-%. 폭풍',
      'S#%. 등대',
      '등대지기%',
      '4번 타자 <%>',
    ],
  ])('lists headings such as "%s"', async (template) => {
    const titles = createSeries(template);
    expect(await listTitles(createBook(titles), encoding)).toEqual(titles);
  });

  test.each([
    ['named sections', ['프롤로그', '서장 - 검의 노래', '1화', '[에필로그]', '에필로그. 봄이 왔다.', '후기']],
    [
      'side stories',
      ['1화', '2화', '외전 1화', '등대지기 외전 2화', '외전 - 선장의 하루', '등대지기 외전', '번외편'],
    ],
    ['a last episode whose title is 끝', ['1화', '2화', '3화. 끝']],
    ['spelled numbers', ['제일장 입문', '제이장 출도', '제십일장 귀환']],
    [
      'titles that each span episodes',
      ['< 폭풍 (1) >', '< 폭풍 (2) >', '< 폭풍 (3) >', '< 귀환 (1) >', '< 안개 (1) >', '< 안개 (2) >'],
    ],
    [
      'a subtitle that is a question',
      ['등대지기 1화 - 폭풍', '등대지기 2화 - 귀환', '등대지기 3화 - 누구인가?', '등대지기 4화'],
    ],
    ['numbering that restarts', createSeries('%', [1, 2, 3, 4, 1, 2, 3, 1, 2])],
    ['numbering that skips and repeats', createSeries('등대지기 %화', [1, 2, 3, 5, 6, 6, 7])],
    ['numbering that changes style', ['1화', '2화', '3. 안개', '등대지기 4화', '#5', '6화', '7', '8']],
    ['full-width digits before a sentence', createSeries('%화. 그가 돌아왔다.', [...'１２３'])],
    ['native Korean ordinals', createSeries('% 번째 이야기', ['아홉', '열', '열한', '열두'])],
    ['spaced and final section names', ['프 롤 로 그', '1화', '2화', '최종화']],
    ['numbers above 99 in brackets', createSeries('등대지기 (%)', [99, 100, 101])],
    ['chapters in parts', ['1. 폭풍 (1)', '1. 폭풍 (2)', '1. 폭풍 (3)', '2. 귀환 (1)', '2. 귀환 (2)']],
    ['titles that each have their own numbering', ['폭풍 1', '폭풍 2', '폭풍 3', '귀환 1', '귀환 2']],
    ['two volumes that each change style', ['1', '2', '3화', '4화', '1', '2', '3화', '4화']],
    ['the only episode of a file', ['바다의 등대지기 57화']],
    ['a heading of more than 40 characters', ['1화', `2화 ${'아주 긴 제목 '.repeat(6)}하나`, '3화']],
  ])('lists %s', async (_, titles) => {
    expect(await listTitles(createBook(titles), encoding)).toEqual(titles);
  });

  test.each([
    ...[
      '1화부터 다시 읽었다.',
      '제3장로가 말했다.',
      '2화 보고 왔다.',
      '3장 남았다.',
      '“3화!”',
      '2권 정도는 읽었을 텐데',
      '9회 말 투아웃',
    ],
    ...[
      '프롤로그는 이제 끝났다.',
      '서장!',
      '[제사장]',
      '서문 경비대장',
      '10회',
      '3장!',
      '서장 김철수가 들어왔다.',
      '1화 끝',
      '< 등대지기 1화 > 끝',
      '2권에서 계속',
      '- 1부 완결 -',
    ],
    ...[
      '[사용 횟수: 1회]',
      '[1회 사용 가능]',
      '2화 오타 수정했습니다',
      '외전 보고 싶으시면 댓글 주세요',
      '그는 카드를 2장 뽑았고',
      '1. 밧줄\n2. 지도\n3. 나침반',
      '1. 밧줄\n\n2. 지도',
    ],
  ])('does not list %j between episodes', async (line) => {
    expect(await listTitles(createBook(['1화', line, '2화', line, '3화', line]), encoding)).toEqual([
      '1화',
      '2화',
      '3화',
    ]);
  });

  test.each([
    ['the numbered scenes of chapters', ['제1장', '1', '2', '3', '제2장', '1', '2', '3', '4']],
    [
      'rising levels in status windows',
      ['제1장', '레벨 1', '힘 1', '레벨 2', '힘 2', '제2장', '레벨 3', '힘 3'],
    ],
    ['a contents list', ['목차\n프롤로그\n제1장\n제2장\n제3장\n에필로그', '제1장', '제2장']],
    ['a contents list of two entries', ['목차\n제1장\n제2장\n\n제1장', '제2장']],
    ['a contents list just before the first heading', ['제1장\n제2장\n제3장\n\n제1장', '제2장']],
    ['a numbered list just after a heading', ['제1장\n1. 밧줄\n2. 지도\n3. 나침반', '제2장']],
    ['the second copy of a doubled heading', ['제1장\n\n제1장 폭풍', '제2장\n-----\n제2장 귀환']],
  ])('does not list %s', async (_, blocks) => {
    expect(await listTitles(createBook(blocks), encoding)).toEqual(['제1장', '제2장']);
  });

  test('finds nothing in a story with a list of numbered paragraphs', async () => {
    const rules = createSeries(
      `%. ${'등대의 불은 해가 지기 전에 켠다. '.repeat(3)}\n${'어기면 벌을 받는다. '.repeat(6)}`,
    ).join('\n\n');
    expect(await listTitles(createBook(['', '', rules, '', '']), encoding)).toEqual([]);
  });

  test('leaves long rules out of titles', async () => {
    const text = createBook(createSeries(`${'='.repeat(30)}  %화  폭풍 ${'='.repeat(30)}`));
    expect(await listTitles(text, encoding)).toEqual(createSeries('%화 폭풍'));
  });

  test('finds headings that no blank line sets apart', async () => {
    const titles = createSeries('%');
    expect(await listTitles(createBook(titles).replaceAll('\n\n', '\r\n'), encoding)).toEqual(titles);
  });

  test.each(['%. 폭풍', `0000% 폭풍 ${'='.repeat(25)}`])(
    'finds "%s" below a note without a final mark',
    async (template) => {
      const blocks = createSeries(`오늘도 끝까지 읽어 주신 모든 분께 진심으로 감사드립니다 ^^\n${template}`);
      expect(await listTitles(createBook(blocks), encoding)).toHaveLength(4);
    },
  );

  test('keeps numbered titles around stray lines that name distant episodes', async () => {
    const titles = createSeries(
      '%. 폭풍',
      Array.from({ length: 12 }, (_, index) => index + 1),
    );
    const blocks = [...titles.slice(0, 2), '2화 수정 공지', ...titles.slice(2), '12화 수정 공지'];
    expect(await listTitles(createBook(blocks), encoding)).toEqual(expect.arrayContaining(titles));
  });

  test('does not mix a list whose items have details with headings of the same style', async () => {
    const titles = createSeries('%. 폭풍');
    const list = createSeries('%. 밧줄을 구하라\n보상: 은화').join('\n');
    expect(await listTitles(createBook(titles.flatMap((title) => [title, list])), encoding)).toEqual(titles);
  });

  test('finds the other chapters around a very long one', async () => {
    const text = createBook(['1', '2', ...Array<string>(150).fill(''), '3', '4']);
    expect(await listTitles(text, encoding)).toEqual(['1', '2', '3', '4']);
  });
});

describe('in other languages', () => {
  test.each([
    [['Prologue', 'Chapter 1', 'CHAPTER II.', 'Chapter Three: The Storm', 'Chapter Twenty-One', 'Epilogue']],
    [['BOOK THE FIRST', 'Part One', 'Letter 1', 'Letter IV', 'Volume 2']],
    [['chapter.001', 'chapter.002', 'Side Story 1', 'Ch. 3 - Fog', 'chapter 4 the storm']],
    [createSeries('%. THE STORM', ['I', 'II', 'III', 'IV'])],
    [createSeries('STAVE %: A GHOST', ['ONE', 'TWO', 'THREE'])],
    [createSeries('Day %')],
    [createSeries('第%回', ['九', '一○', '一一'])],
    [['ACT I', 'SCENE I. A harbour.', 'SCENE II. The same.', 'ACT II', 'SCENE I. A boat.']],
    [['THE PREFACE', 'THE FIRST BOOK', 'CHAPTER I.', 'CHAPTER THE LAST', 'CONCLUSION']],
    [createSeries('% THE STORM', ['I', 'II', 'III'])],
    [createSeries('%—The Storm', ['I', 'II', 'III'])],
    [createSeries('The % Night', ['First', 'Second', 'Third'])],
    [createSeries('The Keeper - Chapter %: Fog')],
    ...['卷之% 风浪', '第%夜', 'その%', '% 嵐の夜'].map((template) => [
      createSeries(template, [...'一二三']),
    ]),
    [['One', 'Two', 'Three']],
    [createSeries('第%回　风浪起', ['一', '二', '一百十九', '一百二十'])],
    [['楔子', '第一章风浪', '第二章归来', '番外']],
    [['プロローグ', '第１話', '第２話']],
    [['1화', '2화', '에필로그'].map((title) => title.normalize('NFD'))],
  ])('lists %j', async (titles) => {
    expect(await listTitles(createBook(titles, 'en'))).toEqual(titles);
  });

  test.each([
    'Chapter 9 was her favourite, she said.',
    'Part of the roof was gone',
    'Book I never read.',
    'Prologue or not, it was long.',
    'He had told them the whole of that long story in\nChapter 7. Then he went down to the harbour and\nwaited there for the boat.',
    'He had never before been given a proper letter of\nintroduction.',
  ])('does not list %j', async (line) => {
    expect(await listTitles(createBook(['Chapter 1', line, 'Chapter 2'], 'en'))).toEqual([
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  test('does not list a contents list that has summaries', async () => {
    const titles = createSeries('Chapter %');
    const contents = titles.map((title) => `${title}\nIn which the keeper waits.`).join('\n\n');
    expect(await listTitles(wrapLines(createBook([contents, ...titles], 'en'), 70))).toEqual(titles);
  });

  test('does not list a contents list in another style than the headings', async () => {
    const titles = ['I', 'II', 'III', 'IV'];
    const contents = createSeries('Chapter %\nThe Storm', titles).join('\n\n');
    expect(await listTitles(createBook([contents, ...titles], 'en'))).toEqual(titles);
  });

  test('does not list the sections of a Project Gutenberg licence', async () => {
    expect(await listTitles(createBook(createSeries('Section %. About Project Gutenberg'), 'en'))).toEqual(
      [],
    );
  });

  test('does not list a section name that is the title of a numbered chapter', async () => {
    const text = createBook(['Chapter 1\nIntroduction', 'Chapter 2\nConclusion'], 'en');
    expect(await listTitles(text)).toEqual(['Chapter 1', 'Chapter 2']);
  });

  test('does not take three scattered numbers for a series', async () => {
    expect(await listTitles(createBook(['I. A rule.', 'II. Another rule.', 'V. Hale'], 'en'))).toEqual([]);
  });

  test('does not list a contents list of long and short entries', async () => {
    const titles = createSeries('CHAPTER %.', ['I', 'II', 'III', 'IV', 'V']);
    const contents = titles.map(
      (title, index) => `${title} ${index % 4 === 0 ? 'Fog' : 'The Long Night at the Lamp'}`,
    );
    expect(await listTitles(createBook([contents.join('\n'), ...titles], 'en'))).toEqual(titles);
  });

  test('lists chapters of a single word each', async () => {
    const text = 'Prologue\nDawn.\nChapter 1\nOne.\nChapter 2\nTwo.\nChapter 3\nThree.';
    expect(await listTitles(text)).toEqual(['Prologue', 'Chapter 1', 'Chapter 2', 'Chapter 3']);
  });
});

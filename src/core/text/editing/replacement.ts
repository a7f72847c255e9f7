import type { OffsetRange } from '../positions';
import { foldCase, hasLetterCase } from '../search/case-folding';
import { shiftRange, type TextChange } from '../working-text';
import { createParticleCorrector } from './particles';
import { diffTexts } from './text-diff';

export interface ReplacementRule {
  query: string;
  replacement: string;
  correctsParticles: boolean;
}

/** Returns the changes of `text` that replace its `matches`. */
export type Replacer = (text: string, matches: readonly OffsetRange[]) => TextChange[];

export function createReplacer(rule: ReplacementRule): Replacer {
  const correctParticle = createParticleCorrector(rule.query, rule.replacement);
  const changesByMatchedText = new Map<string, TextChange[]>();

  function getMatchChanges(matchedText: string): TextChange[] {
    let changes = changesByMatchedText.get(matchedText);
    if (!changes) {
      changes = diffTexts(matchedText, keepLineBreaks(matchedText, keepCapitals(matchedText, rule)));
      changesByMatchedText.set(matchedText, changes);
    }
    return changes;
  }

  return (text, matches) =>
    matches.flatMap(({ start, end }, index) => {
      const changes = getMatchChanges(text.slice(start, end)).map((change) => shiftRange(change, start));
      const particleChange = rule.correctsParticles ? correctParticle(text, end) : null;
      const nextMatchStart = matches[index + 1]?.start ?? text.length;
      return particleChange && particleChange.end <= nextMatchStart ? [...changes, particleChange] : changes;
    });
}

/** Search ignores case, so teh → the must also turn "Teh" into "The" and "TEH" into "THE". */
function keepCapitals(matchedText: string, { query, replacement }: ReplacementRule): string {
  const changesOnlyCase = foldCase(query) === foldCase(replacement);
  if (changesOnlyCase) return replacement;
  if (matchedText.length > 1 && isUpperCase(matchedText) && !isUpperCase(query))
    return replacement.toUpperCase();
  const hasExtraCapital = isUpperCase(matchedText.charAt(0)) && !isUpperCase(query.charAt(0));
  return hasExtraCapital ? replacement.charAt(0).toUpperCase() + replacement.slice(1) : replacement;
}

function isUpperCase(text: string): boolean {
  return hasLetterCase(text) && text === text.toUpperCase();
}

/** Where a match continues on the next line, the replacement breaks its line after as many words. */
function keepLineBreaks(matchedText: string, replacement: string): string {
  const matchedGaps = matchedText.match(/\s+/g) ?? [];
  let gapIndex = 0;
  return replacement.replace(/\s+/g, (gap) => {
    const matchedGap = matchedGaps[gapIndex];
    gapIndex += 1;
    return matchedGap?.includes('\n') ? matchedGap : gap;
  });
}

import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { inVisualOrder, isInRightToLeftScript, isRightToLeft, levelsOf, mirrored } from './bidi';
import type { Run } from './runs';

const DIRECTION_MARKS = /\p{Bidi_Control}/u;
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

/**
 * fontkit reverses a run exactly when its script is Arabic or Hebrew. Where that is wrong, as for Arabic digits
 * or for punctuation between Hebrew words, each letter stays a run of its own.
 */
function continues(run: Run, letter: Run): boolean {
  const isShapedInOrder = ({ text, level }: Run) => isInRightToLeftScript(text) === isRightToLeft(level);
  if (run.font !== letter.font || run.level !== letter.level) return false;
  return isShapedInOrder(run) && (isShapedInOrder(letter) || letter.text === ' ');
}

function runsOf(letters: Run[]): Run[] {
  const runs: Run[] = [];
  for (const letter of letters.slice(0, letters.findLastIndex(({ text }) => text !== ' ') + 1)) {
    if (DIRECTION_MARKS.test(letter.text)) continue;
    const text = isRightToLeft(letter.level) ? mirrored(letter.text) : letter.text;
    const run = runs.at(-1);
    if (run && continues(run, text === ' ' ? { ...letter, font: run.font } : letter)) run.text += text;
    else runs.push({ ...letter, text });
  }
  return inVisualOrder(runs);
}

/** The letters of `text`, grouped between the places where a line may break. */
function wordsOf(text: string, fontFor: (letter: string) => Font): Run[][] {
  const breaker = new LineBreaker(text);
  const wordStarts = new Set([0]);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) wordStarts.add(next.position);

  const letters = [...graphemes.segment(text)];
  const levels = levelsOf(letters.map(({ segment }) => segment));
  const words: Run[][] = [];
  letters.forEach(({ segment, index }, position) => {
    if (wordStarts.has(index)) words.push([]);
    words.at(-1)?.push({ text: segment, font: fontFor(segment), level: levels[position] ?? 0 });
  });
  return words;
}

/** Breaks a paragraph into lines that fit, each given as its runs from left to right. */
export function breakIntoLines(
  paragraph: string,
  fontFor: (letter: string) => Font,
  fits: (runs: Run[]) => boolean,
): Run[][] {
  const words = wordsOf(
    paragraph
      .normalize()
      .replace(/[ \p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
      .trim(),
    fontFor,
  );
  const whole = runsOf(words.flat());
  if (fits(whole)) return [whole];

  const lines: Run[][] = [];
  const pieces = words.flatMap((word) => (fits(runsOf(word)) ? [word] : word.map((letter) => [letter])));
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (line && fits(runsOf([...line, ...piece]))) line.push(...piece);
    else lines.push([...piece]);
  }
  return lines.map(runsOf);
}

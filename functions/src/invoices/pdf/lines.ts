import { LineBreaker } from 'linebreak';
import { isInRightToLeftScript, lettersOf } from './letters';
import type { Fonts } from './faces';
import type { Run } from './runs';

const DIRECTION_MARKS = /\p{Bidi_Control}/u;
/** It takes a dictionary to find the words in these scripts, and linebreak has none. */
const UNSPACED = /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]+/gu;
const dictionary = new Intl.Segmenter('en', { granularity: 'word' });

/**
 * fontkit reverses a run exactly when its script is Arabic or Hebrew. Where that is wrong, as for Arabic digits
 * or for punctuation between Hebrew words, each letter stays a run of its own.
 */
function continues(run: Run, letter: Run): boolean {
  const isShapedInOrder = ({ text, isRightToLeft }: Run) => isInRightToLeftScript(text) === isRightToLeft;
  if (run.isRightToLeft !== letter.isRightToLeft || !isShapedInOrder(run)) return false;
  if (run.isRightToLeft && letter.text === ' ') return true;
  return run.font === letter.font && isShapedInOrder(letter);
}

function runsOf(letters: Run[]): Run[] {
  const runs: Run[] = [];
  for (const letter of letters.slice(0, letters.findLastIndex(({ text }) => text !== ' ') + 1)) {
    if (DIRECTION_MARKS.test(letter.text)) continue;
    const run = runs.at(-1);
    if (run && continues(run, letter)) run.text += letter.text;
    else runs.push({ ...letter });
  }
  return runs.sort((a, b) => a.visualOrder - b.visualOrder);
}

/** The letters of `text`, grouped between the places where a line may break. */
function wordsOf(text: string, { fontFor }: Fonts): Run[][] {
  const breaker = new LineBreaker(text);
  const wordStarts = new Set([0]);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) wordStarts.add(next.position);
  for (const { 0: stretch, index } of text.matchAll(UNSPACED)) {
    for (const word of dictionary.segment(stretch)) wordStarts.add(index + word.index);
  }

  const words: Run[][] = [];
  for (const { index, ...letter } of lettersOf(text)) {
    if (wordStarts.has(index)) words.push([]);
    words.at(-1)?.push({ ...letter, font: fontFor(letter.text) });
  }
  return words;
}

/** Breaks a paragraph into lines that fit, each given as its runs from left to right. */
export function breakIntoLines(paragraph: string, fonts: Fonts, fits: (runs: Run[]) => boolean): Run[][] {
  const text = paragraph
    .normalize()
    .replace(/[ \p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .trim();
  const words = wordsOf(fonts.drawable(text), fonts);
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

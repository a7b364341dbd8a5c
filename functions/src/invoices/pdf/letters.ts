import bidiFactory from 'bidi-js';

/** A letter with its accents. */
export interface Letter {
  /** As it is drawn, so a bracket in right-to-left text is mirrored. */
  text: string;
  /** Where it starts in the paragraph. */
  index: number;
  /** Sorts the letters of a line from left to right. */
  visualOrder: number;
  isRightToLeft: boolean;
}

/** The stroke that lengthens Arabic words belongs to no script, but must be shaped with them. */
const RIGHT_TO_LEFT_SCRIPT = /^[\p{Script=Arabic}\u0640\p{Script=Hebrew}]/u;

const bidi = bidiFactory();
export const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

export const isInRightToLeftScript = (text: string): boolean => RIGHT_TO_LEFT_SCRIPT.test(text);

export function lettersOf(paragraph: string): Letter[] {
  // bidi-js reads UTF-16 units, and would take the two halves of an emoji for left-to-right letters.
  const units = paragraph.replace(/\p{Emoji_Presentation}|\p{Extended_Pictographic}/gu, (emoji) =>
    '*'.repeat(emoji.length),
  );
  const embedding = bidi.getEmbeddingLevels(units);
  const fromLeft = bidi.getReorderedIndices(units, embedding);
  return [...graphemes.segment(paragraph)].map(({ segment, index }) => {
    const isRightToLeft = (embedding.levels[index] ?? 0) % 2 === 1;
    const text = (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    return { text, index, visualOrder: fromLeft.indexOf(index), isRightToLeft };
  });
}

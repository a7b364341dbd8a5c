import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { create, type Font } from 'fontkit';
import { graphemes } from './letters';
import { eastAsianSources, faceSources, fontSources, scriptFaces } from './fonts';

const HAN = /\p{Script=Han}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL = /\p{Script=Hangul}/u;
const EAST_ASIAN = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\uFF00-\uFFEF]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const EMOJI = /\p{Emoji_Presentation}|\uFE0F/u;

/** Parsing a font costs several times as much as drawing an invoice, so each is kept once it is opened. */
const opened = new Map<string, Font>();

function openFace(fontsDir: string, source: string): Font {
  const path = join(fontsDir, basename(source));
  const font = opened.get(path) ?? (create(readFileSync(path)) as Font);
  opened.set(path, font);
  return font;
}

const canDraw = (font: Font, text: string): boolean =>
  [...text].every((sign) => font.hasGlyphForCodePoint(sign.codePointAt(0) ?? 0) || INVISIBLE.test(sign));

const numberOf = (sign: string): string =>
  `[U+${sign.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;

export interface Fonts {
  fontFor(letter: string): Font;
  /** Respells what no font has, which would be drawn as a box: 𝓢 as S, and failing that, ཀ as [U+0F40]. */
  drawable(text: string): string;
}

/** Picks the fonts for the letters of `text`, opening only those that it has to try. */
export function fontsFor(text: string, fontsDir: string, weight: 'regular' | 'bold'): Fonts {
  const plain = faceSources[weight];
  const firstThatDraws = (sources: string[], letters: string) =>
    sources.find((source) => canDraw(openFace(fontsDir, source), letters));

  /** The three fonts draw the same characters differently, so one name shouldn't mix them. */
  function chooseEastAsianFace(): string {
    const { japanese, korean, chinese } = eastAsianSources;
    if (KANA.test(text)) return japanese;
    if (HANGUL.test(text)) return korean;
    return firstThatDraws([japanese], [...text].filter((sign) => HAN.test(sign)).join('')) ?? chinese;
  }
  let eastAsianFace: string | undefined;

  function faceFor(letter: string): string | undefined {
    const ofScript = EMOJI.test(letter)
      ? [faceSources.emoji]
      : scriptFaces.filter(({ script }) => script.test(letter)).map(({ source }) => source);
    const usual = firstThatDraws([...ofScript, plain], letter);
    if (usual) return usual;
    const eastAsian = EAST_ASIAN.test(letter) ? [(eastAsianFace ??= chooseEastAsianFace())] : [];
    return firstThatDraws([...eastAsian, ...fontSources], letter);
  }

  function respelt(letter: string): string {
    if (faceFor(letter)) return letter;
    const signs = [...letter.normalize('NFKC')];
    const face = faceFor(signs[0] ?? '') ?? plain;
    return signs.map((sign) => (firstThatDraws([face], sign) ? sign : numberOf(sign))).join('');
  }

  return {
    fontFor: (letter) => openFace(fontsDir, faceFor(letter) ?? plain),
    drawable: (words) => Array.from(graphemes.segment(words), ({ segment }) => respelt(segment)).join(''),
  };
}

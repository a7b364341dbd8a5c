import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { create, type Font } from 'fontkit';
import { graphemes } from './letters';
import { faceSources, type FaceName } from './fonts';

const HAN = /\p{Script=Han}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL = /\p{Script=Hangul}/u;
const EAST_ASIAN = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\uFF00-\uFFEF]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const SCRIPT_FACES: [RegExp, FaceName][] = [
  [/[\p{Script=Arabic}\u0640]/u, 'arabic'],
  [/\p{Script=Hebrew}/u, 'hebrew'],
  [/[\p{Script=Thai}฿]/u, 'thai'],
  [/\p{Script=Devanagari}/u, 'devanagari'],
  [/\p{Emoji_Presentation}|\uFE0F/u, 'emoji'],
];
const ALL_FACES = Object.keys(faceSources) as FaceName[];

/** Parsing a font costs several times as much as drawing an invoice, so each is kept once it is opened. */
const opened = new Map<string, Font>();

function openFace(fontsDir: string, name: FaceName): Font {
  const path = join(fontsDir, basename(faceSources[name]));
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
export function fontsFor(text: string, fontsDir: string, plain: FaceName): Fonts {
  const firstThatDraws = (names: FaceName[], letters: string) =>
    names.find((name) => canDraw(openFace(fontsDir, name), letters));

  /** The three fonts draw the same characters differently, so one name shouldn't mix them. */
  function chooseEastAsianFace(): FaceName {
    if (KANA.test(text)) return 'japanese';
    if (HANGUL.test(text)) return 'korean';
    return firstThatDraws(['japanese'], [...text].filter((sign) => HAN.test(sign)).join('')) ?? 'chinese';
  }
  let eastAsianFace: FaceName | undefined;

  function faceFor(letter: string): FaceName | undefined {
    const ofScript = SCRIPT_FACES.filter(([script]) => script.test(letter)).map(([, name]) => name);
    const usual = firstThatDraws([...ofScript, plain], letter);
    if (usual) return usual;
    const eastAsian = EAST_ASIAN.test(letter) ? [(eastAsianFace ??= chooseEastAsianFace())] : [];
    return firstThatDraws([...eastAsian, ...ALL_FACES], letter);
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

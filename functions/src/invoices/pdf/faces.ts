import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { create, type Font } from 'fontkit';
import { faceSources, type FaceName } from './fonts';

const HAN = /\p{Script=Han}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL = /\p{Script=Hangul}/u;
const EAST_ASIAN = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\uFF00-\uFFEF]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const SCRIPT_FACES: [RegExp, FaceName][] = [
  [/\p{Script=Arabic}/u, 'arabic'],
  [/\p{Script=Hebrew}/u, 'hebrew'],
  [/[\p{Script=Thai}฿]/u, 'thai'],
  [/\p{Script=Devanagari}/u, 'devanagari'],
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

/** Picks the font for each letter of `text`, opening only those that it has to try. */
export function fontChooser(
  text: string,
  { fontsDir, language, bold }: { fontsDir: string; language: string; bold: boolean },
): (letter: string) => Font {
  const plain: FaceName = bold ? 'bold' : 'regular';
  const firstThatDraws = (names: FaceName[], letters: string) =>
    names.find((name) => canDraw(openFace(fontsDir, name), letters));

  /** The three fonts draw the same characters differently, so one name shouldn't mix them. */
  function chooseEastAsianFace(): FaceName {
    if (KANA.test(text)) return 'japanese';
    if (HANGUL.test(text)) return 'korean';
    if (language.startsWith('zh')) return 'chinese';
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

  return (letter) => openFace(fontsDir, faceFor(letter) ?? plain);
}

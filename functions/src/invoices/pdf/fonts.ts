const notoSans = (family: string) =>
  `@expo-google-fonts/noto-sans-${family.toLowerCase()}/400Regular/NotoSans${family}_400Regular.ttf`;

/** Noto names each of these fonts after its Unicode script. The plain one has Latin, Greek and Cyrillic. */
const SCRIPTS = `
  Arabic Armenian Bengali Devanagari Ethiopic Georgian Gujarati Gurmukhi Hebrew Kannada Khmer Lao Malayalam
  Myanmar Oriya Sinhala Tamil Telugu Thai
`;

export const scriptFaces = SCRIPTS.trim()
  .split(/\s+/)
  .map((script) => ({ script: new RegExp(`\\p{Script=${script}}`, 'u'), source: notoSans(script) }));

export const faceSources = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  emoji: '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
};

export const eastAsianSources = { japanese: notoSans('JP'), korean: notoSans('KR'), chinese: notoSans('SC') };

/**
 * The font files that `renderInvoice` expects to find in its fonts folder, each under its base name. A sign
 * of no script is looked for in this order, so the largest files come last.
 */
export const fontSources: string[] = [
  ...Object.values(faceSources),
  ...scriptFaces.map(({ source }) => source),
  ...Object.values(eastAsianSources),
];

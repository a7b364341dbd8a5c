/** What the build puts in `Settings.assetsDir`. */
export const GAZETTEER_FILE = 'gazetteer.bin';
export const FONTS_FOLDER = 'fonts';

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { GAZETTEER_FILE } from '../core/assets';
import type { Context } from '../core/context';
import { openGazetteer, type Gazetteer } from './gazetteer';

let loaded: Gazetteer | undefined;

export const gazetteerOf = (ctx: Context): Gazetteer =>
  (loaded ??= openGazetteer(readFileSync(join(ctx.settings.assetsDir, GAZETTEER_FILE))));

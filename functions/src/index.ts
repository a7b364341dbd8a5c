import { join } from 'node:path';
import { createFunctions } from './createFunctions';
import type { Ports } from './ports';

/** The operator's payment, mail, SMS and push adapters go here; docs/going-live.md says how. */
const adapters: Ports = {};

const issuer =
  process.env.INVOICE_ISSUER?.split('|')
    .map((line) => line.trim())
    .filter(Boolean) ?? [];

// The CLI also loads this file, without its settings, to list the functions. K_SERVICE is set when it serves.
if (process.env.K_SERVICE && issuer.length === 0) {
  throw new Error(
    'Set INVOICE_ISSUER in functions/.env to the seller’s name and address, with | between the lines.',
  );
}

module.exports = createFunctions(adapters, {
  assetsDir: join(__dirname, 'assets'),
  issuer,
  adapterTimeoutMs: 20_000,
});

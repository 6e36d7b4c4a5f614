import fs from 'node:fs';

import { parse } from 'dotenv';

import { SETTING_NAMES } from '../settings';

/** Adds the settings in `.env` to the environment, which wins where both have one. */
export function loadEnvFile(): void {
  if (!fs.existsSync('.env')) return;
  for (const [name, value] of Object.entries(parse(fs.readFileSync('.env')))) {
    if (/^MSD_/i.test(name) && !SETTING_NAMES.includes(name)) {
      throw new Error(`.env has ${name}, which is not a setting. The settings are ${SETTING_NAMES.join(', ')}.`);
    }
    process.env[name] ??= value;
  }
}

// Fails if a bundle from `npm run build:bundles` holds code that must not ship.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLES_DIRECTORY = join(__dirname, '../dist/_expo/static/js');
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE =
  /^\/(dev|test|tools)\/|\/node_modules\/(react-native-web|react-dom|sql\.js|epubjs)\//;

function readBundleSources(platform: string): string[] {
  const directory = join(BUNDLES_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of ['android', 'ios']) {
  const sources = readBundleSources(platform);
  // This also proves that paths are relative to the project, as FORBIDDEN_SOURCE assumes.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds:\n${forbiddenSources.join('\n')}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/, test/ or tools/`);
}

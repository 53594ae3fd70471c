import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLES_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['ios', 'android'];
/** Source paths start at the project root. Finding this one proves that the format is unchanged. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks)\/|\/node_modules\/(react-native-web|react-dom|idb-keyval)\//;

/** Throws if the source map of the exported bundle lists development or browser code. */
function checkBundle(platform: string): void {
  const directory = join(BUNDLES_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) {
    throw new Error(`directory ${directory} contains no Hermes bundle`);
  }
  const bundlePath = join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`source map of ${bundlePath} does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains forbidden sources:\n${forbiddenSources.join('\n')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development code`);
}

PLATFORMS.forEach(checkBundle);

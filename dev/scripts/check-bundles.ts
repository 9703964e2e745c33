import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/?(dev|tests)\//;
const ALLOWED_FONT_NAMES = [
  'BarlowCondensed_500Medium',
  'BarlowCondensed_600SemiBold',
  'Manrope_500Medium',
  'Manrope_700Bold',
  'MaterialCommunityIcons',
  // expo-router imports this one on Android, and has no option to leave it out.
  'MaterialSymbols_400Regular',
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function findSourceErrors(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson(path.join(bundleDirectory, fileName), sourceMapSchema).sources);
  // This proves that the paths have the form that DEV_SOURCE_PATTERN expects.
  if (!sources.includes('/src/register-app.tsx')) {
    return [`The ${platform} source map does not list /src/register-app.tsx`];
  }
  return sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

function findFontErrors(exportDirectory: string): string[] {
  return Object.values(readJson(path.join(exportDirectory, 'assetmap.json'), assetMapSchema))
    .filter(({ name, type }) => ['otf', 'ttf'].includes(type) && !ALLOWED_FONT_NAMES.includes(name))
    .map(({ name }) => `The export contains the unexpected font ${name}`);
}

const exportDirectory = process.argv[2];
const errors = [
  ...PLATFORMS.flatMap((platform) => findSourceErrors(exportDirectory, platform)),
  ...findFontErrors(exportDirectory),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The production bundles contain no dev file and no unexpected font.');
}

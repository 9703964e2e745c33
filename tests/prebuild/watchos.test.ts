import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getPrebuildDirectory, readNativeFile } from '@tests/support/prebuild';

const TARGET_DIRECTORY = 'watch/watchos/App';

const readProject = () => readNativeFile('ios/Wakeline.xcodeproj/project.pbxproj');
const listTargetFiles = (directory) =>
  readdirSync(path.join(getPrebuildDirectory(), TARGET_DIRECTORY, directory)).sort();

function getBuildSetting(name) {
  const watchSettings = readProject()
    .match(/buildSettings = \{.*?\};/gs)
    .find((settings) => settings.includes('SDKROOT = watchos;'));
  return watchSettings.match(new RegExp(`\\b${name} = "?(.*?)"?;`))[1];
}

const readSettingFile = (name) => readNativeFile(path.join('ios', getBuildSetting(name)));

function getInfoPlistArray(key) {
  const arrayPattern = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's');
  const [, items] = readSettingFile('INFOPLIST_FILE').match(arrayPattern);
  return items.match(/(?<=<string>)[^<]+/g);
}

describe('the watchOS target', () => {
  it.each([
    ['INFOPLIST_KEY_CFBundleDisplayName', 'Wakeline'],
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.wakeline.paddle.watchkitapp'],
    ['INFOPLIST_KEY_WKCompanionAppBundleIdentifier', 'app.wakeline.paddle'],
    ['WATCHOS_DEPLOYMENT_TARGET', '10.0'],
  ])('sets %s to %s', (name, expectedValue) => {
    expect(getBuildSetting(name)).toBe(expectedValue);
  });

  it('is embedded in the phone app', () => {
    expect(readProject()).toContain('WakelineWatch.app in Embed Watch Content');
  });

  it('builds the App directory', () => {
    expect(readProject()).toMatch(/fileSystemSynchronizedGroups = \(\s*\w+ \/\* App \*\//);
  });

  it('keeps a workout running with the wrist down', () => {
    expect(getInfoPlistArray('WKBackgroundModes')).toEqual(['workout-processing']);
  });

  it('allows location and haptics in the background', () => {
    expect(getInfoPlistArray('UIBackgroundModes')).toEqual(['location', 'audio']);
  });

  it.each([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
  ])('has a text for %s', (key) => {
    expect(readSettingFile('INFOPLIST_FILE')).toMatch(
      new RegExp(`${key}</key>\\s*<string>Wakeline `),
    );
  });

  it('has the HealthKit entitlement', () => {
    expect(readSettingFile('CODE_SIGN_ENTITLEMENTS')).toMatch(
      /com\.apple\.developer\.healthkit<\/key>\s*<true\/>/,
    );
  });

  it('has an icon', () => {
    const iconName = getBuildSetting('ASSETCATALOG_COMPILER_APPICON_NAME');
    expect(listTargetFiles(`Assets.xcassets/${iconName}.appiconset`)).toContainEqual(
      expect.stringMatching(/1024.*\.png$/),
    );
  });

  it('bundles exactly the fonts that it declares', () => {
    expect(listTargetFiles('Fonts')).toEqual(getInfoPlistArray('UIAppFonts'));
  });
});

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { getPrebuildDirectory, readNativeFile } from '@tests/support/prebuild';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

/** Resolves a module as Gradle does, through the generated settings file. */
function getModuleDirectory(moduleName) {
  const pattern = new RegExp(`'${moduleName}'\\)\\.projectDir = new File\\(rootDir, '(.+)'\\)`);
  return path.join('android', readNativeFile('android/settings.gradle').match(pattern)[1]);
}

function readModuleFile(moduleName, relativePath) {
  return readNativeFile(path.join(getModuleDirectory(moduleName), relativePath));
}

function readManifest() {
  return xmlParser.parse(readModuleFile(':wear', 'src/main/AndroidManifest.xml')).manifest;
}

function findService(serviceName) {
  return readManifest().application.service.find(({ name }) => name === serviceName);
}

describe('the Wear OS target after expo prebuild', () => {
  it('is included beside the phone app', () => {
    expect(readNativeFile('android/settings.gradle').match(/^include .*/gm)).toEqual([
      "include ':app'",
      "include ':wear', ':wear-core'",
    ]);
  });

  it.each([
    [':wear', 'com.android.application'],
    [':wear-core', 'org.jetbrains.kotlin.jvm'],
  ])('builds %s with %s', (moduleName, pluginId) => {
    expect(readModuleFile(moduleName, 'build.gradle')).toContain(`apply plugin: '${pluginId}'`);
  });

  it('is not a dependency of the phone app', () => {
    expect(readNativeFile('android/app/build.gradle')).not.toContain(':wear');
  });

  it('installs only on watches', () => {
    expect(readManifest()['uses-feature']).toEqual({ name: 'android.hardware.type.watch' });
  });

  it.each([
    'ACCESS_FINE_LOCATION',
    'ACTIVITY_RECOGNITION',
    'health.READ_HEART_RATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_HEALTH',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ])('declares the %s permission', (permission) => {
    expect(readManifest()['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
    });
  });

  it('declares BODY_SENSORS up to API level 35', () => {
    expect(readManifest()['uses-permission']).toContainEqual({
      name: 'android.permission.BODY_SENSORS',
      maxSdkVersion: '35',
    });
  });

  it('records in a health and location foreground service', () => {
    expect(findService('.WorkoutService').foregroundServiceType).toBe('health|location');
  });

  it('receives acknowledgements and settings while the app is closed', () => {
    expect(findService('.PhoneListenerService')).toMatchObject({
      exported: 'true',
      'intent-filter': {
        action: { name: 'com.google.android.gms.wearable.DATA_CHANGED' },
        data: [{ pathPrefix: '/wakeline/acks/' }, { path: '/wakeline/settings' }],
      },
    });
  });

  it('advertises the capability that the phone looks for', () => {
    const { resources } = xmlParser.parse(readModuleFile(':wear', 'src/main/res/values/wear.xml'));

    expect(resources['string-array']).toMatchObject({
      name: 'android_wear_capabilities',
      item: 'wakeline_watch',
    });
  });

  it('finds the four font files that its build copies', () => {
    const fontPackages = path.join(getPrebuildDirectory(), 'node_modules/@expo-google-fonts');
    const fontFiles = readModuleFile(':wear', 'build.gradle').match(/(?<=\$fontPackages).+\.ttf/g);

    expect(fontFiles.filter((file) => existsSync(path.join(fontPackages, file)))).toHaveLength(4);
  });
});

describe('the Wear OS drawables', () => {
  const SOURCE_DIRECTORY = 'watch/wearos/app/src/main';
  const listFiles = (directory) =>
    readdirSync(path.join(getPrebuildDirectory(), directory), { recursive: true });

  it('exist for every reference in the Kotlin source', () => {
    const referencedNames = listFiles(SOURCE_DIRECTORY)
      .filter((fileName) => fileName.endsWith('.kt'))
      .flatMap(
        (fileName) =>
          readNativeFile(`${SOURCE_DIRECTORY}/${fileName}`).match(/(?<=R\.drawable\.)\w+/g) ?? [],
      );
    const drawableNames = [`${SOURCE_DIRECTORY}/res/drawable`, 'android/wear-resources/drawable']
      .flatMap(listFiles)
      .map((fileName) => path.parse(fileName).name);

    expect(new Set(drawableNames)).toEqual(new Set(referencedNames));
  });
});

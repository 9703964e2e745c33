import { readNativeFile } from '@tests/support/prebuild';

const readInfoPlist = () => readNativeFile('ios/Wakeline/Info.plist');
const readManifest = () => readNativeFile('android/app/src/main/AndroidManifest.xml');

describe('the iOS project', () => {
  it.each(['location', 'audio'])('has the %s background mode', (mode) => {
    const [, modes] = readInfoPlist().match(/UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s);
    expect(modes).toContain(`<string>${mode}</string>`);
  });

  it('explains its use of location', () => {
    expect(readInfoPlist()).toMatch(
      /NSLocationWhenInUseUsageDescription<\/key>\s*<string>Wakeline uses/,
    );
  });

  it('does not ask for the microphone', () => {
    expect(readInfoPlist()).not.toContain('NSMicrophoneUsageDescription');
  });

  it('includes stored sessions in device backups', () => {
    expect(readInfoPlist()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });
});

describe('the Android project', () => {
  it.each([
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares %s', (permission) => {
    expect(readManifest()).toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  });

  it.each(['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'])('does not declare %s', (permission) => {
    expect(readManifest()).not.toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  });

  it('raises the AsyncStorage size limit', () => {
    expect(readNativeFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=2047',
    );
  });
});

import { XMLParser } from 'fast-xml-parser';

import { readNativeFile } from '@tests/support/prebuild';

function readManifest() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name) => ['activity', 'activity-alias'].includes(name),
  });
  return parser.parse(readNativeFile('android/app/src/main/AndroidManifest.xml')).manifest;
}

describe('the generated iOS project', () => {
  it('has the HealthKit entitlement without background delivery', () => {
    const entitlements = readNativeFile('ios/Wakeline/Wakeline.entitlements');

    expect(entitlements).toMatch(/<key>com\.apple\.developer\.healthkit<\/key>\s*<true\/>/);
    expect(entitlements).not.toContain('background-delivery');
  });

  it.each([
    ['NSHealthUpdateUsageDescription', 'Wakeline saves your paddles as workouts'],
    ['NSHealthShareUsageDescription', 'Wakeline shows your heart rate'],
  ])('explains %s', (key, text) => {
    expect(readNativeFile('ios/Wakeline/Info.plist')).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>${text}`),
    );
  });
});

describe('the generated Android project', () => {
  it('declares write permissions only', () => {
    const permissionNames = readManifest()['uses-permission'].map(({ name }) => name);

    expect(permissionNames.filter((name) => name.includes('.health.')).sort()).toEqual([
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_EXERCISE',
    ]);
  });

  it("has Health Connect's minimum SDK version", () => {
    expect(readNativeFile('android/gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m);
  });

  it('shows the rationale on Android 13 and earlier', () => {
    const activity = readManifest().application.activity.find(
      ({ name }) => name === '.HealthRationaleActivity',
    );

    expect(activity).toMatchObject({
      exported: 'true',
      'intent-filter': { action: { name: 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } },
    });
  });

  it('shows the rationale on Android 14 and later', () => {
    expect(readManifest().application['activity-alias']).toMatchObject([
      {
        targetActivity: '.HealthRationaleActivity',
        permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
        'intent-filter': {
          action: { name: 'android.intent.action.VIEW_PERMISSION_USAGE' },
          category: { name: 'android.intent.category.HEALTH_PERMISSIONS' },
        },
      },
    ]);
  });

  it('defines every string resource of the rationale activity', () => {
    const source = readNativeFile(
      'android/app/src/main/java/app/wakeline/paddle/HealthRationaleActivity.kt',
    );
    const resourceNames = source.match(/(?<=\(R\.string\.)\w+/g);
    const resources = readNativeFile('android/app/src/main/res/values/strings.xml');

    expect(resourceNames).toHaveLength(4);
    for (const name of resourceNames) expect(resources).toContain(`<string name="${name}"`);
  });
});

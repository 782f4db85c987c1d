import { findCaptures, readProjectFile } from './projectFiles';

describe('Android', () => {
  const mainManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifests =
    mainManifest + readProjectFile('android/app/src/release/AndroidManifest.xml');
  const permissions = findCaptures(releaseManifests, /<uses-permission([^>]*)>/g).map(
    attributes => ({
      name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(attributes)[1],
      isRemoved: attributes.includes('tools:node="remove"'),
    }),
  );

  it('requests only three permissions in release', () => {
    const requestedNames = permissions
      .filter(({ isRemoved }) => !isRemoved)
      .map(({ name }) => name);

    expect(requestedNames).toEqual(['CAMERA', 'NFC', 'VIBRATE']);
  });

  it.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes the permission %s, which libraries declare, in release',
    name => {
      expect(permissions).toContainEqual({ name, isRemoved: true });
    },
  );

  it('disables the system backup', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
  });

  it('applies the data extraction rules', () => {
    expect(mainManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', sectionName => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [section] = findCaptures(
      rules,
      new RegExp(`<${sectionName}>(.*)</${sectionName}>`, 'gs'),
    );

    const excludedDomains = findCaptures(section, /<exclude domain="(\w+)" path="\."/g);

    expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('iOS', () => {
  const infoPlist = readProjectFile('ios/Tutti/Info.plist');
  const privacyManifest = readProjectFile('ios/Tutti/PrivacyInfo.xcprivacy');

  it('has no location key', () => {
    expect(infoPlist).not.toContain('NSLocation');
  });

  it('does not opt the settings cache into the system backup', () => {
    expect(infoPlist).not.toContain('RCTAsyncStorageExcludeFromBackup');
  });

  it('has NFC as its only entitlement', () => {
    const entitlements = readProjectFile('ios/Tutti/Tutti.entitlements');

    expect(findCaptures(entitlements, /<key>(.*)<\/key>/g)).toEqual([
      'com.apple.developer.nfc.readersession.formats',
    ]);
  });

  it('declares no tracking', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('declares no collected data', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });
});

import { readdirSync } from 'node:fs';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/domain/settings';
import { findCaptures, getProjectPath, readProjectFile } from './projectFiles';

const infoPlist = readProjectFile('ios/Tutti/Info.plist');
const xcodeProject = readProjectFile('ios/Tutti.xcodeproj/project.pbxproj');
const fontFileNames = readdirSync(getProjectPath('assets/fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);

it('gives the Android app the version of package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(`versionName = "${version}"`);
});

it('gives the iOS app the version of package.json', () => {
  expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([version, version]);
});

it.each(fontFileNames)('links the font %s on iOS', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});

it.each(LANGUAGES)('has every iOS permission text in the language %s', language => {
  const strings = readProjectFile(`ios/Tutti/${language}.lproj/InfoPlist.strings`);

  expect(findCaptures(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
    findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g),
  );
});

it("offers every language in Android's per-app language setting", () => {
  const localeConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');

  expect(findCaptures(localeConfig, /<locale android:name="(\w+)"/g)).toEqual(LANGUAGES);
});

import fs from 'node:fs';
import path from 'node:path';
import {SCAN_LINK} from '@device/entries/scanLink';
import {name as appName} from '../../app.json';
import {findFiles, readPlist, readText, toAbsolutePath} from './projectFiles';

const ASSET_CATALOG = 'ios/Daysworth/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = readPlist('ios/Daysworth/Info.plist');
const readSwift = name => readText(`ios/Daysworth/${name}.swift`);

it('starts the component that index.js registers', () => {
  expect(readSwift('AppDelegate')).toContain(`withModuleName: "${appName}"`);
});

it('names an existing scene delegate', () => {
  const [{UISceneDelegateClassName}] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.split('.').at(-1);

  expect(readSwift(className)).toContain(`class ${className}:`);
});

it('registers the scheme of the scan link', () => {
  expect(info.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: [SCAN_LINK.split(':')[0]]},
  ]);
});

it('sends the scan link from the App Intent', () => {
  expect(readSwift('ScanRequest')).toContain(`"${SCAN_LINK}"`);
});

it.each([
  ['scanRequestedAt', 'ScanRequest', 'src/device/entries/scanIntent.ts'],
  ['decimalSeparator', 'AppDelegate', 'src/device/decimalMark.ts'],
])('shares the UserDefaults key %s with JavaScript', (key, writer, reader) => {
  expect(readSwift(writer)).toContain(`"${key}"`);
  expect(readText(reader)).toContain(`'${key}'`);
});

it("includes the app's name in every Siri phrase", () => {
  const [phraseList] =
    readSwift('DaysworthShortcuts').match(/phrases: \[.*?\]/s);
  const phrases = phraseList.match(/".*"/g);

  expect(
    phrases.filter(text => !text.includes('\\(.applicationName)')),
  ).toEqual([]);
});

it('receives shared PDFs as copies', () => {
  expect(info).toMatchObject({
    CFBundleDocumentTypes: [{LSItemContentTypes: ['com.adobe.pdf']}],
    LSSupportsOpeningDocumentsInPlace: false,
  });
});

it('explains exactly the permissions that it uses', () => {
  const descriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('QR code'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('receipt photo'),
  });
});

it('has no HTTP exception but the one that a release build removes', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(readText('ios/Daysworth.xcodeproj/project.pbxproj')).toContain(
    'NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO',
  );
});

it('includes the settings in backups', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it('registers every font', () => {
  const fontFiles = findFiles('src/assets/fonts', /\.ttf$/);

  expect(info.UIAppFonts).toEqual(fontFiles.map(file => path.basename(file)));
});

it('declares anonymous usage counts and no tracking', () => {
  expect(readPlist('ios/Daysworth/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [{NSPrivacyCollectedDataTypeLinked: false}],
  });
});

it('has exactly the images that the asset catalog lists', () => {
  const listedFiles = findFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(
    file => {
      const {images = []} = JSON.parse(readText(file));
      return images.map(({filename}) => `${path.dirname(file)}/${filename}`);
    },
  );

  expect(listedFiles.sort()).toEqual(findFiles(ASSET_CATALOG, /\.png$/));
});

it('has an app icon without an alpha channel', () => {
  const icon = fs.readFileSync(
    toAbsolutePath(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`),
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

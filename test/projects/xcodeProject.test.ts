import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {version} from '../../package.json';
import {findFiles, readPlist, readText} from './projectFiles';

const PLUGINS_DESTINATION = 13;

const {objects, rootObject} = parse(
  readText('ios/Daysworth.xcodeproj/project.pbxproj'),
);
const getObjects = ids => ids.map(id => objects[id]);

const project = objects[rootObject];
const [app, extension] = getObjects(project.targets);

const resolvePath = id => {
  const parentId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  return parentId
    ? path.posix.join(resolvePath(parentId), objects[id].path ?? '')
    : 'ios';
};

const findPhase = (target, type) =>
  getObjects(target.buildPhases).find(phase => phase.isa === type);

const listPhaseFiles = (target, type) =>
  getObjects(findPhase(target, type).files)
    .map(({fileRef}) => resolvePath(fileRef))
    .sort();

const getOwnSettings = (owner, configurationName) =>
  getObjects(objects[owner.buildConfigurationList].buildConfigurations).find(
    ({name}) => name === configurationName,
  ).buildSettings;

it('defines every object that it references', () => {
  const referencedIds = JSON.stringify(objects).match(/\b[\dA-F]{24}\b/g);

  expect(referencedIds.filter(id => !objects[id])).toEqual([]);
});

it.each([app, extension])(
  '$name compiles its own and the shared Swift files',
  target => {
    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual([
      ...findFiles(`ios/${target.name}`, /\.swift$/),
      ...findFiles('ios/Shared', /\.swift$/),
    ]);
  },
);

it('copies the assets, privacy manifest and fonts into the app', () => {
  expect(listPhaseFiles(app, 'PBXResourcesBuildPhase')).toEqual([
    'ios/Daysworth/Images.xcassets',
    'ios/Daysworth/LaunchScreen.storyboard',
    'ios/Daysworth/PrivacyInfo.xcprivacy',
    ...findFiles('src/assets/fonts', /\.ttf$/),
  ]);
});

it('builds the extension before the app', () => {
  const [dependency] = getObjects(app.dependencies);

  expect(objects[dependency.target]).toBe(extension);
});

it('embeds the extension in the app', () => {
  const phase = findPhase(app, 'PBXCopyFilesBuildPhase');

  expect(phase.dstSubfolderSpec).toBe(PLUGINS_DESTINATION);
  expect(getObjects(phase.files)).toMatchObject([
    {fileRef: extension.productReference},
  ]);
});

it('keeps React Native out of the extension', () => {
  const sources = listPhaseFiles(extension, 'PBXSourcesBuildPhase');

  expect(findPhase(extension, 'PBXFrameworksBuildPhase').files).toEqual([]);
  expect(sources.map(readText).join()).not.toContain('import React');
});

describe.each(['Debug', 'Release'])('%s', configurationName => {
  const [appSettings, extensionSettings] = [app, extension].map(target => ({
    ...getOwnSettings(project, configurationName),
    ...getOwnSettings(target, configurationName),
  }));

  it("prefixes the extension's bundle id with the app's", () => {
    expect(appSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('com.daysworth.app');
    expect(extensionSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      'com.daysworth.app.ScanControl',
    );
  });

  it('gives both targets the version of package.json', () => {
    const expected = {
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION: appSettings.CURRENT_PROJECT_VERSION,
    };

    expect([appSettings, extensionSettings]).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('builds the control as a WidgetKit extension for iOS 18', () => {
    const {NSExtension} = readPlist(`ios/${extensionSettings.INFOPLIST_FILE}`);

    expect(Number(extensionSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(18);
    expect(NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  it('defines CONTROL_EXTENSION for the extension only', () => {
    expect(extensionSettings.SWIFT_ACTIVE_COMPILATION_CONDITIONS).toContain(
      'CONTROL_EXTENSION',
    );
    expect(JSON.stringify(appSettings)).not.toContain('CONTROL_EXTENSION');
  });

  it('exposes the quick actions module to Swift', () => {
    expect(readText(`ios/${appSettings.SWIFT_OBJC_BRIDGING_HEADER}`)).toContain(
      'RNQuickActionManager.h',
    );
  });
});

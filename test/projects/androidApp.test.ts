import path from 'node:path';
import {SCAN_LINK} from '@device/entries/scanLink';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {ANDROID_MAIN, findFiles, readText, readXml} from './projectFiles';

const RESOURCES = `${ANDROID_MAIN}/res`;

const [manifest] = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const buildScript = readText('android/app/build.gradle');

const findIntentFilter = actionName =>
  activity['intent-filter'].find(
    ({action}) => action[0].name === `android.intent.action.${actionName}`,
  );

/** Returns every defined resource as `@type/name`. */
const listResources = () =>
  findFiles(RESOURCES, /\.(png|xml)$/).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') {
      return `@${type}/${path.parse(file).name}`;
    }
    return Object.entries(readXml(file).resources[0]).flatMap(([tag, values]) =>
      values.map(
        ({name}) => `@${tag.replace('string-array', 'array')}/${name}`,
      ),
    );
  });

it('starts the component that index.js registers', () => {
  expect(
    readText(`${ANDROID_MAIN}/java/com/daysworth/app/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

it('signs a release with the release key', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

it('delivers every intent to one activity', () => {
  expect(activity).toMatchObject({exported: 'true', launchMode: 'singleTask'});
});

it('opens the scan link and no other', () => {
  const {data} = findIntentFilter('VIEW');

  expect(data.map(({scheme, host}) => `${scheme}://${host}`)).toEqual([
    SCAN_LINK,
  ]);
});

it('receives shared PDFs', () => {
  expect(findIntentFilter('SEND')).toMatchObject({
    category: [{name: 'android.intent.category.DEFAULT'}],
    data: [{mimeType: 'application/pdf'}],
  });
});

it('sends the scan link from the assistant capability', () => {
  const [{capability}] = readXml(`${RESOURCES}/xml/shortcuts.xml`).shortcuts;

  expect(capability[0].intent).toMatchObject([
    {
      targetClass: `com.daysworth.app${activity.name}`,
      'url-template': [{value: SCAN_LINK}],
    },
  ]);
});

it('requests only the permissions that it uses', () => {
  const requestedPermissions = manifest['uses-permission'].filter(
    ({node}) => node !== 'remove',
  );

  expect(requestedPermissions.map(({name}) => name)).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

it("lets React Native's Gradle plugin forbid HTTP in a release", () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

it('backs up the ledger on every Android version', () => {
  const readRules = file => readXml(`${RESOURCES}/${file}.xml`);
  const [extractionRules] = readRules('xml/data_extraction_rules')[
    'data-extraction-rules'
  ];
  const ruleSets = [
    readRules('xml/backup_rules')['full-backup-content'],
    readRules('xml-v28/backup_rules')['full-backup-content'],
    extractionRules['cloud-backup'],
    extractionRules['device-transfer'],
  ];

  expect(application.allowBackup).toBe('true');
  for (const [{include}] of ruleSets) {
    expect(include).toContainEqual({domain: 'database', path: '.'});
  }
});

it('defines every resource that its XML references', () => {
  const references = findFiles(ANDROID_MAIN, /\.xml$/)
    .map(readText)
    .join()
    .match(/@(array|color|drawable|mipmap|string|style|xml)\/\w+/g)
    // AppCompat defines the resources with this prefix.
    .filter(reference => !reference.includes('/abc_'));

  expect(listResources()).toEqual(expect.arrayContaining(references));
});

it.each([
  ['ic_notification', 'src/device/notifier.ts'],
  ['ic_shortcut_scan', 'src/device/entries/quickActions.ts'],
])('defines the drawable %s that %s names', (name, file) => {
  expect(readText(file)).toContain(`'${name}'`);
  expect(listResources()).toContain(`@drawable/${name}`);
});

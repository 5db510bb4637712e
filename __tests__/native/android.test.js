import {XML} from 'expo/config-plugins';
import fs from 'fs';
import path from 'path';
import {
  APP_ID,
  APP_NAMES,
  dependencies,
  inProject,
  read,
  version,
} from './project';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const resources = fs
  .readdirSync(inProject(MAIN, 'res'), {recursive: true})
  .filter(name => path.extname(name));
const xmlFiles = [
  'AndroidManifest.xml',
  ...resources.filter(name => name.endsWith('.xml')).map(name => `res/${name}`),
];

const parse = (...file) => XML.parseXMLAsync(read(...file));
const manifestIn = async folder =>
  (await parse(folder, 'AndroidManifest.xml')).manifest;

test.each(xmlFiles)('%s parses, and what it names exists', async file => {
  const defined = resources.flatMap(name => {
    const type = name.match(/^[a-z]+/)[0];
    if (type !== 'values') {
      return `@${type}/${path.parse(name).name}`;
    }
    const values = read(MAIN, 'res', name).matchAll(/<(\w+) name="(\w+)"/g);
    return [...values].map(([, kind, id]) => `@${kind}/${id}`);
  });
  const content = JSON.stringify(await parse(MAIN, file));
  // The abc_ drawables come with AppCompat.
  const used = content.match(/@[a-z]+\/(?!abc_)\w+/g) ?? [];
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

test('a release asks only for the camera and the network’s state', async () => {
  const folders = [
    ...Object.keys(dependencies).map(
      name => `node_modules/${name}/android/src/main`,
    ),
    MAIN,
    'android/app/src/release',
  ].filter(folder => fs.existsSync(inProject(folder, 'AndroidManifest.xml')));

  const merged = new Set();
  for (const manifest of await Promise.all(folders.map(manifestIn))) {
    for (const {$} of manifest['uses-permission'] ?? []) {
      merged[$['tools:node'] === 'remove' ? 'delete' : 'add'](
        $['android:name'],
      );
    }
  }
  expect([...merged].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
  ]);
});

test('the system neither backs up nor transfers the records', async () => {
  const [{$: application}] = (await manifestIn(MAIN)).application;
  expect(application['android:allowBackup']).toBe('false');

  const file = `${application['android:dataExtractionRules'].slice(1)}.xml`;
  const rules = (await parse(MAIN, 'res', file))['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    expect(rules[route][0].exclude).toContainEqual({
      $: {domain: 'file', path: '.'},
    });
  }
});

test('the names and the version agree', () => {
  const source = `${MAIN}/java/${APP_ID.replace('.', '/')}`;
  expect(gradle).toContain(`applicationId "${APP_ID}"`);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(read(source, 'MainActivity.kt')).toContain('String = "main"');
  expect(read(source, 'MainApplication.kt')).toContain(`package ${APP_ID}`);
  expect(read(MAIN, 'res/values/strings.xml')).toContain(APP_NAMES.en);
  expect(read(MAIN, 'res/values-ja/strings.xml')).toContain(APP_NAMES.ja);
});

test('every path in the Gradle files exists', () => {
  const pathsIn = (folder, file) =>
    read(folder, file)
      .match(/(?<=")\.\.\/[^"]+/g)
      .map(relative => inProject(folder, relative));
  const paths = [
    ...pathsIn('android', 'settings.gradle'),
    ...pathsIn('android/app', 'build.gradle'),
  ];
  expect(paths).toContain(inProject('src/assets'));
  expect(paths.filter(target => !fs.existsSync(target))).toEqual([]);
});

test('a release is bundled by Expo and never signed with a debug key', () => {
  expect(gradle).toContain('bundleCommand = "export:embed"');
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const PREBUILD_TIMEOUT_MS = 180_000;
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'tools/native-config'];
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest.xml';
const projectDirectory = path.join(__dirname, '../..');

let outputDirectory;

const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');

const runExpo = (...expoArguments) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const readManifest = async (manifestPath) => (await XML.readXMLAsync({ path: manifestPath })).manifest;

const readAppManifest = (sourceSet) =>
  readManifest(path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'));

const listPermissions = (manifest) => (manifest['uses-permission'] ?? []).map((permission) => permission.$);

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'meguri-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(projectDirectory, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpo('prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test('the app and its libraries request only calendar access and vibration in a release build', async () => {
    const libraryManifests = await Promise.all(
      globSync(path.join(projectDirectory, LIBRARY_MANIFESTS)).map(readManifest),
    );
    const permissions = [await readAppManifest('main'), ...libraryManifests].flatMap(listPermissions);

    const requestedNames = new Set(permissions.map((permission) => permission['android:name']));
    for (const permission of permissions) {
      if (permission['tools:node'] === 'remove') requestedNames.delete(permission['android:name']);
    }

    expect(libraryManifests).not.toHaveLength(0);
    expect([...requestedNames].sort()).toEqual([
      'android.permission.READ_CALENDAR',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build has the network permission for Metro', async (buildType) => {
    expect(listPermissions(await readAppManifest(buildType))).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'replace',
    });
  });

  test('declares the query for mail apps', async () => {
    const { queries } = await readAppManifest('main');

    expect(queries[0].intent).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'mailto' } }],
    });
  });

  test('disables cloud backup', async () => {
    const { application } = await readAppManifest('main');

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('is portrait only', async () => {
    const { application } = await readAppManifest('main');

    expect(application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('supports English and Japanese', () => {
    const localesConfig = readOutput('android/app/src/main/res/xml/locales_config.xml');

    expect(localesConfig.match(/(?<=android:name=")\w+/g)).toEqual(['en', 'ja']);
  });

  test('has a Japanese app name', () => {
    expect(readOutput('android/app/src/main/res/values-b+ja/strings.xml')).toContain('"app_name">めぐり手帳<');
  });
});

describe('iOS', () => {
  const CALENDAR_USAGE_KEYS = ['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription'];

  let infoPlist;

  beforeAll(() => {
    // After prebuild, introspection starts from the generated Info.plist and returns it as JSON.
    infoPlist = JSON.parse(runExpo('config', '--type', 'introspect', '--json')).ios.infoPlist;
  });

  test('requests calendar access only', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(CALENDAR_USAGE_KEYS);
  });

  test.each(CALENDAR_USAGE_KEYS)('has %s in English and Japanese', (key) => {
    expect(infoPlist[key]).toMatch(/^Meguri shows your calendar events/);
    expect(readOutput('ios/Meguri/Supporting/ja.lproj/InfoPlist.strings')).toContain(`"${key}" = "カレンダーの予定を`);
  });

  test('has a Japanese app name', () => {
    expect(readOutput('ios/Meguri/Supporting/ja.lproj/InfoPlist.strings')).toContain(
      '"CFBundleDisplayName" = "めぐり手帳"',
    );
  });

  test.each([
    ['LSApplicationQueriesSchemes', ['mailto']],
    ['CFBundleLocalizations', ['en', 'ja']],
    ['UIUserInterfaceStyle', 'Automatic'],
    [
      'UISupportedInterfaceOrientations',
      ['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationPortraitUpsideDown'],
    ],
  ])('sets %s to %j', (key, expectedValue) => {
    expect(infoPlist[key]).toEqual(expectedValue);
  });
});

import { MobileProject } from '@trapezedev/project';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { promisify } from 'node:util';
import plist from 'plist';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findNewNode } from '../scripts/test/programs';
import { packagePath, VERSION } from '../server/utils/package';
import { SECOND_OPERATOR_FILE } from './support/second-operator';

const NAME = "Mimosa's Mobil & Netz";
const MAIN = 'android/app/src/main';
const IOS_APP = 'ios/App/App';

const folder = fs.mkdtempSync(join(tmpdir(), 'telecare-native-'));
const read = (file) => fs.readFileSync(join(folder, file), 'utf8');
const exists = (file) => fs.existsSync(join(folder, file));
const readPlist = (file) => plist.parse(read(`${IOS_APP}/${file}`));
afterAll(() => fs.rmSync(folder, { recursive: true }));

function generate(operatorFile, { node = findNewNode(), flags = [] } = {}) {
  const args = [
    ...flags,
    '--import',
    'tsx',
    packagePath('scripts/native/run.ts'),
    '--operator',
    operatorFile,
  ];
  return promisify(execFile)(node, args, { cwd: folder });
}

function operatorWith(app) {
  const copy = join(folder, 'operator');
  fs.cpSync(dirname(SECOND_OPERATOR_FILE), copy, { recursive: true });
  const operator = JSON.parse(fs.readFileSync(SECOND_OPERATOR_FILE, 'utf8'));
  fs.writeFileSync(
    join(copy, 'operator.json'),
    JSON.stringify({ ...operator, app: { ...operator.app, ...app } }),
  );
  return join(copy, 'operator.json');
}

function fingerprints() {
  const files = ['android', 'ios']
    .flatMap((root) =>
      fs.readdirSync(join(folder, root), { recursive: true }).map((it) => join(folder, root, it)),
    )
    .filter((file) => fs.statSync(file).isFile());
  return Object.fromEntries(
    files.map((file) => [file, createHash('sha1').update(fs.readFileSync(file)).digest('hex')]),
  );
}

async function openProject() {
  const project = new MobileProject(folder, { android: { path: 'android' }, ios: { path: 'ios/App' } });
  await project.load();
  const { objects } = project.ios.getPbxProject().hash.project;
  const all = (isa) => Object.values(objects[isa] ?? {}).filter((it) => typeof it === 'object');
  return {
    ios: project.ios,
    all,
    manifest: (path) =>
      project.android
        .getAndroidManifest()
        .find(path)
        .map((node) => node.value),
    // Follows each id, so that a dangling one fails.
    phase: (name) =>
      all(`PBX${name}BuildPhase`)[0].files.map(({ value }) => {
        const { fileRef, productRef } = objects.PBXBuildFile[value];
        if (productRef)
          return objects.XCSwiftPackageProductDependency[productRef].productName.replaceAll('"', '');
        return (objects.PBXFileReference[fileRef]?.path ?? objects.PBXVariantGroup[fileRef].name).replaceAll(
          '"',
          '',
        );
      }),
  };
}

beforeAll(() => {
  fs.copyFileSync(packagePath('package.json'), join(folder, 'package.json'));
  fs.symlinkSync(packagePath('node_modules'), join(folder, 'node_modules'), 'junction');
});

test('under Node 20 it says that it needs Node 22, and writes nothing', async () => {
  const asNode20 = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.20.0'})`;
  const run = generate(SECOND_OPERATOR_FILE, { node: process.execPath, flags: ['--import', asNode20] });
  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('needs Node 22') });
  expect(exists('android')).toBe(false);
});

describe.skipIf(!findNewNode())('the generated projects', () => {
  let project;
  beforeAll(async () => {
    await generate(SECOND_OPERATOR_FILE);
    project = await openProject();
  });

  test.each([`${MAIN}/assets`, IOS_APP])('%s holds the branded app and its settings', (root) => {
    expect(read(`${root}/public/index.html`)).toContain('https://kunden.mimosa.example');
    expect(read(`${root}/public/index.html`)).not.toContain('Auroria');
    expect(fs.readdirSync(join(folder, root, 'public')).filter((file) => /\.(gz|br)$/.test(file))).toEqual(
      [],
    );
    const config = JSON.parse(read(`${root}/capacitor.config.json`));
    expect(config).toMatchObject({
      appId: 'example.mimosa.kunden',
      appName: NAME,
      android: { minWebViewVersion: 111 },
      plugins: {
        LocalNotifications: { smallIcon: 'ic_notification' },
        SystemBars: { insetsHandling: 'css' },
      },
    });
    expect(read(`${root}/public/${config.server.errorPath}`)).toContain('Android System WebView');
  });

  test('both link every plugin', () => {
    const official = [
      'app',
      'browser',
      'filesystem',
      'geolocation',
      'local-notifications',
      'network',
      'preferences',
      'push-notifications',
      'share',
    ];
    for (const plugin of [
      '@aparajita/capacitor-biometric-auth',
      '@aparajita/capacitor-secure-storage',
      ...official.map((name) => `@capacitor/${name}`),
    ]) {
      expect(read('android/capacitor.settings.gradle')).toContain(`${plugin}/android`);
      expect(read('ios/App/CapApp-SPM/Package.swift')).toContain(`${plugin}"`);
    }
  });

  test('Android has the id, name, version and deep link', () => {
    expect(read('android/app/build.gradle')).toContain('applicationId "example.mimosa.kunden"');
    expect(read('android/app/build.gradle')).toMatch(`versionCode 42\n        versionName "${VERSION}"`);
    expect(read('android/variables.gradle')).toContain('targetSdkVersion = 36');
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`"Mimosa's Mobil &amp; Netz"`);
    const filter =
      '//activity[@android:launchMode="singleTask"]/intent-filter[data/@android:scheme="mimosa"]';
    expect(project.manifest(`${filter}/*/@android:name`)).toEqual([
      'android.intent.action.VIEW',
      'android.intent.category.DEFAULT',
      'android.intent.category.BROWSABLE',
    ]);
  });

  test("Android asks for the plugins' permissions and no others", () => {
    const names = project.manifest('//uses-permission/@android:name').map((name) => name.split('.').at(-1));
    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
    ]);
  });

  test('Android backs nothing up and sends no cleartext', () => {
    expect(project.manifest('//application/@android:allowBackup')).toEqual(['false']);
    expect(project.manifest('//application/@android:usesCleartextTraffic')).toEqual(['false']);
    const [rules] = project.manifest('//application/@android:dataExtractionRules');
    expect(read(`${MAIN}/res/${rules.slice(1)}.xml`)).toMatch(/<device-transfer>.*domain="sharedpref"/);
  });

  test('Android has its Firebase file, a default channel, and a white icon on a clear ground', async () => {
    const firebaseDefault = (name) =>
      `//meta-data[@android:name="com.google.firebase.messaging.default_notification_${name}"]`;
    expect(read('android/app/google-services.json')).toContain('example.mimosa.kunden');
    expect(project.manifest(`${firebaseDefault('channel_id')}/@android:value`)).toEqual(['news']);
    expect(project.manifest(`${firebaseDefault('icon')}/@android:resource`)).toEqual([
      '@drawable/ic_notification',
    ]);
    const pixels = await sharp(join(folder, MAIN, 'res/drawable-xhdpi/ic_notification.png'))
      .raw()
      .toBuffer();
    const pixel = (x, y) => [...pixels.subarray((y * 48 + x) * 4, (y * 48 + x + 1) * 4)];
    expect(pixel(24, 14)).toEqual([255, 255, 255, 255]);
    expect(pixel(1, 1)[3]).toBe(0);
  });

  test('both keep the screen out of the app switcher', () => {
    expect(read(`${MAIN}/java/example/mimosa/kunden/MainActivity.java`)).toMatch(
      /extends BridgeActivity \{[^]*super\.onCreate[^]*setRecentsScreenshotEnabled\(false\)/,
    );
    expect(project.phase('Sources')).toEqual(
      expect.arrayContaining(['SceneDelegate.swift', 'SwitcherCover.swift']),
    );
    // Swift refuses a method that both the template and the extension declare.
    const added = read(`${IOS_APP}/SwitcherCover.swift`).match(/func \w+/g);
    expect(added).toEqual(['func sceneDidEnterBackground', 'func sceneWillEnterForeground']);
    for (const method of added) expect(read(`${IOS_APP}/SceneDelegate.swift`)).not.toContain(method);
  });

  test('no Android resource is defined twice in one folder', () => {
    const names = fs
      .readdirSync(join(folder, MAIN, 'res'), { recursive: true })
      .map((it) => it.replace(/\.\w+$/, ''));
    expect(new Set(names).size).toBe(names.length);
    expect(names.filter((name) => name.endsWith('splash'))).toHaveLength(1);
  });

  test('iOS has the id, name, version, deep link and minimum system', () => {
    for (const build of ['Debug', 'Release']) {
      expect(project.ios.getBundleId(null, build)).toBe('example.mimosa.kunden');
      expect(project.ios.getVersion(null, build)).toBe(VERSION);
      expect(String(project.ios.getBuildProperty(null, build, 'CURRENT_PROJECT_VERSION'))).toBe('42');
    }
    const targets = project
      .all('XCBuildConfiguration')
      .map((it) => it.buildSettings.IPHONEOS_DEPLOYMENT_TARGET);
    expect(targets.map(String)).toEqual(['16.4', '16.4', '16.4', '16.4']);
    expect(read('ios/App/CapApp-SPM/Package.swift')).toContain('.iOS(.v16)');
    expect(readPlist('Info.plist')).toMatchObject({
      CFBundleDisplayName: NAME,
      CFBundleURLTypes: [{ CFBundleURLSchemes: ['mimosa'] }],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });

  test('iOS explains the camera, the microphone and the photos, without which it would end the app', () => {
    const { strings } = JSON.parse(read(`${IOS_APP}/InfoPlist.xcstrings`));
    for (const use of ['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd']) {
      const key = `NS${use}UsageDescription`;
      expect(readPlist('Info.plist')[key]).toContain('e-mail');
      expect(strings[key].localizations.de.stringUnit.value).toContain('E-Mail');
    }
  });

  test('the app names itself to tile servers, and Android has graphite bars', () => {
    const { appendUserAgent, appId, plugins } = JSON.parse(read(`${IOS_APP}/capacitor.config.json`));
    expect(appendUserAgent).toMatch(new RegExp(`^${appId}/\\d+\\.\\d+\\.\\d+ \\(\\+https://`));
    expect(plugins.PushNotifications.presentationOptions).toEqual([]);
    expect(read('android/app/src/main/res/values-v24/styles.xml')).toContain(
      'navigationBarColor">@color/ic_launcher_background',
    );
  });

  test('only an old Android WebView is asked to update, and any other failure offers a new start', () => {
    const [, script] = /<script>([^]*)<\/script>/.exec(read(`${IOS_APP}/public/old-webview.html`))!;
    const shownTo = (userAgent) => {
      const parts = { old: { hidden: true }, failed: { hidden: false } };
      runInNewContext(script, { navigator: { userAgent }, document: { getElementById: (id) => parts[id] } });
      return Object.keys(parts).filter((id) => !parts[id].hidden);
    };
    expect(['Chrome/99.0', 'Chrome/111.0', 'iPhone'].map(shownTo)).toEqual([['old'], ['failed'], ['failed']]);
  });

  test('iOS explains its use of location in both languages, and has a privacy manifest', () => {
    const { strings } = JSON.parse(read(`${IOS_APP}/InfoPlist.xcstrings`));
    for (const key of [
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    ]) {
      expect(readPlist('Info.plist')[key]).toContain('location');
      expect(strings[key].localizations.de.stringUnit.value).toContain('Standort');
    }
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes.map(Object.values)).toEqual([
      ['NSPrivacyAccessedAPICategoryUserDefaults', ['CA92.1']],
      ['NSPrivacyAccessedAPICategoryFileTimestamp', ['C617.1']],
    ]);
    expect(project.phase('Resources')).toEqual(
      expect.arrayContaining(['InfoPlist.xcstrings', 'PrivacyInfo.xcprivacy']),
    );
  });

  test('iOS may receive push, and trades its token for an FCM token', () => {
    const entitlements = project.ios.getEntitlementsFile(null, 'Release');
    expect(plist.parse(read(`ios/App/${entitlements}`))).toEqual({ 'aps-environment': 'development' });
    expect(project.phase('Frameworks')).toContain('FirebaseMessaging');
    expect(project.phase('Resources')).toContain('GoogleService-Info.plist');
    expect(project.phase('Sources')).toContain('PushTokens.swift');
    expect(read(`${IOS_APP}/AppDelegate.swift`)).toMatch(
      /didFinishLaunchingWithOptions.*\n +configurePush\(\)/,
    );
    expect(read(`${IOS_APP}/PushTokens.swift`)).toContain(
      '.capacitorDidRegisterForRemoteNotifications, object: token',
    );
  });

  test("the App Store icon is opaque, and shows the operator's logo", async () => {
    const icon = sharp(join(folder, IOS_APP, 'Assets.xcassets/AppIcon.appiconset/AppIcon-512@2x.png'));
    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
    const inLogo = await icon.extract({ left: 512, top: 360, width: 1, height: 1 }).raw().toBuffer();
    expect(inLogo.toString('hex')).toBe('fff3a0');
  });

  test('a second run changes nothing', async () => {
    const before = fingerprints();
    await generate(SECOND_OPERATOR_FILE);
    expect(fingerprints()).toEqual(before);
  });

  test("it refuses another app's projects and another app's Firebase file", async () => {
    const before = fingerprints();
    await expect(generate(packagePath('operator.json'))).rejects.toThrow('belong to example.mimosa.kunden');
    await expect(generate(operatorWith({ id: 'example.other' }))).rejects.toThrow(
      "is not Firebase's android file",
    );
    expect(fingerprints()).toEqual(before);
  });

  test('a later run follows the operator file, and keeps what Xcode added', async () => {
    const xcodeFile = 'ios/App/App.xcodeproj/project.pbxproj';
    const signed = read(xcodeFile).replaceAll(
      'CODE_SIGN_STYLE',
      'DEVELOPMENT_TEAM = ABCDE12345;\nCODE_SIGN_STYLE',
    );
    fs.writeFileSync(join(folder, xcodeFile), signed);

    const { stdout } = await generate(operatorWith({ buildNumber: 43, urlScheme: 'mimosa2', firebase: {} }));
    const updated = await openProject();
    expect(stdout).toContain('No push on ios');
    expect(read('android/app/build.gradle')).toContain('versionCode 43');
    expect(updated.manifest('//data/@android:scheme')).toEqual(['mimosa2']);
    expect(exists('android/app/google-services.json')).toBe(false);
    expect(read(xcodeFile)).not.toMatch(/firebase|GoogleService/i);
    expect(updated.ios.getBuildProperty(null, 'Release', 'DEVELOPMENT_TEAM')).toBe('ABCDE12345');
  });
});

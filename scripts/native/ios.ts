import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rm } from 'node:fs/promises';
import plist from 'plist';
import { put, type AppBuild } from './app-build';
import { logoImage, onGraphite } from './images';
import { TEXTS } from './texts';
import { XcodeObjects, type IosProject } from './xcode-objects';

const APP = 'ios/App/App';
// Angular needs it.
const MINIMUM_IOS = '16.4';
/** iOS ends an app that asks for any of these without a text. */
const USAGE_TEXTS = Object.entries({
  // The plugin's library can locate in the background, so Apple asks for both. Only the first is shown.
  NSLocationWhenInUseUsageDescription: 'locationUse',
  NSLocationAlwaysAndWhenInUseUsageDescription: 'locationUse',
  // The WebView's file picker offers these three, and the share sheet offers Save Image.
  NSCameraUsageDescription: 'cameraUse',
  NSMicrophoneUsageDescription: 'microphoneUse',
  NSPhotoLibraryUsageDescription: 'photosUse',
  NSPhotoLibraryAddUsageDescription: 'savePhotosUse',
  NSFaceIDUsageDescription: 'faceIdUse',
} as const);
// For Preferences and Filesystem.
const API_REASONS = { UserDefaults: 'CA92.1', FileTimestamp: 'C617.1' };
const COLLECTED = [
  'UserID',
  'DeviceID',
  'CustomerSupport',
  'OtherUserContent',
  'EmailsOrTextMessages',
  'PreciseLocation',
  'PurchaseHistory',
];

export async function configureIos(project: IosProject, build: AppBuild): Promise<void> {
  const { operator, version } = build;
  const objects = new XcodeObjects(project);
  project.setBuildProperty(null, null, 'MARKETING_VERSION', version);
  project.setBuildProperty(null, null, 'CURRENT_PROJECT_VERSION', String(operator.app.buildNumber));
  project.setBuildProperty(null, null, 'CODE_SIGN_ENTITLEMENTS', 'App/App.entitlements');
  objects.setBuildSettingEverywhere('IPHONEOS_DEPLOYMENT_TARGET', MINIMUM_IOS);

  await updatePlist('Info.plist', {
    CFBundleDisplayName: operator.name,
    CFBundleLocalizations: operator.languages,
    CFBundleURLTypes: [{ CFBundleURLName: operator.app.id, CFBundleURLSchemes: [operator.app.urlScheme] }],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    // The app uses only the system's own encryption.
    ITSAppUsesNonExemptEncryption: false,
    // PushTokens.swift passes the token on itself.
    FirebaseAppDelegateProxyEnabled: false,
    ...Object.fromEntries(USAGE_TEXTS.map(([key, text]) => [key, TEXTS.en[text]])),
  });
  await translateUsageTexts(objects, operator.languages);
  await writePrivacyManifest(objects);
  await configurePush(objects, build.firebase.ios);
  await addSource(objects, 'SwitcherCover.swift');
  await drawImages(operator.logo);
}

async function addSource(objects: XcodeObjects, name: string): Promise<void> {
  await copyFile(new URL(name, import.meta.url), `${APP}/${name}`);
  objects.setFile(name, 'sourcecode.swift', 'Sources');
}

async function updatePlist(name: string, entries: plist.PlistObject): Promise<void> {
  const file = `${APP}/${name}`;
  const current = existsSync(file) ? (plist.parse(await readFile(file, 'utf8')) as plist.PlistObject) : {};
  await put(file, plist.build({ ...current, ...entries }));
}

async function translateUsageTexts(objects: XcodeObjects, languages: (keyof typeof TEXTS)[]): Promise<void> {
  const localizationsOf = (text: keyof typeof TEXTS.en): object =>
    Object.fromEntries(
      languages.map((language) => [
        language,
        { stringUnit: { state: 'translated', value: TEXTS[language][text] } },
      ]),
    );
  const strings = Object.fromEntries(
    USAGE_TEXTS.map(([key, text]) => [
      key,
      { extractionState: 'manual', localizations: localizationsOf(text) },
    ]),
  );
  await put(
    `${APP}/InfoPlist.xcstrings`,
    JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2),
  );
  objects.setFile('InfoPlist.xcstrings', 'text.json.xcstrings', 'Resources');
  objects.setLanguages(languages);
}

async function writePrivacyManifest(objects: XcodeObjects): Promise<void> {
  await updatePlist('PrivacyInfo.xcprivacy', {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
    NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  });
  objects.setFile('PrivacyInfo.xcprivacy', 'text.xml', 'Resources');
}

async function configurePush(objects: XcodeObjects, firebase: string | undefined): Promise<void> {
  // Xcode turns this into `production` when it signs for the store.
  await updatePlist('App.entitlements', { 'aps-environment': 'development' });

  await addSource(objects, 'PushTokens.swift');
  const delegate = await readFile(`${APP}/AppDelegate.swift`, 'utf8');
  if (!delegate.includes('configurePush()')) {
    const launch = /didFinishLaunchingWithOptions.*\{\n/;
    await put(`${APP}/AppDelegate.swift`, delegate.replace(launch, '$&        configurePush()\n'));
  }

  const name = 'GoogleService-Info.plist';
  await (firebase ? put(`${APP}/${name}`, firebase) : rm(`${APP}/${name}`, { force: true }));
  objects.setFile(name, 'text.plist.xml', 'Resources', Boolean(firebase));
  objects.setPackage(
    'FirebaseMessaging',
    'https://github.com/firebase/firebase-ios-sdk.git',
    '12.0.0',
    Boolean(firebase),
  );
}

async function drawImages(logo: string): Promise<void> {
  const sets = {
    'AppIcon.appiconset': await onGraphite(await logoImage(logo, 1024, 0.66)),
    'Splash.imageset': await onGraphite(await logoImage(logo, 2732, 0.14)),
  };
  for (const [set, image] of Object.entries(sets)) {
    const folder = `${APP}/Assets.xcassets/${set}`;
    for (const file of await readdir(folder))
      if (file.endsWith('.png')) await put(`${folder}/${file}`, image);
  }
}

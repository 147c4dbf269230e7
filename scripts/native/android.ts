import type { XmlFile } from '@trapezedev/project';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { GRAPHITE } from '../../server/services/branding/app-icon';
import { isOffered } from '../../src/utils/features';
import { put, type AppBuild } from './app-build';
import { logoImage, onGraphite, onGraphiteDisc, silhouette } from './images';

const GRADLE_FILE = 'android/app/build.gradle';
const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

/** Each with the screen that needs it. */
const PERMISSIONS = {
  ACCESS_COARSE_LOCATION: '/find',
  ACCESS_FINE_LOCATION: '/find',
  POST_NOTIFICATIONS: '/account',
  SCHEDULE_EXACT_ALARM: '/tv',
};
const FIREBASE_DEFAULTS = {
  icon: 'android:resource="@drawable/ic_notification"',
  color: 'android:resource="@color/brand"',
  channel_id: 'android:value="news"',
};

export async function existingAppId(): Promise<string | undefined> {
  if (!existsSync(GRADLE_FILE)) return undefined;
  return /applicationId\W+([\w.]+)/.exec(await readFile(GRADLE_FILE, 'utf8'))?.[1];
}

export async function configureAndroid(manifest: XmlFile, build: AppBuild): Promise<void> {
  configureManifest(manifest, build);
  await setVersion(build);
  await hideFromSwitcher(build);
  await writeResources(build);
  await drawImages(build.operator.logo);

  const services = 'android/app/google-services.json';
  await (build.firebase.android ? put(services, build.firebase.android) : rm(services, { force: true }));
}

function configureManifest(manifest: XmlFile, { operator }: AppBuild): void {
  const upsert = (parent: string, child: string, fragment: string): void => {
    const path = `${parent}/${child}`;
    if (manifest.find(path)?.length) manifest.replaceFragment(path, fragment);
    else manifest.injectFragment(parent, fragment);
  };
  const upsertNamed = (parent: string, tag: string, name: string, attributes = ''): void =>
    upsert(
      parent,
      `${tag}[@android:name="${name}"]`,
      `<${tag} ${NAMESPACE} android:name="${name}" ${attributes}/>`,
    );

  for (const [name, screen] of Object.entries(PERMISSIONS)) {
    const permission = `android.permission.${name}`;
    if (isOffered(screen, operator.features)) upsertNamed('manifest', 'uses-permission', permission);
    else manifest.deleteNodes(`manifest/uses-permission[@android:name="${permission}"]`);
  }
  // The location permissions would otherwise hide the app from devices without these.
  for (const name of ['location', 'location.gps']) {
    upsertNamed('manifest', 'uses-feature', `android.hardware.${name}`, 'android:required="false"');
  }
  for (const [name, value] of Object.entries(FIREBASE_DEFAULTS)) {
    upsertNamed(
      'manifest/application',
      'meta-data',
      `com.google.firebase.messaging.default_notification_${name}`,
      value,
    );
  }

  manifest.setAttrs('manifest/application', {
    // A backup would carry encrypted secrets to a phone that lacks their key.
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:usesCleartextTraffic': 'false',
  });
  const activity = 'manifest/application/activity[@android:name=".MainActivity"]';
  manifest.setAttrs(activity, { 'android:windowSoftInputMode': 'adjustResize' });
  upsert(
    activity,
    'intent-filter[data]',
    `<intent-filter ${NAMESPACE}>
      <action android:name="android.intent.action.VIEW"/>
      <category android:name="android.intent.category.DEFAULT"/>
      <category android:name="android.intent.category.BROWSABLE"/>
      <data android:scheme="${operator.app.urlScheme}"/>
    </intent-filter>`,
  );
}

// Trapeze's own editor for Gradle files needs Java.
async function setVersion({ operator, version }: AppBuild): Promise<void> {
  const gradle = (await readFile(GRADLE_FILE, 'utf8'))
    .replace(/(versionCode\W+)\d+/, `$1${operator.app.buildNumber}`)
    .replace(/(versionName[ =]+)".*"/, `$1"${version}"`);
  await put(GRADLE_FILE, gradle);
}

/** FLAG_SECURE would reach older phones too, but it also forbids a customer's own screenshot of a bill. */
async function hideFromSwitcher({ operator }: AppBuild): Promise<void> {
  const file = `android/app/src/main/java/${operator.app.id.replaceAll('.', '/')}/MainActivity.java`;
  const body = `{

    @Override
    protected void onCreate(android.os.Bundle savedInstanceState) {
        super.onCreate(savedInstanceState);
        if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false);
    }
}`;
  // Only the template's empty class is filled, so that what was written in an IDE stays.
  await put(file, (await readFile(file, 'utf8')).replace(/(?<=extends BridgeActivity )\{\s*\}/, body));
}

/** In a string resource, quotes, a leading @ and XML's own characters all have a meaning. */
function stringResource(name: string, text: string): string {
  const quoted = `"${text.replace(/["\\]/g, '\\$&').replace(/&/g, '&amp;').replace(/</g, '&lt;')}"`;
  return `<string name="${name}" formatted="false">${quoted}</string>`;
}

async function writeResources({ operator }: AppBuild): Promise<void> {
  const everything = ['root', 'file', 'database', 'sharedpref']
    .map((domain) => `<exclude domain="${domain}" path="."/>`)
    .join('');
  const adaptiveIcon = `<adaptive-icon ${NAMESPACE}>
  <background android:drawable="@color/ic_launcher_background"/>
  <foreground android:drawable="@mipmap/ic_launcher_foreground"/>
  <monochrome android:drawable="@mipmap/ic_launcher_foreground"/>
</adaptive-icon>`;
  const files = {
    'values/strings.xml': `<resources>
  ${stringResource('app_name', operator.name)}
  ${stringResource('title_activity_main', operator.name)}
  ${stringResource('package_name', operator.app.id)}
  ${stringResource('custom_url_scheme', operator.app.urlScheme)}
</resources>`,
    'values/ic_launcher_background.xml': `<resources><color name="ic_launcher_background">${GRAPHITE}</color></resources>`,
    'values/brand.xml': `<resources><color name="brand">${operator.colours.brand}</color></resources>`,
    // From Android 12 the system draws the splash itself, from the launcher icon and this colour.
    'values-v31/styles.xml': `<resources>
  <style name="AppTheme.NoActionBarLaunch" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@color/ic_launcher_background</item>
  </style>
</resources>`,
    // This outranks the template's theme from Android 7. The app expects graphite where it is not under a bar.
    'values-v24/styles.xml': `<resources>
  <style name="AppTheme.NoActionBar" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="windowActionBar">false</item>
    <item name="windowNoTitle">true</item>
    <item name="android:background">@null</item>
    <item name="android:windowBackground">@color/ic_launcher_background</item>
    <item name="android:statusBarColor">@color/ic_launcher_background</item>
    <item name="android:navigationBarColor">@color/ic_launcher_background</item>
  </style>
</resources>`,
    'drawable/splash.xml': `<layer-list ${NAMESPACE}>
  <item android:drawable="@color/ic_launcher_background"/>
  <item><bitmap android:gravity="center" android:src="@drawable/splash_logo"/></item>
</layer-list>`,
    'mipmap-anydpi-v26/ic_launcher.xml': adaptiveIcon,
    'mipmap-anydpi-v26/ic_launcher_round.xml': adaptiveIcon,
    // From Android 12, allowBackup no longer stops a transfer between phones.
    'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${everything}</cloud-backup>
  <device-transfer>${everything}</device-transfer>
</data-extraction-rules>`,
  };
  for (const [file, xml] of Object.entries(files)) {
    await put(`${RES}/${file}`, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
}

async function drawImages(logo: string): Promise<void> {
  // The template's splash images would clash with splash.xml.
  for (const folder of await readdir(RES)) await rm(`${RES}/${folder}/splash.png`, { force: true });

  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icon = await logoImage(logo, 48 * scale, 0.66);
    const images = {
      [`mipmap-${density}/ic_launcher`]: await onGraphite(icon),
      [`mipmap-${density}/ic_launcher_round`]: await onGraphiteDisc(icon, 48 * scale),
      // A launcher may cut away everything outside the middle 66 of 108 dp.
      [`mipmap-${density}/ic_launcher_foreground`]: await logoImage(logo, 108 * scale, 0.43),
      [`drawable-${density}/ic_notification`]: await silhouette(
        await logoImage(logo, 24 * scale, 0.92),
        24 * scale,
      ),
      [`drawable-${density}/splash_logo`]: await logoImage(logo, 120 * scale, 1),
    };
    for (const [name, image] of Object.entries(images)) await put(`${RES}/${name}.png`, image);
  }
  await put('android/play-store-icon.png', await onGraphite(await logoImage(logo, 512, 0.66)));
}

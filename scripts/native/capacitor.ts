import type { CapacitorConfig } from '@capacitor/cli';
import { execFileSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brandedFiles } from '../../server/services/branding/branded-files';
import { GRAPHITE } from '../../server/services/branding/app-icon';
import { put, type AppBuild } from './app-build';
import { FOREGROUND_PRESENTATION } from './push-presentation';
import { TEXTS } from './texts';

const WEB_DIR = '.cache/native-app';
const ERROR_PAGE = 'old-webview.html';
// Angular needs it.
const MINIMUM_WEBVIEW = 111;

export function cap(...args: string[]): void {
  const program = createRequire(import.meta.url).resolve('@capacitor/cli/bin/capacitor');
  execFileSync(process.execPath, [program, ...args], { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** The built app in the operator's colours, pointed at the operator's server. */
export async function writeWebApp(appDir: string, { operator }: AppBuild): Promise<void> {
  await rm(WEB_DIR, { recursive: true, force: true });
  // Android's packager refuses a file beside its own compressed twin.
  await cp(appDir, WEB_DIR, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const branded = await brandedFiles(appDir, operator, { apiUrl: operator.app.apiUrl, native: true });
  for (const [file, contents] of branded) await put(join(WEB_DIR, file), contents);

  await put(join(WEB_DIR, ERROR_PAGE), errorPage(operator.languages));
}

/** Capacitor shows this for a WebView that is too old, but also for any page that fails to load, on iOS too. */
function errorPage(languages: (keyof typeof TEXTS)[]): string {
  const inEach = (line: (texts: Record<keyof typeof TEXTS.en, string>) => string): string =>
    languages.map((language) => `<p lang="${language}">${line(TEXTS[language])}</p>`).join('');
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<body style="margin:64px 24px;font:18px/1.5 sans-serif;color:#fff;background:${GRAPHITE}">
<div id="old" hidden>${inEach((texts) => texts.oldWebView)}</div>
<div id="failed">${inEach((texts) => `${texts.unopened} <a href="/" style="color:inherit">${texts.startAgain}</a>`)}</div>
<script>
  var version = /Chrome\\/(\\d+)/.exec(navigator.userAgent), old = !!version && version[1] < ${MINIMUM_WEBVIEW};
  document.getElementById('old').hidden = !old;
  document.getElementById('failed').hidden = old;
</script>`;
}

export async function writeCapacitorConfig({ operator, version }: AppBuild): Promise<void> {
  const config: CapacitorConfig = {
    appId: operator.app.id,
    appName: operator.name,
    webDir: WEB_DIR,
    backgroundColor: GRAPHITE,
    // Capacitor would otherwise log every plugin call of a debug build, tokens included.
    loggingBehavior: 'none',
    zoomEnabled: true,
    // iOS sends no Referer from capacitor://, and a tile server asks an app to name itself in some way.
    appendUserAgent: `${operator.app.id}/${version} (+${operator.contacts.website})`,
    android: { minWebViewVersion: MINIMUM_WEBVIEW, allowMixedContent: false },
    server: { errorPath: ERROR_PAGE },
    plugins: {
      LocalNotifications: { smallIcon: 'ic_notification', iconColor: operator.colours.brand },
      PushNotifications: { presentationOptions: FOREGROUND_PRESENTATION },
      SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    },
  };
  await put('capacitor.config.json', `${JSON.stringify(config, null, 2)}\n`);
}

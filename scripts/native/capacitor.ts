import type { CapacitorConfig } from '@capacitor/cli';
import { execFileSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brandedFiles } from '../../server/services/branding/branded-files';
import { GRAPHITE } from '../../server/services/branding/app-icon';
import { put, type AppBuild } from './app-build';
import { TEXTS } from './texts';

const WEB_DIR = '.cache/native-app';
const OLD_WEBVIEW_PAGE = 'old-webview.html';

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

  const advice = operator.languages.map(
    (language) => `<p lang="${language}">${TEXTS[language].oldWebView}</p>`,
  );
  await put(
    join(WEB_DIR, OLD_WEBVIEW_PAGE),
    `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<body style="margin:64px 24px;font:18px/1.5 sans-serif;color:#fff;background:${GRAPHITE}">${advice.join('')}`,
  );
}

export async function writeCapacitorConfig({ operator }: AppBuild): Promise<void> {
  const config: CapacitorConfig = {
    appId: operator.app.id,
    appName: operator.name,
    webDir: WEB_DIR,
    backgroundColor: GRAPHITE,
    // Capacitor would otherwise log every plugin call of a debug build, tokens included.
    loggingBehavior: 'none',
    zoomEnabled: true,
    // Angular needs WebView 111.
    android: { minWebViewVersion: 111, allowMixedContent: false },
    server: { errorPath: OLD_WEBVIEW_PAGE },
    plugins: {
      LocalNotifications: { smallIcon: 'ic_notification', iconColor: operator.colours.brand },
      PushNotifications: { presentationOptions: ['banner', 'list', 'sound'] },
      SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    },
  };
  await put('capacitor.config.json', `${JSON.stringify(config, null, 2)}\n`);
}

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { escapeAttribute, escapeText } from 'entities';
import type { Brand, Operator } from '../../../src/shared/contract/operator';
import { VERSION } from '../../utils/package';
import { readableAccent } from './accents';
import { appIcon, GRAPHITE, PNG_ICONS } from './app-icon';
import { contentPolicy } from './content-policy';

interface Target {
  /** Empty for the browser build. */
  apiUrl: string;
  native?: boolean;
}

interface WorkerManifest {
  assetGroups: { urls: string[] }[];
  hashTable: Record<string, string>;
}

function brandOf(operator: Operator, { apiUrl, native }: Target): Brand {
  const { name, tagline, currency, timeZone, country, languages, contacts, links, map, features, app } =
    operator;
  return {
    ...{ name, tagline, currency, timeZone, country, languages, contacts, links, map, features },
    search: operator.search,
    repairSteps: operator.repairSteps,
    version: VERSION,
    apiUrl,
    urlScheme: app.urlScheme,
    stores: app.stores,
    pushPlatforms: (['android', 'ios'] as const).filter((platform) => native && app.firebase[platform]),
  };
}

/** The operator's colours and settings, as an app reads them from its page. */
export function brandTags(operator: Operator, target: Target): string[] {
  const { brand } = operator.colours;
  return [
    `<style>:root{--accent-on-dark:${readableAccent(brand, 'dark')};--accent-on-light:${readableAccent(brand, 'light')}}</style>`,
    `<script type="application/json" id="brand">${JSON.stringify(brandOf(operator, target)).replaceAll('<', '\\u003c')}</script>`,
  ];
}

function head(operator: Operator, target: Target): string {
  const tagline = operator.tagline[operator.languages[0]] ?? operator.name;
  const forBrowsers = [
    `<meta name="description" content="${escapeAttribute(tagline)}">`,
    '<link rel="icon" type="image/svg+xml" href="logo.svg">',
    '<link rel="manifest" href="manifest.webmanifest">',
    '<link rel="apple-touch-icon" href="apple-touch-icon.png">',
  ];
  return [
    `<title>${escapeText(operator.name)}</title>`,
    ...(target.native ? [] : forBrowsers),
    ...brandTags(operator, target),
  ].join('\n');
}

/** A phone has no server to send its policy. Chromium fetches nothing ahead that follows one in the page. */
function withPolicy(page: string, policy: string): string {
  const [, script] = /<script src="([^"]+)" type="module"/.exec(page) ?? [];
  const tags = [
    ...(script ? [`<link rel="modulepreload" href="${script}">`] : []),
    `<meta http-equiv="Content-Security-Policy" content="${escapeAttribute(policy)}">`,
  ];
  return page.replace('</head>', (end) => [...tags, end].join('\n'));
}

function webManifest({ name, languages }: Operator): string {
  return JSON.stringify({
    id: '/',
    name,
    short_name: name,
    lang: languages[0],
    start_url: '/account',
    scope: '/',
    display: 'standalone',
    background_color: GRAPHITE,
    theme_color: GRAPHITE,
    icons: ['any', 'maskable'].flatMap((purpose) => [
      { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml', purpose },
      ...Object.entries(PNG_ICONS).map(([src, size]) => ({
        src,
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      })),
    ]),
  });
}

/** The service worker refuses a file whose hash differs, and takes a new hash for a new version. */
async function workerManifest(appDir: string, files: Map<string, Buffer>): Promise<string> {
  const manifest = JSON.parse(await readFile(join(appDir, 'ngsw.json'), 'utf8')) as WorkerManifest;
  for (const [name, content] of files) {
    if (!(`/${name}` in manifest.hashTable)) manifest.assetGroups[0]?.urls.push(`/${name}`);
    manifest.hashTable[`/${name}`] = createHash('sha1').update(content).digest('hex');
  }
  return JSON.stringify(manifest);
}

/** The files that make the one built app an operator's own, by name. They replace or join those in `appDir`. */
export async function brandedFiles(
  appDir: string,
  operator: Operator,
  target: Target,
): Promise<Map<string, Buffer>> {
  const page = (await readFile(join(appDir, 'index.html'), 'utf8'))
    .replace(/<!--.*?-->\s*/gs, '')
    .replace(/<html lang="\w+"/, `<html lang="${operator.languages[0]}"`)
    .replace(/<title>.*?<\/title>/, () => head(operator, target));
  const files = new Map([
    [
      'index.html',
      Buffer.from(target.native ? withPolicy(page, contentPolicy(operator, target.apiUrl)) : page),
    ],
    ['logo.svg', Buffer.from(operator.logo)],
  ]);
  if (target.native) return files;
  files.set('icon.svg', Buffer.from(appIcon(operator)));
  files.set('manifest.webmanifest', Buffer.from(webManifest(operator)));
  return files.set('ngsw.json', Buffer.from(await workerManifest(appDir, files)));
}

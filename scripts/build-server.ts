import { copyFileSync, readFileSync } from 'node:fs';
import { build, type Plugin } from 'esbuild';
import { LEAKED_PASSWORDS } from '../server/utils/leaked-passwords';
import { WORKERS } from '../server/utils/workers';

// Two old packages are development dependencies. What is used of them goes into the build, so that an
// installation fetches neither them nor what they depend on.

const FOR_NODE = { bundle: true, platform: 'node', target: 'node20' } as const;
const IMAP_STAND_IN = 'imap-stand-in.cjs';

/** hoodiecrow requires its commands by computed names, which a bundle knows only with their endings. */
const computedNames: Plugin = {
  name: 'computed names',
  setup: (bundle) =>
    bundle.onLoad({ filter: /hoodiecrow-imap.lib.server\.js$/ }, ({ path }) => ({
      contents: readFileSync(path, 'utf8').replace(/(require\("\.\/\w+\/" \+ .+?\(\))\)/g, '$1 + ".js")'),
    })),
};

const builtImapStandIn: Plugin = {
  name: 'built IMAP stand-in',
  setup: (bundle) =>
    bundle.onResolve({ filter: /^hoodiecrow-imap$/ }, () => ({ path: `./${IMAP_STAND_IN}`, external: true })),
};

export async function buildServer(): Promise<void> {
  await build({
    ...FOR_NODE,
    entryPoints: { telecare: 'server/telecare.ts', ...WORKERS },
    outdir: 'dist/server',
    splitting: true,
    packages: 'external',
    format: 'esm',
    plugins: [builtImapStandIn],
  });
  const licences = ['hoodiecrow-imap/LICENSE', 'imap-handler/LICENSE', 'big.js/LICENCE'].map(
    (file) => `/* ${file}\n\n${readFileSync(`node_modules/${file}`, 'utf8')}*/`,
  );
  await build({
    ...FOR_NODE,
    entryPoints: ['hoodiecrow-imap'],
    outfile: `dist/server/${IMAP_STAND_IN}`,
    banner: { js: licences.join('\n') },
    plugins: [computedNames],
  });
  copyFileSync(LEAKED_PASSWORDS.source, LEAKED_PASSWORDS.built);
}

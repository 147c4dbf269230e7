import { DEMO_INSTALLATION } from '../../sandbox/demo/as-customer';

export interface LaunchOptions {
  /** Starts signed in as this customer. */
  as?: { username: string; password: string; session?: object };
  /** A fresh install: the welcome prompts show, and a phone has not asked for any permission. */
  firstRun?: boolean;
  language?: 'en' | 'de';
  /** The system's theme, which the app follows. */
  theme?: 'light' | 'dark';
  timeZone?: string;
  /** Sets the device's clock, which then runs on, and lets `advanceClock` move it. */
  now?: Date;
}

export interface Preset {
  preferences: [key: string, value: string][];
  secrets: [key: string, value: string][];
}

/** What the app would have stored by now, so that a test need not click its way there. */
export async function presetStorage(serverUrl: string, { as, firstRun, language }: LaunchOptions) {
  const preset: Preset = { preferences: [], secrets: [] };
  if (!firstRun) preset.preferences.push(stored('device.installed', true), stored('device.welcomed', true));
  if (language) preset.preferences.push(stored('device.settings', { language }));
  if (as) preset.secrets.push(stored('session', as.session ?? (await signIn(serverUrl, as))));
  return preset;
}

function stored(key: string, value: unknown): [string, string] {
  return [key, JSON.stringify({ version: 1, value })];
}

async function signIn(serverUrl: string, { username, password }) {
  const reply = await fetch(`${serverUrl}/v1/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ username, password, installation: DEMO_INSTALLATION }),
  });
  if (!reply.ok) throw new Error(`${username} could not sign in: ${await reply.text()}`);
  return reply.json();
}

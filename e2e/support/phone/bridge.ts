import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export type PhonePlatform = 'android' | 'ios';

/** Android's origin. Chromium cannot load iOS's `capacitor://localhost`, so both phones use this one. */
export const APP_ORIGIN = 'https://localhost';

const NATIVE_BRIDGE = {
  android: '@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: '@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

/** The native half of a Capacitor plugin. */
export interface Plugin {
  readonly name: string;
  readonly methods: Record<string, (options: never) => unknown>;
}

/** What a native plugin passes to `call.reject`. */
export class Rejection extends Error {
  constructor(
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

export function unimplemented(): never {
  throw new Rejection('not implemented', 'UNIMPLEMENTED');
}

interface Message {
  callbackId: string;
  pluginId: string;
  methodName: string;
  options: { eventName?: string; callbackId?: string };
}

/** Runs in the page, before Capacitor's own `native-bridge.js`, and defines what the native shell would. */
function defineShell(platform, headers) {
  const post = async (message) => {
    const result = await globalThis.toPhone(message);
    if (result) globalThis.Capacitor.fromNative(result);
  };
  if (platform === 'android') globalThis.androidBridge = { postMessage: (json) => post(JSON.parse(json)) };
  else globalThis.webkit = { messageHandlers: { bridge: { postMessage: post } } };
  globalThis.WEBVIEW_SERVER_URL = location.origin;
  const stub = ({ name }) => [
    name,
    { addListener: (event, callback) => globalThis.Capacitor.addListener(name, event, callback) },
  ];
  globalThis.Capacitor = { PluginHeaders: headers, Plugins: Object.fromEntries(headers.map(stub)) };
  void post({ methodName: 'pageStarted' });
}

/** Carries plugin calls and events between the page and the fake operating system. */
export class Bridge {
  private readonly log: { name: string; options: unknown }[] = [];
  private readonly plugins = new Map<string, Plugin>();
  private listeners: Message[] = [];
  private retained: { pluginId: string; eventName: string; data: unknown }[] = [];
  private alive = false;

  constructor(
    private readonly page: Pick<Page, 'addInitScript' | 'evaluate' | 'exposeFunction'>,
    readonly platform: PhonePlatform,
    private readonly origin = APP_ORIGIN,
  ) {}

  async install(plugins: Plugin[]) {
    for (const plugin of plugins) this.plugins.set(plugin.name, plugin);
    const headers = plugins.map(({ name, methods }) => ({
      name,
      methods: [
        { name: 'addListener' },
        { name: 'removeListener' },
        ...['removeAllListeners', ...Object.keys(methods)].map((name) => ({ name, rtype: 'promise' })),
      ],
    }));
    const source = readFileSync(createRequire(import.meta.url).resolve(NATIVE_BRIDGE[this.platform]), 'utf8');
    await this.page.exposeFunction('toPhone', (message: Message) => this.receive(message));
    await this.page.addInitScript(`if (window === top && location.origin === '${this.origin}') {
      (${defineShell})('${this.platform}', ${JSON.stringify(headers)});
      ${source}
    }`);
  }

  get running() {
    return this.alive;
  }

  /** The arguments of every call of a method so far, as JSON: `calls('Share.share')`. */
  calls(name: string) {
    return this.log.filter((call) => call.name === name).map((call) => call.options);
  }

  /** Resolves once the app has stopped calling plugins, so that a save which a tap began has ended. */
  async idle() {
    const nextTask = () =>
      new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve(undefined);
        port2.postMessage(undefined);
      });
    for (let quiet = 0, turns = 0; quiet < 5 && turns < 200; turns++) {
      const calls = this.log.length;
      await this.inPage(nextTask);
      quiet = this.log.length === calls ? quiet + 1 : 0;
    }
  }

  /** From here on the dying page reaches no plugin, as a killed process would not. */
  kill() {
    this.alive = false;
    this.listeners = [];
    this.retained = [];
  }

  hasListeners(pluginId: string, eventName: string) {
    return this.listenersOf(pluginId, eventName).length > 0;
  }

  /** `notifyListeners`: a retained event waits for its first listener, and any other is lost without one. */
  async emit(pluginId: string, eventName: string, data?: unknown, { retain = false } = {}) {
    const listeners = this.listenersOf(pluginId, eventName);
    if (listeners.length === 0 && retain) this.retained.push({ pluginId, eventName, data });
    for (const { callbackId, methodName } of listeners) {
      const result = { callbackId, pluginId, methodName, success: true, save: true, data };
      await this.inPage((result) => globalThis.Capacitor.fromNative(result), result);
    }
  }

  /** Runs a script in the app, if it still runs. */
  async inPage(script, argument?: unknown) {
    if (!this.alive) return;
    await this.page.evaluate(script, argument).catch((error) => {
      if (!/context was destroyed|has been closed|Test ended/.test(error.message)) throw error;
    });
  }

  private listenersOf(pluginId: string, eventName: string) {
    return this.listeners.filter((it) => it.pluginId === pluginId && it.options.eventName === eventName);
  }

  private async receive(message: Message) {
    const { callbackId, pluginId, methodName, options } = message;
    if (methodName === 'pageStarted') {
      this.alive = true;
      this.listeners = [];
      return;
    }
    if (!this.alive) return;
    if (methodName === 'addListener') return this.addListener(message);
    if (methodName === 'removeListener') {
      this.listeners = this.listeners.filter((it) => it.callbackId !== options.callbackId);
      return;
    }

    const answer = { callbackId, pluginId, methodName };
    if (methodName === 'removeAllListeners') {
      this.listeners = this.listeners.filter((it) => it.pluginId !== pluginId);
      return { ...answer, success: true };
    }
    this.log.push({ name: `${pluginId}.${methodName}`, options: JSON.parse(JSON.stringify(options)) });
    try {
      const data = await this.plugins.get(pluginId)!.methods[methodName]!(options as never);
      return { ...answer, success: true, data };
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      return { ...answer, success: false, error: { message: error.message, code: error.code } };
    }
  }

  private async addListener(listener: Message) {
    this.listeners.push(listener);
    const waiting = this.retained;
    this.retained = [];
    await Promise.all(waiting.map((it) => this.emit(it.pluginId, it.eventName, it.data, { retain: true })));
  }
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const POST = '(message => testHandler.postMessage(JSON.stringify(message)))';

/** WebKitGTK on a virtual screen, with as much of Playwright's `Page` as the fake phone's bridge uses. */
export class WebKitView {
  /** Uncaught errors and `console.error` calls. */
  readonly errors: string[] = [];

  private readonly host;
  private readonly exposed = new Map<string, (argument) => unknown>();
  private readonly waiting = new Map<number, (answer) => void>();
  private calls = 0;

  constructor(folder: string) {
    const command = ['--auto-servernum', 'gjs', '--module', join(import.meta.dirname, 'host.js'), folder];
    // There is no graphics card, and no session bus to find a screen reader on.
    const env = { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' };
    this.host = spawn('xvfb-run', command, { env, stdio: ['pipe', 'pipe', 'ignore'] });
    createInterface(this.host.stdout).on(
      'line',
      (line) => line.startsWith('{') && this.receive(JSON.parse(line)),
    );
    // The bridge puts its own `webkit` in the place of the real one.
    this.addInitScript(`
      globalThis.testHandler = webkit.messageHandlers.test;
      globalThis.answers = [];
      addEventListener('error', ({ message, target }) => ${POST}({ error: message ?? 'not loaded: ' + (target.src ?? target.href) }), true);
      addEventListener('securitypolicyviolation', ({ blockedURI }) => ${POST}({ error: 'blocked: ' + blockedURI }));
      addEventListener('unhandledrejection', ({ reason }) => ${POST}({ error: String(reason) }));
      console.error = (...parts) => ${POST}({ error: parts.join(' ') });`);
  }

  addInitScript(source: string) {
    this.send('beforeEachPage', source);
  }

  exposeFunction(name: string, callback: (argument) => unknown) {
    this.exposed.set(name, callback);
    this.addInitScript(`globalThis.${name} = (argument) =>
      new Promise((resolve) => ${POST}({ name: '${name}', argument, answer: answers.push(resolve) - 1 }));`);
  }

  /** Resolves once the page has loaded. */
  async goto(url: string) {
    const loaded = new Promise((resolve) => this.waiting.set(0, resolve));
    this.addInitScript(`addEventListener('load', () => ${POST}({ id: 0 }));`);
    this.send('open', url);
    await Promise.race([
      loaded,
      once(this.host, 'exit').then(() => Promise.reject(new Error('WebKit did not start.'))),
    ]);
  }

  async evaluate(script, argument?: unknown) {
    const id = ++this.calls;
    const answered = new Promise<{ value; failure? }>((resolve) => this.waiting.set(id, resolve));
    this.send(
      'run',
      `void (async () => (${script})(${JSON.stringify(argument)}))().then(
        (value) => ${POST}({ id: ${id}, value }),
        (error) => ${POST}({ id: ${id}, failure: String(error) }))`,
    );
    const { value, failure } = await answered;
    if (failure) throw new Error(failure);
    return value;
  }

  async close() {
    this.host.stdin.end();
    if (this.host.exitCode === null) await once(this.host, 'exit');
  }

  private send(name: string, argument: string) {
    if (this.host.stdin.writable) this.host.stdin.write(`${JSON.stringify([name, argument])}\n`);
  }

  private async receive(message) {
    if (message.error) return void this.errors.push(message.error);
    if (!message.name) return this.waiting.get(message.id)?.(message);
    const result = await this.exposed.get(message.name)!(message.argument);
    this.send('run', `void answers[${message.answer}](${JSON.stringify(result)})`);
  }
}

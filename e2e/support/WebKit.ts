import { expect } from '@playwright/test';
import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const PATIENTLY = { timeout: 60_000 };

/** The first shown, uncovered element that matches, by its value, its label or else its text. Runs in the page. */
const FIND = `const [selector, pattern] = arguments;
  return [...document.querySelectorAll(selector)].find(element => {
    const words = (element.value || element.getAttribute('aria-label') || element.textContent).trim();
    if (!new RegExp(pattern).test(words) || element.getAttribute('aria-disabled') === 'true') return false;
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  }) ?? null;`;

/** Safari's engine, from Debian's webkit2gtk-driver. Playwright drives only its own build, so this speaks WebDriver. */
export class WebKit {
  private session = '';

  private constructor(
    private readonly driver: ChildProcess,
    private readonly origin: string,
  ) {}

  static async start(): Promise<WebKit> {
    const port = await getPort();
    const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
      // A process group of its own, so that the display, the driver and the browser end together.
      detached: true,
      stdio: 'ignore',
    });
    await once(driver, 'spawn');
    const browser = new WebKit(driver, `http://127.0.0.1:${port}`);
    try {
      await expect(() => browser.send('GET', '/status')).toPass(PATIENTLY);
      // Before each command the driver waits for the page to load, and can miss that it has. So it waits briefly.
      const capabilities = { alwaysMatch: { pageLoadStrategy: 'eager', timeouts: { pageLoad: 3000 } } };
      browser.session = `/session/${(await browser.send('POST', '/session', { capabilities })).sessionId}`;
      return browser;
    } catch (error) {
      await browser.stop();
      throw error;
    }
  }

  async open(url: string): Promise<void> {
    await expect(() => this.send('POST', '/url', { url })).toPass(PATIENTLY);
  }

  async see(selector: string, words: RegExp): Promise<string> {
    let element: Record<string, string> | null = null;
    await expect(async () => {
      element = await this.send('POST', '/execute/sync', { script: FIND, args: [selector, words.source] });
      if (!element) throw new Error(`No ${selector} says ${words}. The page says: ${await this.text()}`);
    }).toPass(PATIENTLY);
    return element![ELEMENT]!;
  }

  /** A real click, which the engine counts as the user's own. */
  async tap(words: RegExp): Promise<void> {
    await this.send('POST', `/element/${await this.see('a, button, [role=button]', words)}/click`, {});
  }

  async stop(): Promise<void> {
    if (this.session) await this.send('DELETE', '').catch(() => {});
    if (this.driver.exitCode === null) process.kill(-this.driver.pid!);
  }

  private text(): Promise<string> {
    return this.send('POST', '/execute/sync', { script: 'return document.body.innerText', args: [] });
  }

  private async send(method: string, path: string, body?: object): Promise<any> {
    const response = await fetch(this.origin + this.session + path, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit answered ${method} ${path} with ${value.error}: ${value.message}`);
    return value;
  }
}

import type { Browser, BrowserContext, Page, ViewportSize } from '@playwright/test';
import type { Language } from '../../../domain/language';
import { auth as arabicAuthStrings } from '../../../src/i18n/ar/auth';
import { auth as englishAuthStrings } from '../../../src/i18n/en/auth';
import { createChannelTracker, type ChannelTracker } from './channelTracker';
import { startNetworkProxy, type NetworkProxy, type NetworkState } from './networkProxy';

export interface DeviceOptions {
  language?: Language;
  timeZone?: string;
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  hasTouch?: boolean;
  /** Defaults to `block`, so that a test does not download the whole app in the background. */
  serviceWorkers?: 'allow' | 'block';
}

export interface Credentials {
  email: string;
  password: string;
}

const PHONE_VIEWPORT = { width: 390, height: 844 };
const LOCALES = { en: 'en-GB', ar: 'ar-SA' };
const OFFLINE_COOKIE_NAME = 'deviceOffline';

const AUTH_STRINGS = { en: englishAuthStrings, ar: arabicAuthStrings };
// The account's language replaces the device's once it is signed in.
const HOME_TAB_NAME = /^(Home|الرئيسية)$/;

/** One phone: a browser context with its own storage and its own network. */
export class Device {
  readonly pageErrors: Error[] = [];
  private readonly channelTracker: ChannelTracker;

  constructor(
    readonly page: Page,
    private readonly proxy: NetworkProxy,
    private readonly language: Language,
  ) {
    this.channelTracker = createChannelTracker(page.context());
    page.context().on('weberror', (webError) => this.pageErrors.push(webError.error()));
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const { page } = this;
    const labels = AUTH_STRINGS[this.language];
    await page.goto('/sign-in');
    await page.getByRole('textbox', { name: labels.email, exact: true }).fill(email);
    await page.getByRole('textbox', { name: labels.password, exact: true }).fill(password);
    await page.getByRole('button', { name: labels.signIn, exact: true }).click();
    await page.getByRole('tab', { name: HOME_TAB_NAME }).waitFor();
  }

  /** Backend requests fail at once and the device reports no connection, also after a restart. */
  async goOffline(): Promise<void> {
    await this.setNetworkState('offline');
  }

  /** Like `goOffline`, and the app's own files are unreachable and gone from the HTTP cache. */
  async disconnectNetwork(): Promise<void> {
    await this.setNetworkState('disconnected');
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Network.clearBrowserCache');
  }

  /** The device reports a connection, but backend requests hang and never reach the server. */
  async stallNetwork(): Promise<void> {
    await this.setNetworkState('stalled');
  }

  /** Requests that were hanging fail; new requests succeed. */
  async goOnline(): Promise<void> {
    await this.setNetworkState('online');
  }

  /** Discards the app's memory, keeps its storage, and opens `path`. */
  async restartApp(path: string = '/'): Promise<void> {
    await this.page.goto('about:blank');
    await this.page.goto(path);
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.proxy.close();
    await this.channelTracker.removeAllTargets();
  }

  private async setNetworkState(state: NetworkState): Promise<void> {
    const context = this.page.context();
    this.proxy.setState(state);
    const isOffline = state === 'offline' || state === 'disconnected';
    if (isOffline) {
      await context.addCookies([
        { name: OFFLINE_COOKIE_NAME, value: '1', url: readVariable('APP_URL') },
      ]);
    } else {
      await context.clearCookies({ name: OFFLINE_COOKIE_NAME });
    }
    const appPages = context.pages().filter((page) => page.url().startsWith('http'));
    await Promise.all(appPages.map((page) => dispatchConnectionEvent(page, !isOffline)));
  }
}

export async function createDevice(browser: Browser, options: DeviceOptions = {}): Promise<Device> {
  const { language = 'en', timeZone = 'Europe/London', viewport = PHONE_VIEWPORT } = options;
  const appUrl = readVariable('APP_URL');
  const proxy = await startNetworkProxy({
    appHost: new URL(appUrl).host,
    backendHosts: [
      'FIREBASE_AUTH_EMULATOR_HOST',
      'FIRESTORE_EMULATOR_HOST',
      'FUNCTIONS_EMULATOR_HOST',
    ].map(readVariable),
  });
  const context = await browser.newContext({
    baseURL: appUrl,
    // Chromium bypasses a proxy for loopback hosts unless this rule says otherwise.
    proxy: { server: proxy.url, bypass: '<-loopback>' },
    locale: LOCALES[language],
    timezoneId: timeZone,
    viewport,
    colorScheme: options.colorScheme,
    hasTouch: options.hasTouch,
    serviceWorkers: options.serviceWorkers ?? 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await overrideOnlineStatus(context);
  await muteHotReload(context);
  return new Device(await context.newPage(), proxy, language);
}

/** A cookie holds the status, so that it is correct from a reloaded page's first script. */
async function overrideOnlineStatus(context: BrowserContext): Promise<void> {
  await context.addInitScript((cookieName) => {
    Object.defineProperty(navigator, 'onLine', {
      get() {
        return !document.cookie.includes(cookieName);
      },
    });
  }, OFFLINE_COOKIE_NAME);
}

async function dispatchConnectionEvent(page: Page, isOnline: boolean): Promise<void> {
  await page.waitForFunction((expected) => navigator.onLine === expected, isOnline);
  await page.evaluate(() => {
    window.dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline'));
  });
}

/** Metro's sockets stay open and silent: its client reloads the page if they close. */
async function muteHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Run browser tests with: npm run test:e2e`);
  return value;
}

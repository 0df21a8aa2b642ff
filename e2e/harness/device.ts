import { getInstant, type LocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { Page, Route } from '@playwright/test';
import { APP_PATH } from '../../mobile/dev/browser/app-path';
import {
  DEVICE_STATE_KEY,
  parseDeviceState,
  type DeviceState,
} from '../../mobile/dev/browser/device-state';
import type { ConsoleMonitor } from './console-monitor';
import { loadPage } from './load-page';
import { getLocalDate, TIME_ZONE } from './time-zone';

interface DeviceOptions {
  apiUrl: string;
  userId: string;
  consoleMonitor: ConsoleMonitor;
}

type RestoreRequests = () => Promise<void>;

/** One simulated phone. Its methods can be called before the app is opened, or while it runs. */
export class Device {
  /** A page has no localStorage before its first navigation, so the state waits here. */
  private initialState: Partial<DeviceState> | null;

  constructor(
    readonly page: Page,
    private readonly options: DeviceOptions,
  ) {
    this.initialState = { userId: options.userId };
    options.consoleMonitor.watchPage(page);
  }

  /** Opens a new installation, which shows Sign-in. Pass "/" for the preview page. */
  async openSignedOut(pathname = APP_PATH): Promise<void> {
    // Without Metro's sockets, editing a source file cannot reload the page during a test.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await this.page.addInitScript(
      ({ key, json }) => {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, json);
      },
      { key: DEVICE_STATE_KEY, json: JSON.stringify(this.initialState) },
    );
    this.initialState = null;
    await loadPage(this.page, `${pathname}?apiPort=${new URL(this.options.apiUrl).port}`);
  }

  /** Presses Apple's button and waits until Sign-in closes. */
  async signIn(): Promise<void> {
    await this.page.getByRole('button', { name: 'Sign in with Apple' }).click();
    await this.page
      .getByText('Your journal is private to your account')
      .waitFor({ state: 'detached' });
  }

  /** Kills and relaunches the app. Storage and device state persist. */
  async restartApp(): Promise<void> {
    await loadPage(this.page, this.page.url());
  }

  async getState(): Promise<DeviceState> {
    const json = this.initialState
      ? JSON.stringify(this.initialState)
      : await this.page.evaluate((key) => localStorage.getItem(key), DEVICE_STATE_KEY);
    return parseDeviceState(json);
  }

  async setState(changes: Partial<DeviceState>): Promise<void> {
    if (this.initialState) {
      this.initialState = { ...this.initialState, ...changes };
      return;
    }
    await this.page.evaluate(
      ({ key, changes }) => {
        const state = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...state, ...changes }));
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_STATE_KEY, changes },
    );
  }

  /** Sets the phone's clock, which runs on from there. The server keeps the real time. */
  async setClock({
    localDate = getLocalDate(),
    localTime = '12:00',
  }: Partial<LocalDateTime>): Promise<void> {
    const instant = getInstant({ localDate, localTime }, TIME_ZONE);
    await this.setState({ clockOffsetMs: instant.getTime() - Date.now() });
  }

  /** Leaves calls of procedure, such as "sync.pullChanges", unanswered until restored. */
  async pauseRequests(procedure: string): Promise<RestoreRequests> {
    let isPaused = true;
    const pausedRoutes: Route[] = [];
    await this.page.route(createUrlPattern(procedure), async (route) => {
      if (isPaused) pausedRoutes.push(route);
      else await route.fallback();
    });
    return async () => {
      isPaused = false;
      await Promise.all(pausedRoutes.map((route) => route.fallback()));
    };
  }

  /** Fails calls of procedure with a network error until restored. */
  async failRequests(procedure: string): Promise<RestoreRequests> {
    const urlPattern = createUrlPattern(procedure);
    this.options.consoleMonitor.allowMessage(urlPattern);
    await this.page.route(urlPattern, (route) => route.abort());
    return () => this.page.unroute(urlPattern);
  }
}

function createUrlPattern(procedure: string): RegExp {
  return new RegExp(`/trpc/${procedure}\\b`);
}

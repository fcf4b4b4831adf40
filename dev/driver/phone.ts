import type {Browser, Page} from 'playwright-core';
import type {Settings} from '../../domain/settings';
import type {Route, TabName} from '../../services/navigation';
import {settingsChanged} from '../../store/settings';
import type {Controls} from '../browser/controls';
import type {AlbumId} from '../browser/library/albums';
import type {PreviewAddress} from './previewServer';

const DEFAULT_TIMEOUT_MS = 60_000;

/** Notices of the browser and the development builds that say nothing about the app. */
const IGNORED_CONSOLE_MESSAGE =
  /GPU stall due to ReadPixels|`useNativeDriver` is not supported/;

export interface PhoneOptions {
  pixelRatio?: number;
  controls?: Partial<Controls>;
  settings?: Partial<Settings>;
}

/** Drives the preview as a user would. `page` gives all else, and `window.cyclora` the running app. */
export interface Phone {
  page: Page;
  dataDirectory: string;
  /** The console's errors and warnings so far. */
  consoleProblems: string[];
  /** Taps the visible control with this accessibility label. */
  tap(label: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  openTab(tab: TabName, route?: Route): Promise<void>;
  /** Chooses an album in the open photo picker. */
  pickAlbum(albumId: AlbumId): Promise<void>;
  setControls(changes: Partial<Controls>): Promise<void>;
  /** Resolves once the changes are stored, so that they survive a relaunch. */
  changeSettings(changes: Partial<Settings>): Promise<void>;
  /** Kills the app and its engine, then launches them on the stored data. */
  relaunch(): Promise<void>;
  close(): Promise<void>;
}

const collectConsoleProblems = (page: Page): string[] => {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const problem = `${message.text()} (${message.location().url})`;
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_CONSOLE_MESSAGE.test(problem)
    ) {
      problems.push(problem);
    }
  });
  return problems;
};

/** Opens a fresh install. Phones on one server share its data directory, so use one at a time. */
export const openPhone = async (
  browser: Browser,
  server: PreviewAddress,
  options: PhoneOptions = {},
): Promise<Phone> => {
  const {pixelRatio = 1, controls = {}, settings = {}} = options;
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    deviceScaleFactor: pixelRatio,
    isMobile: true,
  });
  const consoleProblems = collectConsoleProblems(page);
  page.setDefaultTimeout(DEFAULT_TIMEOUT_MS);

  const relaunch = async (): Promise<void> => {
    await page.goto(
      `${server.url}/phone.html?${new URLSearchParams({
        controls: JSON.stringify(controls),
      })}`,
    );
    await page.waitForFunction('window.cyclora').catch(() => {
      throw new Error(
        `the preview did not start: ${consoleProblems.join('\n')}`,
      );
    });
  };

  const changeSettings: Phone['changeSettings'] = async changes => {
    // The callback is serialised, so it cannot be async: Babel would rewrite it to call a helper.
    await page.evaluate(action => {
      const {store, persistor} = window.cyclora.app;
      store.dispatch(action);
      return persistor.flush();
    }, settingsChanged(changes));
  };

  await page.request.post(`${server.url}/reset`);
  await relaunch();
  await changeSettings(settings);

  return {
    page,
    dataDirectory: server.dataDirectory,
    consoleProblems,
    changeSettings,
    relaunch,
    tap: label =>
      page
        .getByLabel(label, {exact: true})
        .filter({visible: true})
        .last()
        .click(),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).first().waitFor(),
    openTab: (tab, route) =>
      page.evaluate(
        target => window.cyclora.navigation.openTab(target.tab, target.route),
        {tab, route},
      ),
    pickAlbum: albumId => page.getByTestId(`album-${albumId}`).click(),
    setControls: changes =>
      page.evaluate(values => window.cyclora.controls.update(values), changes),
    close: () => page.close(),
  };
};

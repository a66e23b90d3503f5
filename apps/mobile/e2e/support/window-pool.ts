import type { Browser, BrowserContext, Page } from '@playwright/test';

const VIEWPORT = { width: 390, height: 844 };

/**
 * The browser windows of one worker. A window that has run the app keeps its compiled code, which
 * halves the cost of a test, so tests reuse the windows and reset them in between.
 */
export interface WindowPool {
  /** All windows share it, so that the devices' stand-in radios reach each other. */
  context: BrowserContext;
  acquireWindow: () => Promise<Page>;
  /** Unloads every page, and deletes the preview's storage. */
  resetWindows: () => Promise<void>;
}

/** The pages of a context are tabs, and Chromium draws a background tab only once a second. */
export async function openWindow(context: BrowserContext): Promise<Page> {
  const opener = await context.newPage();
  const [popup] = await Promise.all([
    opener.waitForEvent('popup'),
    opener.evaluate(() => void window.open('', '', 'popup')),
  ]);
  await opener.close();
  return popup;
}

async function resetWindow(page: Page, origin: string): Promise<void> {
  await page.goto('about:blank');
  await page.setViewportSize(VIEWPORT);
  const session = await page.context().newCDPSession(page);
  const storageTypes = 'local_storage,indexeddb';
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes });
  await session.detach();
}

export async function createWindowPool(browser: Browser, previewUrl: string): Promise<WindowPool> {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: VIEWPORT,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  let idleWindows: Page[] = [];

  return {
    context,
    acquireWindow: async () => idleWindows.shift() ?? openWindow(context),
    async resetWindows() {
      for (const page of context.pages()) await resetWindow(page, new URL(previewUrl).origin);
      idleWindows = context.pages();
    },
  };
}

// Prints HTML to PDF in a headless Chromium that stays open between requests.

import { createMissingSettingError } from '../shared/settings.js';
import { findChromium } from './findChromium.js';

const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

// Opening a tab starts a process, which takes longer than most prints, so one is kept for reuse.
const idlePagesByBrowser = new WeakMap();
let browserPromise = null;
let idleTimer;

async function launchBrowser() {
  const executablePath = findChromium();
  if (!executablePath) throw createMissingSettingError('CHROMIUM_PATH');
  const { launch } = await import('puppeteer-core');
  // Chromium's sandbox cannot run as root. Over a pipe, Chromium exits when this process does.
  const args = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  return launch({ executablePath, args, pipe: true, handleSIGTERM: false });
}

async function getBrowser() {
  const launch = (browserPromise ??= launchBrowser());
  const discardLaunch = () => {
    if (browserPromise === launch) browserPromise = null;
  };
  try {
    const browser = await launch;
    if (browser.connected) return browser;
  } catch (error) {
    discardLaunch();
    throw error;
  }
  discardLaunch();
  return getBrowser();
}

export async function closeBrowser() {
  const launch = browserPromise;
  browserPromise = null;
  await (await launch)?.close();
}

async function openPage(browser) {
  const page = await browser.newPage();
  await page.setJavaScriptEnabled(false);
  await page.setRequestInterception(true);
  page.on('request', (request) =>
    request.url().startsWith('data:') ? request.continue() : request.abort(),
  );
  return page;
}

function acquirePage(browser) {
  const idlePage = idlePagesByBrowser.get(browser);
  idlePagesByBrowser.delete(browser);
  return idlePage ?? openPage(browser);
}

/** Resolves to the bytes of a PDF. Scripts are off and every request is blocked. */
export async function printHtml(html) {
  clearTimeout(idleTimer);
  idleTimer = setTimeout(closeBrowser, IDLE_TIMEOUT_MS).unref();

  const browser = await getBrowser();
  const page = await acquirePage(browser);
  let isKeptOpen = false;
  try {
    await page.setContent(html);
    const bytes = await page.pdf({ preferCSSPageSize: true, printBackground: true });
    isKeptOpen = !idlePagesByBrowser.has(browser);
    if (isKeptOpen) idlePagesByBrowser.set(browser, page);
    return bytes;
  } finally {
    if (!isKeptOpen) await page.close();
  }
}

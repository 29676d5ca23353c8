import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Without these flags, Chromium contacts Google's servers at every start. */
const OFFLINE_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Launch options for the installed Chromium, so that Playwright downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(), args: OFFLINE_FLAGS };
}

function findChromiumOnPath(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium is not on PATH: install it or set CHROMIUM_PATH (names=${EXECUTABLE_NAMES})`
    );
  }
  return executablePath;
}

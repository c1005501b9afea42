const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM ??
    EXECUTABLE_NAMES.flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM to its path`);
  }
  return executablePath;
};

/** Playwright launch options for the installed Chromium. */
const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

module.exports = { getLaunchOptions };

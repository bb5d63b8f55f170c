const {defineConfig} = require('@playwright/test');
const which = require('which');

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8091';
const PREVIEW_ORIGIN = `http://127.0.0.1:${PREVIEW_PORT}`;

// Specs read API_PORT and pass it to the preview as `apiPort`.
process.env.API_PORT ??= '8797';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
}

/** Returns a project that opens every scene in one variant. At 320 points, the scenes use the extreme dataset. */
function createSceneProject(language, theme, width) {
  const isNarrow = width === 320;
  return {
    name: `scenes-${language}-${theme}-${width}`,
    testMatch: '*.scenes.js',
    use: {
      language,
      theme,
      sceneDataset: isNarrow ? 'extreme' : 'sample',
      viewport: {width, height: isNarrow ? 640 : 844},
    },
  };
}

const sceneProjects = ['en', 'ja'].flatMap(language =>
  ['light', 'dark'].flatMap(theme =>
    [390, 320].map(width => createSceneProject(language, theme, width)),
  ),
);

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  tsconfig: 'jsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'line',
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    baseURL: PREVIEW_ORIGIN,
    timezoneId: 'Asia/Tokyo',
    viewport: {width: 390, height: 844},
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'journeys', testMatch: '*.spec.js'},
    ...sceneProjects,
    {
      name: 'timings',
      testDir: 'bench',
      testMatch: '*.timing.js',
      timeout: 900000,
    },
  ],
  webServer: [
    {
      command: `react-native start --host 127.0.0.1 --port ${PREVIEW_PORT} --no-interactive`,
      url: `${PREVIEW_ORIGIN}/dev/preview.bundle?platform=web`,
      reuseExistingServer: true,
      timeout: 600000,
    },
    {
      command: 'node dev/server/main.js',
      // An empty DATABASE_URL keeps the data of browser tests out of the developer's database.
      env: {DATABASE_URL: ''},
      url: `http://127.0.0.1:${process.env.API_PORT}/health`,
      reuseExistingServer: true,
    },
  ],
});

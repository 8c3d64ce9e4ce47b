import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features, so Playwright's own list is repeated here.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];
// Each of these starts a renderer process per browser context that no test uses.
const UNUSED_RENDERER_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--deny-permission-prompts',
  // Software compositing takes less CPU time than an emulated GPU.
  '--disable-gpu',
  '--in-process-gpu',
  // Headless Chromium still animates its own toolbar, for example when the camera starts.
  '--force-prefers-reduced-motion',
  '--animation-duration-scale=0',
  `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...UNUSED_RENDERER_FEATURES].join()}`,
];

export function findChromium() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

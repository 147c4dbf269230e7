import { defineConfig, devices } from '@playwright/test';
import { availableParallelism } from 'node:os';
import type { WorkerOptions } from './e2e/support/fixtures';
import { findChromium } from './scripts/test/programs';

// Rendering in software costs by the pixel, so only screenshots get a phone's density.
const phone = { isMobile: true, hasTouch: true, deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 };

export default defineConfig<object, WorkerOptions>({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    serviceWorkers: 'block',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    {
      name: 'android',
      grepInvert: /@web\b/,
      use: {
        ...phone,
        platform: 'android',
        userAgent: devices['Pixel 7'].userAgent,
        viewport: { width: 360, height: 780 },
      },
    },
    {
      name: 'ios',
      grep: /@(phones|everywhere)\b/,
      use: {
        ...phone,
        platform: 'ios',
        userAgent: devices['iPhone 15'].userAgent,
        viewport: { width: 390, height: 844 },
      },
    },
    {
      name: 'web',
      grep: /@(web|everywhere)\b/,
      use: { platform: 'web', viewport: { width: 1200, height: 800 } },
    },
  ],
});

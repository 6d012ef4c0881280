import type { Page, ViewportSize } from '@playwright/test';
import axe from 'axe-core';
import {
  findClippedText,
  findHorizontalOverflow,
  findOverlaps,
  findShortScrollRegions,
  findSmallTargets,
  findSplitWords,
  findUnreachableControls,
  readLayout,
  type LayoutCheck,
} from './layoutChecks';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export interface Display extends ViewportSize {
  fontScale: number;
}

export const REGULAR_DISPLAY: Display = { width: 390, height: 844, fontScale: 1 };
export const DOUBLED_TEXT_DISPLAY: Display = { width: 320, height: 568, fontScale: 2 };

const AUDITED_DISPLAYS: Display[] = [
  { width: 1024, height: 768, fontScale: 1 },
  { width: 320, height: 568, fontScale: 1 },
  // Tall, so that a virtualized list renders the rows that are otherwise below the fold.
  { ...DOUBLED_TEXT_DISPLAY, height: 2400 },
  DOUBLED_TEXT_DISPLAY,
  REGULAR_DISPLAY,
];

const DEFAULT_FONT_SIZE = 16;

const LAYOUT_CHECKS: Record<string, LayoutCheck> = {
  'horizontal overflow': findHorizontalOverflow,
  'small target': findSmallTargets,
  'clipped text': findClippedText,
  overlap: findOverlaps,
  'split word': findSplitWords,
  'short scroll region': findShortScrollRegions,
  'unreachable control': findUnreachableControls,
};

/** Resolves once the fonts have loaded, the page is idle and the DOM has not changed for two frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < 2) {
      await document.fonts.ready;
      // Without a timeout, headless Chromium sometimes starts no idle period.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }));
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}

/** Sets the browser's own text size, which the app reads on the resize that must follow. */
export async function setDisplay(page: Page, { fontScale, ...viewport }: Display): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
  await page.setViewportSize(viewport);
  await session.detach();
  await waitForStableLayout(page);
}

export async function findLayoutFaults(page: Page): Promise<string[]> {
  const layout = await page.evaluateHandle(readLayout);
  const faults = await Promise.all(
    Object.entries(LAYOUT_CHECKS).map(async ([checkName, check]) =>
      (await layout.evaluate(check)).map((elementName) => `${checkName}: ${elementName}`),
    ),
  );
  await layout.dispose();
  return [...new Set(faults.flat())];
}

/** Runs all of axe's default rules. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  });
}

/** Returns the faults of the open screen or sheet on every display, and ends on the regular one. */
export async function auditPage(page: Page): Promise<string[]> {
  const faults: string[] = [];
  for (const display of AUDITED_DISPLAYS) {
    await setDisplay(page, display);
    const displayName = `${display.width} wide, text ×${display.fontScale}`;
    faults.push(...(await findLayoutFaults(page)).map((fault) => `${displayName}, ${fault}`));
  }
  return [...new Set(faults), ...(await findAxeViolations(page))];
}

/** The returned array grows as the page logs errors. */
export function recordConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${page.url()}: ${message.text()}`);
  });
  return errors;
}

import { expect, type Page } from '@playwright/test';
import { getVisibleText } from '../classroom';

/** One state of a screen, or a sheet over it. */
export interface View {
  /** Without a path, the view continues from the one before it. */
  path?: string;
  /** The names of the buttons to press, in order. */
  buttons?: string[];
  /** Text that shows only once the content has loaded. */
  text: string;
}

/** Opens `path` as the browser's Back button does, which is much faster than reloading the app. */
export async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function openView(page: Page, { path, buttons = [], text }: View): Promise<void> {
  if (path) await navigateInApp(page, path);
  // A sheet's lower controls mount after its first frame, and can share a name with one behind it.
  const topLayer = page.locator('body, [aria-modal=true]').last();
  for (const name of buttons) await topLayer.getByRole('button', { name }).last().click();
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
}

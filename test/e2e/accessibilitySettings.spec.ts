import type { Page } from '@playwright/test';
import { DOUBLED_TEXT_DISPLAY, setDisplay } from './support/accessibility/audit';
import { navigateInApp } from './support/accessibility/openView';
import { getButton, getVisibleText } from './support/classroom';
import { expect, test } from './support/fixtures';

/** Scrolls Welcome by `distance`, and returns how far the hero's backdrop moved up. */
async function measureBackdropShift(page: Page, distance: number): Promise<number> {
  await page
    .locator('div[tabindex="0"]')
    .first()
    .evaluate(async (scroller, top) => {
      scroller.scrollTop = top;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }, distance);
  return -(await page.locator('svg').first().boundingBox())!.y;
}

test('accessibility: the theme follows the device while the app is open', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(247, 250, 248)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(12, 19, 16)');
});

test('accessibility: text follows the text size of the device', async ({ page }) => {
  await page.goto('/');
  const message = getVisibleText(page, 'Short quizzes and flashcards');
  await expect(message).toHaveCSS('font-size', '15px');

  await setDisplay(page, DOUBLED_TEXT_DISPLAY);

  await expect(message).toHaveCSS('font-size', '30px');
  await expect(message).toHaveCSS('line-height', '41px');
});

test('accessibility: reduced motion stops the parallax of the hero', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await getButton(page, 'About').waitFor();
  await expect.poll(() => measureBackdropShift(page, 40)).toBe(20);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect.poll(() => measureBackdropShift(page, 60)).toBe(60);
});

test('accessibility: reduced motion stops the pulse of a loading screen', async ({
  device,
  page,
  school,
}) => {
  await device.signIn(school.student);
  await device.stallNetwork();
  await navigateInApp(page, '/quizzes/uncached');
  const placeholder = page.getByRole('progressbar', { name: 'Loading' });
  await expect(placeholder).not.toHaveCSS('animation-name', 'none');

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect(placeholder).toHaveCSS('animation-name', 'none');
});

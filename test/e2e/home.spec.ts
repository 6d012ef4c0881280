import type { Page, Route } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getCard, getQuestionHeading } from './support/practice';

const DRAG_HINT = 'Press and hold a card to move it.';
const SWIPE_STEP_COUNT = 20;

function getFirstCardTitle(page: Page) {
  return page
    .getByText(/^(Rule of the day|Continue practice|Assigned quizzes|Flashcards)$/)
    .first();
}

/** Puts a finger on a card. Playwright's own touch API can only tap. */
async function touchCard(page: Page, title: string) {
  const box = (await getCard(page, title).boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    async waitForLift() {
      await expect
        .poll(async () => (await getCard(page, title).boundingBox())!.width)
        .toBeGreaterThan(box.width);
    },
    async releaseAt(endY: number) {
      for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
        const y = start.y + ((endY - start.y) * step) / SWIPE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x: start.x, y }],
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

test.use({ deviceOptions: { hasTouch: true } });

test('acceptance 9: Flashcards dragged to the top is still first after a restart', async ({
  device,
  page,
  driver,
}) => {
  const learner = await driver.createUser('Yusra');
  await device.signIn(learner);
  await expect(page.getByText(DRAG_HINT)).toBeVisible();

  const touch = await touchCard(page, 'Flashcards');
  await touch.waitForLift();
  await touch.releaseAt(100);
  await expect(getFirstCardTitle(page)).toHaveText('Flashcards');
  await device.restartApp();

  await expect(getFirstCardTitle(page)).toHaveText('Flashcards');
  await expect
    .poll(async () => (await driver.db.users.doc(learner.id).get()).data()?.homeCardOrder[0])
    .toBe('flashcards');
});

test('a swipe over the cards scrolls Home', async ({ device, page, driver }) => {
  await device.signIn(await driver.createUser('Yusra'));
  await expect(page.getByText(DRAG_HINT)).toBeVisible();
  await expect(page.getByText(DRAG_HINT)).not.toBeInViewport();

  const touch = await touchCard(page, 'Flashcards');
  await touch.releaseAt(100);

  await expect(page.getByText(DRAG_HINT)).toBeInViewport();
});

test('a keyboard user can reorder the cards', async ({ device, page, driver }) => {
  await device.signIn(await driver.createUser('Yusra'));
  await page.getByRole('button', { name: 'Reorder cards' }).press('Enter');

  await page.getByRole('button', { name: 'Move up: Flashcards' }).focus();
  for (const position of [3, 2, 1]) {
    await page.keyboard.press('Enter');
    await expect(page.getByText(`Flashcards is now number ${position} of 6.`)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Done' }).press('Enter');

  await expect(getFirstCardTitle(page)).toHaveText('Flashcards');
});

test('a press on Continue practice while the drag libraries arrive opens the first question', async ({
  device,
  page,
  driver,
}) => {
  const heldRoutes: Route[] = [];
  await page.route(/DraggableCardList/, (route) => void heldRoutes.push(route));
  await device.signIn(await driver.createUser('Yusra'));
  await expect.poll(() => heldRoutes.length).toBe(1);

  await getCard(page, 'Continue practice').hover();
  await page.mouse.down();
  await heldRoutes[0]!.continue();
  await (await heldRoutes[0]!.request().response())!.finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await page.mouse.up();

  await expect(getQuestionHeading(page, 1, 10)).toBeVisible();
});

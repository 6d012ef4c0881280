import {
  findAxeViolations,
  findLayoutFaults,
  recordConsoleErrors,
} from './support/accessibility/audit';
import { expect, test } from './support/fixtures';

const HTML_BY_EXPECTED_FAULT = {
  'horizontal overflow: Wide': '<div style="width: 500px">Wide</div>',
  'small target: Go': '<button style="width: 44px; height: 43px">Go</button>',
  'clipped text: Cut': '<div style="height: 8px; overflow: hidden">Cut</div>',
  'clipped text: Spill': '<div style="height: 8px"><div>Spill</div></div>',
  'overlap: One / Two': '<div>One</div><div style="margin-top: -8px">Two</div>',
  'split word: Qalqalah': '<div style="width: 30px; overflow-wrap: anywhere">Qalqalah</div>',
  'short scroll region: 99 points high':
    '<div style="height: 99px; overflow: auto"><div style="height: 900px"></div></div>',
  'unreachable control: Far': '<button style="margin-top: 900px">Far</button>',
};

test('accessibility: each layout check reports a planted fault', async ({ page }) => {
  for (const [expectedFault, html] of Object.entries(HTML_BY_EXPECTED_FAULT)) {
    await page.setContent(html);
    expect.soft(await findLayoutFaults(page)).toContain(expectedFault);
  }
});

test('accessibility: the axe check reports a planted fault', async ({ page }) => {
  await page.setContent('<button></button>');

  expect(await findAxeViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
});

test('accessibility: the console check reports a planted error', async ({ page }) => {
  const errors = recordConsoleErrors(page);

  await page.evaluate(() => console.error('Planted'));

  expect(errors).toEqual(['about:blank: Planted']);
});

import type { Page } from '@playwright/test';

import { openApp, test } from '../support';
import { waitForStableScreen } from '../support/waitForStableScreen';

const ROUND_COUNT = 5;

/** Runs in the page. Resolves with the time of the first painted frame that shows `text`. */
function waitForText(text: string): Promise<number> {
  const hasText = () => {
    const walker = document.createTreeWalker(document, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { textContent, parentElement } = walker.currentNode;
      if (textContent?.includes(text) && !parentElement?.closest('[aria-hidden=true], textarea'))
        return true;
    }
    return false;
  };
  return new Promise(resolve => {
    const checkFrame = () =>
      hasText() ? setTimeout(() => resolve(performance.now())) : requestAnimationFrame(checkFrame);
    requestAnimationFrame(checkFrame);
  });
}

/** Runs in the page. Resolves with the time of the next click or keystroke. */
function waitForInput(): Promise<number> {
  return new Promise(resolve => {
    for (const type of ['click', 'input']) {
      addEventListener(type, event => resolve(event.timeStamp), { capture: true, once: true });
    }
  });
}

async function measureStep(page: Page, expectedText: string, performAction: () => Promise<void>) {
  await waitForStableScreen(page);
  const [startTime, endTime] = await Promise.all([
    page.evaluate(waitForInput),
    page.evaluate(waitForText, expectedText),
    performAction(),
  ]);
  if (endTime < startTime) {
    throw new Error(`expectedText "${expectedText}" was on screen before the action`);
  }
  return endTime - startTime;
}

/** Each round starts with a launch, so every screen is timed on its first visit. */
async function measureRound(page: Page, roundIndex: number): Promise<Record<string, number>> {
  const pressTab = (name: string | RegExp) => () => page.getByRole('tab', { name }).click();
  const pressButton = (name: RegExp) => () => page.getByRole('button', { name }).first().click();
  const typeQuery = (text: string) => () => page.getByRole('searchbox').fill(text);
  const newTitle = `Renamed kettle ${roundIndex}`;
  const durations: Record<string, number> = {};

  await page.reload({ waitUntil: 'commit' });
  durations['Launch'] = await page.evaluate(waitForText, 'Recently updated');
  durations['Open a saved tab'] = await measureStep(
    page,
    'Earliest first',
    pressTab(/^Expiring soon/),
  );
  durations['Return to All'] = await measureStep(page, 'Recently updated', pressTab(/^All/));
  durations['Open Statistics'] = await measureStep(page, 'Items added', pressTab('Statistics'));
  durations['Open Settings'] = await measureStep(page, 'Preferences', pressTab('Settings'));
  durations['Open the gallery'] = await measureStep(page, ' 20', pressButton(/^Photo gallery/));
  await pressButton(/^Back/)();
  durations['Open Search'] = await measureStep(page, 'Recently changed', pressTab('Search'));
  durations['Type a query'] = await measureStep(page, ' results', typeQuery('coffee'));
  durations['Open an item'] = await measureStep(page, 'Updated ', pressButton(/, Purchases,/));
  durations['Open the editor'] = await measureStep(page, 'Edit item', pressButton(/^Edit$/));
  await page.getByRole('textbox').first().fill(newTitle);
  durations['Save'] = await measureStep(page, newTitle, pressButton(/^Save$/));
  return durations;
}

test('prints the time from tap to content with 10,000 items', async ({ page }) => {
  await openApp(page, { dataset: 'large' });
  const rounds: Record<string, number>[] = [];
  while (rounds.length < ROUND_COUNT) {
    rounds.push(await measureRound(page, rounds.length));
  }

  for (const step of Object.keys(rounds[0])) {
    const durations = rounds.map(round => round[step]).sort((first, second) => first - second);
    console.log(`${step.padEnd(20)}${durations[ROUND_COUNT >> 1].toFixed(0).padStart(6)} ms`);
  }
});

import type { Frame, Page } from '@playwright/test';

const LIMITS = {
  /** Script-driven animations and pending queries show up only as DOM mutations. */
  stableFrameCount: 15,
  /** A screen with a spinner never stops changing, and is captured after this many frames. */
  maxFrameCount: 180,
};

/** Resolves once fonts and images have loaded, finite animations have ended and the DOM is idle. */
export async function waitForStableScreen(page: Page | Frame): Promise<void> {
  await page.evaluate(async ({ stableFrameCount, maxFrameCount }) => {
    const isLoading = () =>
      document.fonts.status === 'loading' ||
      Array.from(document.images).some(image => !image.complete && image.checkVisibility());
    const isAnimating = () =>
      document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );

    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    for (let frame = 0; frame < maxFrameCount && idleFrameCount < stableFrameCount; frame++) {
      await new Promise(requestAnimationFrame);
      idleFrameCount = isLoading() || isAnimating() ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
  }, LIMITS);
}

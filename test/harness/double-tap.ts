import type { Locator, Page } from '@playwright/test';
import {
  DOUBLE_TAP_RADIUS,
  DOUBLE_TAP_TIMEOUT_MS,
} from '../../src/components/buttons/double-tap';

/**
 * Playwright clicks faster than a person can aim, which the app would take for
 * a double tap. This covers each clicked point for the double-tap timeout, and
 * Playwright waits until a covered point is free. `doubleTap` is unaffected.
 */
export async function pauseBetweenTaps(page: Page) {
  await page.addInitScript(
    ([radius, timeoutMs]) => {
      addEventListener(
        'click',
        ({ clientX, clientY, pointerType }) => {
          if (pointerType !== 'mouse') {
            return;
          }
          const cover = document.createElement('div');
          cover.style.cssText = `position: fixed; z-index: 2147483647; left: ${clientX - radius}px; top: ${clientY - radius}px; padding: ${radius}px`;
          document.body.append(cover);
          setTimeout(() => cover.remove(), timeoutMs);
        },
        { capture: true },
      );
    },
    [DOUBLE_TAP_RADIUS, DOUBLE_TAP_TIMEOUT_MS],
  );
}

/** Touches the centre of `locator` twice, with timestamps 200 ms apart however busy the machine is. */
export async function doubleTap(locator: Locator) {
  const page = locator.page();
  // Not a trial click, which would make `pauseBetweenTaps` cover the point.
  await locator.hover();
  const box = (await locator.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  for (const timestamp of [startSeconds, startSeconds + 0.2]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.waitForTimeout(200);
  }
}

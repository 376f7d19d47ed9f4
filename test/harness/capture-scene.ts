import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { projectDirectory } from '../../dev/server-process';

const outputDirectory = path.join(projectDirectory, 'build/screenshots');

const minimumTargetSize = 44;

interface CaptureOptions {
  fullPage?: boolean;
  /** Runs after each change of colour scheme, for content that reads the scheme only once. */
  prepareScene?: () => Promise<void>;
}

/**
 * Saves the page as `<name>-light.png` and `<name>-dark.png`, and fails the test
 * on a serious or critical axe-core finding in either, or on a touch target under
 * 44 points. Wait for the content first.
 */
export async function captureScene(
  page: Page,
  name: string,
  { fullPage = false, prepareScene }: CaptureOptions = {},
) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await prepareScene?.();
    await page.screenshot({
      path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
      animations: 'disabled',
      fullPage,
    });
    expect
      .soft(
        await listAccessibilityFindings(page),
        `axe-core findings in ${name}-${colorScheme}`,
      )
      .toEqual([]);
  }
  expect
    .soft(await listSmallTargets(page), `small touch targets in ${name}`)
    .toEqual([]);
}

/** Measures the app's controls, which all have an explicit role. */
function listSmallTargets(page: Page): Promise<string[]> {
  const selector = ['button', 'link', 'tab', 'checkbox', 'radio']
    .map(role => `[role="${role}"]`)
    .join();
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`,
          ),
      minimumTargetSize,
    );
}

function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await waitForFrame();
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => image.decode()));
    await waitForFrame();
  });
}

async function listAccessibilityFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a page per run, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`,
      ),
    );
}

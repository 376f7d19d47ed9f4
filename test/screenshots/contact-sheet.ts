// Usage: npm run contact-sheet -- [PATTERN]
// Tiles the screenshots whose names match the regular expression PATTERN.
import { chromium } from '@playwright/test';
import { readdir, readFile, rm } from 'node:fs/promises';
import { findChromium } from '../harness/chromium';

const inputDirectory = 'build/screenshots';
const outputDirectory = 'build/contact-sheets';
const columnCount = 6;
const imagesPerSheet = 12;

async function renderFigure(fileName: string): Promise<string> {
  const content = await readFile(`${inputDirectory}/${fileName}`, 'base64');
  return `<div>${fileName}<img width="320" style="display: block" src="data:image/png;base64,${content}"></div>`;
}

async function writeContactSheets(pattern: RegExp) {
  const fileNames = (await readdir(inputDirectory)).filter(name =>
    pattern.test(name),
  );
  await rm(outputDirectory, { recursive: true, force: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (let index = 0; index * imagesPerSheet < fileNames.length; index++) {
    const start = index * imagesPerSheet;
    const figures = await Promise.all(
      fileNames.slice(start, start + imagesPerSheet).map(renderFigure),
    );
    await page.setContent(
      `<main style="display: inline-grid; grid-template-columns: repeat(${Math.min(columnCount, figures.length)}, 320px);
        gap: 10px; padding: 10px; background: silver; font: 13px sans-serif">${figures.join('')}</main>`,
    );
    const path = `${outputDirectory}/${index + 1}.png`;
    await page.locator('main').screenshot({ path });
    console.log(path);
  }
  await browser.close();
}

writeContactSheets(new RegExp(process.argv[2] ?? ''));

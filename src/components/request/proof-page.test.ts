import { buildProofCheck, buildRegion } from '../../../test/proof-checks';
import type { ProofRegion } from '../../types/api';
import { computePageLayout, findProofPage } from './proof-page';

const frame = { width: 350, height: 160 };

const computeLayout = (regions: ProofRegion[]) =>
  computePageLayout({ page: 1, aspectRatio: 0.707, regions }, frame);

function listVisibleRegions(regions: ProofRegion[]) {
  const { left, top, width, height } = computeLayout(regions);
  return regions.filter(
    region =>
      left + region.x * width >= 0 &&
      left + (region.x + region.width) * width <= frame.width &&
      top + region.y * height >= 0 &&
      top + (region.y + region.height) * height <= frame.height,
  );
}

test.each([
  ['top left', 0.01, 0.01],
  ['middle', 0.4, 0.5],
  ['bottom right', 0.79, 0.92],
])('keeps a block at the %s of the page inside the frame', (_name, x, y) => {
  const regions = [
    buildRegion({ subject: 'name', x, y }),
    buildRegion({ x, y: y + 0.06 }),
  ];
  expect(listVisibleRegions(regions)).toEqual(regions);
});

test('enlarges a line of text to 15 points at most', () => {
  const region = buildRegion();
  expect(computeLayout([region]).height * region.height).toBeCloseTo(15);
});

test('shows the letterhead above a block that stays legible with it', () => {
  const letterheadTop = 0.07;
  const { top, height } = computeLayout([
    buildRegion({ y: 0.27, height: 0.02 }),
  ]);
  expect(top + letterheadTop * height).toBeGreaterThanOrEqual(0);
});

test("covers the frame when a region is in the page's corner", () => {
  expect(computeLayout([buildRegion({ x: 0, y: 0 })])).toMatchObject({
    left: 0,
    top: 0,
  });
});

test('shows only the address when the name is too distant for both to be legible', () => {
  const address = buildRegion({ y: 0.8 });
  const name = buildRegion({ subject: 'name', y: 0.1 });
  expect(listVisibleRegions([name, address])).toEqual([address]);
});

test('outlines no region of another page or document', () => {
  const region = buildRegion({ documentId: 'a', page: 2 });
  const regions = [
    region,
    { ...region, page: 1 },
    { ...region, documentId: 'b' },
  ];
  const check = buildProofCheck('a', { regions }, 2);
  expect(findProofPage(check, 'a')?.regions).toEqual([region]);
});

import type { ProofCheck, ProofRegion } from '../../types/api';

/** The page of a document that has the best evidence. `regions` is never empty. */
export interface ProofPage {
  page: number;
  /** Width divided by height. */
  aspectRatio: number;
  regions: ProofRegion[];
}

interface Size {
  width: number;
  height: number;
}

/** In points: the space around the regions, and the range of heights of a line of text. */
const FRAME_PADDING = 16;
const MIN_LINE_HEIGHT = 7;
const MAX_LINE_HEIGHT = 15;
/** The smallest fraction of its size that the text may shrink to, to make room for the letterhead. */
const MIN_LETTERHEAD_SCALE = 2 / 3;
/** The usual top margin of a letter, as a fraction of the page. */
const LETTERHEAD_TOP = 0.07;

export function findProofPage(
  check: ProofCheck | undefined,
  documentId: string | undefined,
): ProofPage | undefined {
  const result = check?.documents.find(item => item.documentId === documentId);
  if (!check || !result?.page || !result.pageAspectRatio) {
    return undefined;
  }
  const { page, pageAspectRatio: aspectRatio } = result;
  const regions = check.regions.filter(
    region => region.documentId === documentId && region.page === page,
  );
  return regions.length > 0 ? { page, aspectRatio, regions } : undefined;
}

export function getOutlinedSubject({ regions }: ProofPage) {
  if (regions.every(({ subject }) => subject === 'name')) {
    return 'name';
  }
  return regions.some(({ subject }) => subject === 'name') ? 'both' : 'address';
}

/** Centres `center`, a fraction of the page, in the frame as far as the page's edges allow. */
function computeOffset(
  frameLength: number,
  pageLength: number,
  center: number,
) {
  const overflow = frameLength - pageLength;
  if (overflow >= 0) {
    return overflow / 2;
  }
  return Math.min(0, Math.max(overflow, frameLength / 2 - center * pageLength));
}

function fitRegions(
  regions: ProofRegion[],
  aspectRatio: number,
  frame: Size,
  maxTop = 1,
) {
  const left = Math.min(...regions.map(({ x }) => x));
  const right = Math.max(...regions.map(({ x, width }) => x + width));
  const top = Math.min(maxTop, ...regions.map(({ y }) => y));
  const bottom = Math.max(...regions.map(({ y, height }) => y + height));
  const lineFraction = Math.max(...regions.map(({ height }) => height));
  const height = Math.min(
    (frame.width - 2 * FRAME_PADDING) / (right - left) / aspectRatio,
    (frame.height - 2 * FRAME_PADDING) / (bottom - top),
    MAX_LINE_HEIGHT / lineFraction,
  );
  const width = height * aspectRatio;
  // Spare height goes above the regions, where a letter names its issuer.
  const verticalCenter = bottom - (frame.height / 2 - FRAME_PADDING) / height;
  return {
    lineHeight: height * lineFraction,
    layout: {
      left: computeOffset(frame.width, width, (left + right) / 2),
      top: computeOffset(frame.height, height, verticalCenter),
      width,
      height,
    },
  };
}

/**
 * Returns the position and size of the page image, in points from the corner of `frame`, that shows
 * every region, and the letterhead if it fits.
 * If the name is too far from the address for both to be legible, it shows the address.
 */
export function computePageLayout(
  { regions, aspectRatio }: ProofPage,
  frame: Size,
) {
  const { layout, lineHeight } = fitRegions(regions, aspectRatio, frame);
  const withLetterhead = fitRegions(
    regions,
    aspectRatio,
    frame,
    LETTERHEAD_TOP,
  );
  if (
    withLetterhead.lineHeight >=
    Math.max(MIN_LINE_HEIGHT, lineHeight * MIN_LETTERHEAD_SCALE)
  ) {
    return withLetterhead.layout;
  }
  const addressRegions = regions.filter(({ subject }) => subject !== 'name');
  return lineHeight >= MIN_LINE_HEIGHT || addressRegions.length === 0
    ? layout
    : fitRegions(addressRegions, aspectRatio, frame).layout;
}

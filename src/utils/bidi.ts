/** The right-to-left blocks, and the controls that start a run of another direction. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2068\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Reports whether `text` can reorder the text beside it. */
export function hasRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/**
 * Wraps each right-to-left line of `text` in a Unicode isolate, so that it cannot reorder the text
 * beside it. The mark before the isolate keeps a paragraph that starts with `text` left to right.
 * Other lines are unchanged. `t` applies this to every interpolated value.
 */
export function isolateText(text: string): string {
  return text
    .split('\n')
    .map(line => (hasRightToLeft(line) ? `\u200E\u2068${line}\u2069` : line))
    .join('\n');
}

/** Joins the `parts` that are not empty, each isolated. Use it wherever a part is user text. */
export function joinIsolated(
  parts: ReadonlyArray<string | false | null | undefined>,
  separator = ', ',
): string {
  return parts.flatMap(part => (part ? isolateText(part) : [])).join(separator);
}

import { initialZoom, MAX_SCALE, panZoom, scaleZoom } from './zoom';

const viewport = { width: 400, height: 600 };
const topLeft = { x: 0, y: 0 };

test('keeps the content under the focus in position', () => {
  expect(scaleZoom(initialZoom, 2, topLeft, viewport)).toEqual({
    scale: 2,
    x: 200,
    y: 300,
  });
});

test('limits the scale', () => {
  expect(scaleZoom(initialZoom, 100, topLeft, viewport).scale).toBe(MAX_SCALE);
});

test('centres the image when it is zoomed out fully', () => {
  const { scale, x, y } = scaleZoom(
    { scale: 2, x: 150, y: 80 },
    0.1,
    topLeft,
    viewport,
  );
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

test('stops a pan at the edges of the image', () => {
  expect(
    panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, viewport),
  ).toEqual({ scale: 2, x: 200, y: -300 });
});

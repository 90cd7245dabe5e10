import { roughStrokePath, smoothPath } from './ink';

const through = (...pairs) => smoothPath(pairs.map(([x, y]) => ({ x, y })));

it('rounds the corners of a box, and keeps its sides straight', () => {
  expect(through([0, 0], [100, 0], [100, 100], [0, 100])).toBe(
    'M0 0L90 0Q100 0 100 10L100 90Q100 100 90 100L0 100',
  );
});

it('joins the curves of near points with no line between', () => {
  expect(through([0, 0], [10, 0], [10, 10], [0, 10])).toBe('M0 0L5 0Q10 0 10 5Q10 10 5 10L0 10');
});

it('keeps the corners and dots of a stroke that is seen from far out', () => {
  expect(
    roughStrokePath({
      points: [
        [0, 0],
        [50, 1],
        [100, 0],
        [100, 80],
      ],
    }),
  ).toBe('M0 0L100 0L100 80h0.01');
  expect(roughStrokePath({ points: [[3, 4]] })).toBe('M3 4h0.01');
});

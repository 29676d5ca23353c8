import { getRevealOffset } from '@/services/input/revealOffset';

describe('getRevealOffset', () => {
  it.each([
    ['stays for a visible region', { top: 150, height: 50 }, 100],
    ['aligns the bottom of a region below', { top: 380, height: 50 }, 230],
    ['aligns the top of a region above', { top: 40, height: 50 }, 40],
    ['aligns the top of a region that is too tall', { top: 380, height: 500 }, 380],
    ['never scrolls above the content', { top: -8, height: 50 }, 0],
  ])('%s', (_case, region, expected) => {
    expect(getRevealOffset({ top: 100, height: 200 }, region)).toBe(expected);
  });
});

import { SIDE_STEMS, SPROUT, TALL_STEM } from './foliage';

function countSubpaths(pathData: string) {
  return pathData.split('M').length - 1;
}

it('starts both leaves of a pair at the same point on the stem', () => {
  expect(SPROUT.leftLeaves).toMatch(/^M100\.0 103\.2C/);
  expect(SPROUT.rightLeaves).toMatch(/^M100\.0 103\.2C/);
});

it('adds the tip leaf to the path of the left leaves', () => {
  expect(countSubpaths(TALL_STEM.leftLeaves)).toBe(countSubpaths(TALL_STEM.rightLeaves) + 1);
});

it('combines several stems in one path', () => {
  expect(countSubpaths(SIDE_STEMS.stems)).toBe(2);
});

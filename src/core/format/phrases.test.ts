import { formatList, joinCaption } from './phrases';

it.each([
  [[], ''],
  [['Maya'], 'Maya'],
  [['Maya', 'Theo'], 'Maya and Theo'],
  [['Maya', 'Theo', 'Ada'], 'Maya, Theo and Ada'],
])('formats the list %j as %j', (items, text) => {
  expect(formatList(items)).toBe(text);
});

it('leaves the empty parts out of a caption', () => {
  expect(joinCaption('Maya', '', false, null, undefined, '20 min')).toBe('Maya · 20 min');
});

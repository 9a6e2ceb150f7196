import { textColorOn } from './contrast';

it.each([
  ['#3d4743', '#ffffff'],
  ['#767676', '#ffffff'],
  ['#777777', '#000000'],
  ['#ffd400', '#000000'],
])('writes on %s in %s', (ground, text) => {
  expect(textColorOn(ground)).toBe(text);
});

import { chooseProfileColor } from './chooseProfileColor';

test.each([
  [[], 'red'],
  [['red', 'blue'], 'green'],
  [['red', 'green', 'blue', 'red'], 'green'],
])('chooseProfileColor with the used colours %j returns %s', (usedColors, expectedColor) => {
  const profiles = usedColors.map((color) => ({ color }));
  expect(chooseProfileColor(['red', 'green', 'blue'], profiles)).toBe(expectedColor);
});

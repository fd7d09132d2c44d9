import { createTextSchema } from './common.schema.ts';

it.each([
  ['ab😀', undefined],
  ['abcde', 'Use at most 4 characters.'],
  ['abc😀', 'Use at most 4 characters. An emoji counts as two or more.'],
  ['ab\uD83D', 'Remove the invisible or incomplete character.'],
  ['a\0b', 'Remove the invisible or incomplete character.'],
])('gives %j the error %j at a limit of 4', (text, expectedMessage) => {
  const { error } = createTextSchema(4).safeParse(text);

  expect(error?.issues[0].message).toBe(expectedMessage);
});

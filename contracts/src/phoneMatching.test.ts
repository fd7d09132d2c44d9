import {
  getExtensionMatchKey,
  getPhoneMatchKey,
  isServiceNumber,
} from './phoneMatching.ts';

it.each([
  ['+5491155550142', '+541155550142'],
  ['+5215555550142', '+525555550142'],
  ['+554185550142', '+5541985550142'],
  ['+551171550142', '+5511971550142'],
  ['+551178550142', '+551178550142'],
  ['+554135550142', '+554135550142'],
  ['555-0142', '5550142'],
  ['*67 555 0142,12', '5550142'],
])('getPhoneMatchKey(%j) is %j', (phone, expectedKey) => {
  expect(getPhoneMatchKey(phone)).toBe(expectedKey);
});

it.each([
  ['136', '136'],
  ['1,,2,136#', '136'],
  ['136,1', '136,1'],
  ['1,2', '1,2'],
])('getExtensionMatchKey(%j) is %j', (extension, expectedKey) => {
  expect(getExtensionMatchKey(extension)).toBe(expectedKey);
});

describe('isServiceNumber', () => {
  it.each([
    '911',
    '9-1-1',
    '112',
    '116 117',
    '888',
    '*67911',
    '123,,4321#',
    '*86',
    '*67',
    '*#06#',
    '#31#',
    '*722025550142',
    '**21*+12025550142#',
  ])('is true for %j', dialedText => {
    expect(isServiceNumber(dialedText)).toBe(true);
  });

  it.each([
    '',
    '-1',
    '555-0142',
    '+12025550142',
    '*672025550142',
    '#31#+442079460142',
    '2025550142,1,136#',
  ])('is false for %j', dialedText => {
    expect(isServiceNumber(dialedText)).toBe(false);
  });
});

import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import {
  e164Schema,
  formatPhoneNumber,
  getExtensionMatchKey,
  getPhoneMatchKey,
  isServiceNumber,
  parsePhoneNumbers,
} from './phoneNumber.ts';

function parseE164s(text, regionCode) {
  return parsePhoneNumbers(text, regionCode).map(({ e164 }) => e164);
}

describe('parsePhoneNumbers', () => {
  describe.each(
    Object.entries({
      'punctuation and labels': [
        ['(202) 555-0142', 'US', '+12025550142'],
        ['202-555-0142, 2nd floor', 'US', '+12025550142'],
        ['202-555-0142; 9-5', 'US', '+12025550142'],
        ['1.202.555.0142', 'US', '+12025550142'],
        ['202/555-0142', 'US', '+12025550142'],
        ['Cell: 202–555–0142 (9-5)', 'US', '+12025550142'],
        ['\u202A+1\u00A0202\u00A0555\u20110142\u202C', 'DE', '+12025550142'],
        ['＋８１ ９０ー１２３４ー５６７８', 'US', '+819012345678'],
        ['٠٥٠١٢٣٤٥٦٧', 'AE', '+971501234567'],
        ['+44 (0)20 7946 0142', 'US', '+442079460142'],
        ['+44 [0] 207 946 0142', 'US', '+442079460142'],
        ['UK +44: 207 946 0142', 'US', '+442079460142'],
        ['0044, 2079460142', 'US', '+442079460142'],
        ['+44_207_946_0142', 'US', '+442079460142'],
        ['202·555·0142', 'US', '+12025550142'],
        ['(+44) 20 7946 0142', 'US', '+442079460142'],
        ['+ (44) 20 7946 0142', 'US', '+442079460142'],
        ['+49 (0) 30/2312/5010', 'US', '+493023125010'],
        ['030 / 23125 - 010', 'DE', '+493023125010'],
        ['2079460142', 'GB', '+442079460142'],
        ['32 12 34 56', 'DK', '+4532123456'],
      ],
      'unrelated digits': [
        ['202-555-0142 9am-5pm', 'US', '+12025550142'],
        ['+43 664 123456 24/7', 'US', '+43664123456'],
        ['+43 664 123456 2nd line', 'US', '+43664123456'],
        ['Tel2 01512 3456789', 'DE', '+4915123456789'],
        ['2. 01512 3456789', 'DE', '+4915123456789'],
        ['32 12 34 56 (new since 2024-03-15)', 'DK', '+4532123456'],
        ['32 12 34 56 fra 22.11.2024', 'DK', '+4532123456'],
        ['202-555-0142 ID: 202 555 0143', 'US', '+12025550142'],
        ['202-555-0142 https://example.com/j/2025550143', 'US', '+12025550142'],
        ['0664123456.0', 'AT', '+43664123456'],
      ],
      'international prefixes': [
        ['+44 tel 207 946 0142', 'US', '+442079460142'],
        ['49 1512 3456789', 'DE', '+4915123456789'],
        ['001 44 20 7946 0142', 'SG', '+442079460142'],
        ['0044 20 7946 0142', 'US', '+442079460142'],
        ['+0044 20 7946 0142', 'US', '+442079460142'],
        ['011 44 20 7946 0142', 'US', '+442079460142'],
        ['0011 44 20 7946 0142', 'AU', '+442079460142'],
        ['001 202 555 0142', 'AU', '+12025550142'],
        ['0044 20 7946 0142', 'JP', '+442079460142'],
      ],
      'caller-ID prefixes': [
        ['*672025550142', 'US', '+12025550142'],
        ['*70,*82 (202) 555-0142', 'US', '+12025550142'],
        ['#31#+442079460142', 'GB', '+442079460142'],
        ['*31#030 23125010', 'DE', '+493023125010'],
        ['141 020 7946 0142', 'GB', '+442079460142'],
        ['141 496 0142', 'GB', '+441414960142'],
        ['18409012345678', 'JP', '+819012345678'],
        ['1831 0491 570 156', 'AU', '+61491570156'],
      ],
      Mexico: [
        ['+52 1 55 5555 0142', 'US', '+525555550142'],
        ['0052 1 55 5555 0142', 'US', '+525555550142'],
        ['044 55 5555 0142', 'MX', '+525555550142'],
        ['045 222 555 0142', 'MX', '+522225550142'],
        ['01 (55) 5555 0142', 'MX', '+525555550142'],
        ['+52 044 55 5555 0142', 'US', '+525555550142'],
      ],
      Argentina: [
        ['011 15 5555-0142', 'AR', '+5491155550142'],
        ['(0351) 15 555-0142', 'AR', '+5493515550142'],
        ['+54 11 15 5555 0142', 'US', '+5491155550142'],
        ['+54 9 11 15 5555 0142', 'US', '+5491155550142'],
        ['11 5555-0142', 'AR', '+541155550142'],
      ],
      Brazil: [
        ['+55 41 8555 0142', 'US', '+5541985550142'],
        ['(041) 9555-0142', 'BR', '+5541995550142'],
        ['0 15 41 98555 0142', 'BR', '+5541985550142'],
        ['0 15 41 8555 0142', 'BR', '+5541985550142'],
        ['+55 41 3555 0142', 'BR', '+554135550142'],
      ],
    }),
  )('%s', (_kind, cases) => {
    it.each(cases)('reads %j in %s as %s', (text, regionCode, expectedE164) => {
      expect(parsePhoneNumbers(text, regionCode)).toEqual([
        { e164: expectedE164 },
      ]);
    });
  });

  it.each([
    ['+1 202 555 0142 x136', '136'],
    ['2025550142X136', '136'],
    ['202-555-0142, Ext. 136', '136'],
    ['202-555-0142 (ext: 136)', '136'],
    ['202-555-0142 ex 136', '136'],
    ['202-555-0142 #136', '136'],
    ['202-555-0142 *136', '136'],
    ['202-555-0142 xt 136', '136'],
    ['202-555-0142 option 2', '2'],
    ['tel:+1-202-555-0142;ext=136', '136'],
    ['202 555 0142 poste 12', '12'],
    ['202 555 0142 DW 12', '12'],
    ['202 555 0142 ramal 12', '12'],
    ['2025550142,136', '136'],
    ['2025550142;136', '136'],
    ['2025550142p136', '136'],
    ['2025550142,,,136', '136'],
    ['2025550142,1,136#', '1,136#'],
    ['2025550142,,2025550143', '2025550143'],
    ['2025550142,2025550143#', '2025550143#'],
  ])('separates %j from its extension %j', (text, expectedExtension) => {
    expect(parsePhoneNumbers(text, 'US')).toEqual([
      { e164: '+12025550142', extension: expectedExtension },
    ]);
  });

  it.each([
    '202-555-0142 / 202-555-0143',
    '202/555-0142/202/555-0143',
    '202-555-0142, 202-555-0143',
    '2025550142;2025550143',
    '202-555-0142 or 202-555-0143',
    '202 555 0142 202 555 0143',
    '202-555-0142 - 202-555-0143',
    '(202) 555-0142 (202) 555-0143',
    '+12025550142+12025550143',
    'C 202-555-0142 W 202-555-0143',
    '202-555-0142 fax 202-555-0143',
    '202-555-0142\n202-555-0143',
  ])('finds both numbers in %j', text => {
    expect(parsePhoneNumbers(text, 'US')).toEqual([
      { e164: '+12025550142' },
      { e164: '+12025550143' },
    ]);
  });

  it('keeps each extension with its own number', () => {
    expect(
      parsePhoneNumbers(
        '202-555-0142 x1 / 202-555-0143 / 202-555-0144 x3',
        'US',
      ),
    ).toEqual([
      { e164: '+12025550142', extension: '1' },
      { e164: '+12025550143' },
      { e164: '+12025550144', extension: '3' },
    ]);
  });

  it('reads a second number in the country of the first', () => {
    expect(parseE164s('+44 20 7946 0142, 020 7946 0143', 'US')).toEqual([
      '+442079460142',
      '+442079460143',
    ]);
  });

  it('omits a second number that is valid in both countries', () => {
    expect(parseE164s('+41 44 555 01 42 / 079 555 01 42', 'FR')).toEqual([
      '+41445550142',
    ]);
  });

  it.each(['030 23125010/11', '030 23125010 / 23125011', '12 / 030 23125010'])(
    'omits the incomplete number in %j',
    text => {
      expect(parseE164s(text, 'DE')).toEqual(['+493023125010']);
    },
  );

  it.each([
    ['', 'US'],
    ['-1', 'US'],
    ['n/a', 'US'],
    ['000-000-0000', 'US'],
    ['555-0142', 'US'],
    ['202-555-01423', 'US'],
    ['2.02555E+09', 'US'],
    ['+999 202 555 0142', 'US'],
    ['+999/202 555 0142', 'US'],
    ['+44 (202) 555-0142', 'US'],
    ['087 555 0142', 'US'],
    ['23125010', 'DE'],
    ['116117', 'DE'],
    ['888', 'FR'],
    ['15 5555-0142', 'AR'],
    ['98555-0142', 'BR'],
    ['4.4207946E+11', 'DK'],
    ['971 50 123 4567', 'DE'],
    ['0034 612 34 56 78', 'SG'],
    ['0045 34 41 23 45', 'BR'],
  ])('finds no number in %j in %s', (text, regionCode) => {
    expect(parsePhoneNumbers(text, regionCode)).toEqual([]);
  });

  it.each(['formatNational', 'formatInternational', 'getURI'])(
    'reads the %s form of a mobile number of every country',
    formatName => {
      const misreadCountries = getCountries().filter(country => {
        const example = getExampleNumber(country, mobileExamples);
        const numbers = parseE164s(example[formatName](), country);
        return numbers.join() !== example.number;
      });

      expect(misreadCountries).toEqual([]);
    },
  );

  it('returns only E.164 numbers for any text', () => {
    const fragment = fc.constantFrom(
      ...'+*#,;/() -xp019',
      '2025550142',
      '030 23125010',
      '+55 41',
    );
    fc.assert(
      fc.property(
        fc.string({ unit: fragment }),
        fc.constantFrom('US', 'DE', 'BR'),
        (text, regionCode) => {
          const invalidNumbers = parseE164s(text, regionCode).filter(
            e164 => !e164Schema.safeParse(e164).success,
          );

          expect(invalidNumbers).toEqual([]);
        },
      ),
    );
  });
});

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

it.each([
  ['+12025550142', '(202) 555-0142'],
  ['+442079460142', '+44 20 7946 0142'],
  ['555-0142', '555-0142'],
])('formatPhoneNumber shows %j in the US as %j', (phone, expectedText) => {
  expect(formatPhoneNumber(phone, 'US')).toBe(expectedText);
});

import fc from 'fast-check';
import { parseAddress } from './address';
import { parseCells } from './cells';
import { hexOf, hsvOf, parseHex } from './color';
import { formatPin, parsePlace } from './coordinates';
import { formatDuration, LONGEST_SECONDS, parseDuration } from './duration';
import { parseNumber, parsePositiveNumber } from './number';

const holds = (values, check) =>
  fc.assert(
    fc.property(values, value => void check(value)),
    { seed: 4, numRuns: 500 },
  );
const outcome = parsed => parsed.problem ?? parsed.value;

describe('numbers', () => {
  test.each([
    ['18', 18],
    [' ١٨ ', 18],
    ['۱۲٫۵', 12.5],
    ['١٬٢٥٠', 1250],
    ['１２', 12],
    ['\u200f−3', -3],
    ['-0', 0],
    ['2,5', 2.5],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['7.', 7],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1\u00a0250', 1250],
    ['1,250,000', 1250000],
    ['1,250', 'unclearComma'],
    ['', 'notNumber'],
    ['1e3', 'notNumber'],
    ['1,2,3', 'notNumber'],
    ['12 plates', 'notNumber'],
    ['1234567890123', 'numberTooLarge'],
  ])('%j is %s', (typed, expected) => expect(outcome(parseNumber(typed, '.'))).toBe(expected));

  test.each([
    ['1.250', 1250],
    ['1,250', 1.25],
    ['1.25', 1.25],
    ['1.250,5', 1250.5],
  ])('%j is %s where a comma marks decimals', (typed, expected) =>
    expect(outcome(parseNumber(typed, ','))).toBe(expected),
  );

  test('a step is more than zero', () => {
    expect(['0', '-1', '0,5'].map(typed => outcome(parsePositiveNumber(typed, '.')))).toEqual([
      'notPositive',
      'notPositive',
      0.5,
    ]);
  });
});

describe('lengths of time', () => {
  test.each([
    ['12', 720],
    ['12:30', 750],
    ['١٢:٣٠', 750],
    ['1:02:03', 3723],
    ['90:00', 5400],
    ['90s', 90],
    ['1H 30m', 5400],
    ['1h30', 5400],
    ['2m30', 150],
    ['1,5 hours', 5400],
    ['٥ دقائق', 300],
    ['90 ثانية', 90],
    ['', 'notDuration'],
    ['1:75', 'notDuration'],
    ['-5', 'notDuration'],
    ['0', 'durationOutOfRange'],
    ['100h', 'durationOutOfRange'],
  ])('%j is %s', (typed, expected) => expect(outcome(parseDuration(typed))).toBe(expected));

  test('what is shown reads back', () =>
    holds(fc.integer({ min: 1, max: LONGEST_SECONDS }), value =>
      expect(parseDuration(formatDuration(value))).toEqual({ value }),
    ));
});

describe('colours', () => {
  test.each([
    ['#abc', '#aabbcc'],
    [' 8A9A7B', '#8a9a7b'],
    ['#٠٠٠;', '#000000'],
    ['#abcd', 'notColor'],
    ['sage', 'notColor'],
  ])('%j is %s', (typed, expected) => expect(outcome(parseHex(typed))).toBe(expected));

  test('the picker keeps any colour exactly', () =>
    holds(fc.stringMatching(/^#[0-9a-f]{6}$/), hex => expect(hexOf(hsvOf(hex))).toBe(hex)));
});

describe('places', () => {
  test.each([
    '51.1789, -1.8262',
    '(51.1789,−1.8262)',
    '51,1789 -1,8262',
    '51,1789, -1,8262',
    '51,1789;-1,8262',
    '٥١٫١٧٨٩، -١٫٨٢٦٢',
    '51.1789° N, 1.8262° W',
    '1.8262w 51.1789n',
    `51°10'44.04"N 1°49'34.32"W`,
    '51º 10′ 44.04″ N, 1º 49′ 34.32″ W',
    `51°10’44.04”, -1°49’34.32”`,
    'N 51 10.734 W 1 49.572',
    'geo:51.1789,-1.8262',
    'https://maps.apple.com/?ll=51.1789,-1.8262',
    'https://www.google.com/maps/search/?api=1&query=51.1789%2C-1.8262',
    'google.com/maps/search/51.1789,+-1.8262',
  ])('reads %j', typed =>
    expect(parsePlace(typed)).toEqual({ value: { pin: [51.1789, -1.8262] } }),
  );

  test.each([
    'https://www.google.com/maps/@51.1789,-1.8262,17.5z',
    'https://www.google.com/maps/place/Gate/@51.17,-1.83,17z/data=!8m2!3d51.1789!4d-1.8262!16s',
    'https://www.openstreetmap.org/#map=17/51.1789/-1.8262',
  ])('takes the pin and the zoom from %s', typed =>
    expect(parsePlace(typed)).toEqual({ value: { pin: [51.1789, -1.8262], zoom: 17 } }),
  );

  test.each([
    ['Stonehenge', 'notCoordinates'],
    ['51.1789', 'notCoordinates'],
    ['51,5,7', 'notCoordinates'],
    ['51N 2S', 'notCoordinates'],
    ['91, 0', 'coordinatesOutOfRange'],
    [`51°61'N 1°W`, 'coordinatesOutOfRange'],
    ['https://maps.app.goo.gl/abc', 'addressWithoutCoordinates'],
  ])('refuses %j as %s', (typed, problem) => expect(parsePlace(typed)).toEqual({ problem }));

  test('what is shown reads back', () => {
    const degrees = most =>
      fc.integer({ min: -most * 1e6, max: most * 1e6 }).map(millionths => millionths / 1e6);
    holds(fc.tuple(degrees(90), degrees(180)), pin =>
      expect(parsePlace(formatPin(pin))).toEqual({ value: { pin } }),
    );
  });
});

describe('addresses', () => {
  test.each([
    ['example.com', 'https://example.com', 'example.com'],
    [' WWW.Example.com:8080/a b ', 'https://WWW.Example.com:8080/a%20b', 'example.com'],
    ['HTTP://localhost:3000/@me', 'http://localhost:3000/@me', 'localhost'],
    ['https://bank.example@other.example/', 'https://bank.example@other.example/', 'other.example'],
    [
      'https://other.example\\@bank.example',
      'https://other.example\\@bank.example',
      'other.example',
    ],
    ['مثال.مصر', 'https://مثال.مصر', 'مثال.مصر'],
    ['ines.duarte@example.com', 'mailto:ines.duarte@example.com', 'ines.duarte@example.com'],
    ['+٤٤ 20 7946-0000', 'tel:+442079460000', '+44 20 7946-0000'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000', '+44 (0)20 7946 0000'],
    ['0011 61 2 1234 5678', 'tel:001161212345678', '0011 61 2 1234 5678'],
    ['tel:112', 'tel:112', '112'],
  ])('%j opens %s', (typed, href, target) =>
    expect(parseAddress(typed)).toMatchObject({ href, target }),
  );

  test.each([
    '',
    'two words',
    ' JavaScript:alert(1)',
    'javascript://example.com/%0aalert(1)',
    'data:text/html,a@b',
    'file:///etc/hosts',
    'intent://example.com',
    'com.app://open',
  ])('%j does not open', typed => expect(parseAddress(typed)).toBeUndefined());

  test('nothing opens with another scheme', () => {
    const pieces = fc.constantFrom(
      'javascript',
      'http',
      'tel',
      'mailto',
      ':',
      '//',
      'a.com',
      '@',
      ' ',
      '\n',
      '12345',
    );
    holds(fc.array(pieces, { maxLength: 6 }), typed =>
      expect(parseAddress(typed.join(''))?.href ?? 'none').toMatch(
        /^(none$|https?:\/\/|mailto:|tel:)/,
      ),
    );
  });
});

test.each([
  [
    'a\tb\r\n1\t2\r\n',
    [
      ['a', 'b'],
      ['1', '2'],
    ],
  ],
  ['a\t"two\nlines, ""so"""\tc', [['a', 'two\nlines, "so"', 'c']]],
  [
    '"Big" day\t12"\n"Yes"\t',
    [
      ['"Big" day', '12"'],
      ['"Yes"', ''],
    ],
  ],
])('the cells of %j', (copied, cells) => expect(parseCells(copied)).toEqual(cells));

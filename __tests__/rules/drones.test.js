import { i18n } from '../../src/i18n';
import { repeatFinder, searchDrones } from '../../src/rules/droneMatching';
import { byName } from '../../src/rules/order';
import { droneForm, droneFormValues } from '../../src/rules/validation/drone';

function check(typed) {
  const { value, error } = droneForm.validate({
    ...droneFormValues(),
    name: 'Quad',
    ...typed,
  });
  return error ? i18n.t(error.message) : value;
}

describe('typed weight', () => {
  test.each([
    ...[
      '249',
      '249 g',
      '249g',
      ' 249 G ',
      '249 grams',
      '２４９',
      '0.249 kg',
      '٢٤٩',
      '۲۴۹',
      '२४९',
      '๒๔๙',
      '\u200e249',
      '249 Gramm',
      '249 grammes',
      '249 克',
      '約249グラム',
      '249 г',
      '٢٤٩ غرام',
      'Ca. 249 g',
      'approx. 249 g',
      'circa 249 gr.',
      '~249g',
      '249.0 g',
    ].map(typed => [typed, 249]),
    ...[
      '0,9 kg',
      '0.9kg',
      '.9 KG',
      '0,9000 kg',
      '٠٫٩ كغ',
      '0.9 公斤',
      '0,9 Kilogramm',
      '0.9㎏',
    ].map(typed => [typed, 900]),
    ...[
      '1050',
      '1.050',
      '1,050',
      '1 050',
      '1,050 kg',
      '1\u00a0050 g',
      '1\u202f050',
      "1'050",
    ].map(typed => [typed, 1050]),
    ['1.005 kg', 1005],
    ['١٬٠٥٠', 1050],
    ['Ca. 377 g', 377],
    ['377 Gramm', 377],
    ['\u200b', null],
    ['', null],
    ['  ', null],
    ['0', 0],
    ['25000', 25000],
    ['25 kg', 25000],
  ])('%j is %j g', (weightGrams, grams) => {
    expect(check({ weightGrams }).weightGrams).toBe(grams);
  });

  test.each(['0.249', '0,9', '249.5', '1.0', '1.5 g', '1.050,5'])(
    '%j asks for whole grams',
    weightGrams => {
      expect(check({ weightGrams })).toBe('Enter whole grams, or add kg');
    },
  );

  test.each([
    '25001',
    '-1',
    '\u22121',
    '25.001 kg',
    '1 050 kg',
    '1.000.000',
    '0.2495 kg',
  ])('%j names the range and unit', weightGrams => {
    expect(check({ weightGrams })).toBe(
      'Enter a weight from 0 to 25000 g (25 kg), in whole grams',
    );
  });

  test.each([
    '1e3',
    '0x10',
    '<249',
    '2 lb',
    '9 oz',
    '249 mg',
    'under 249 g',
    '249-250',
    'kg',
    '2 49',
  ])('%j asks for one number', weightGrams => {
    expect(check({ weightGrams })).toBe(
      'Enter one number in g or kg, such as 249 g',
    );
  });
});

describe('text', () => {
  test('is trimmed, and blank optional fields become null', () => {
    expect(
      check({
        name: '  Quad ',
        manufacturer: ' \t',
        model: ' M3 ',
        notes: '\n',
      }),
    ).toEqual({
      name: 'Quad',
      manufacturer: null,
      model: 'M3',
      serialNumber: null,
      registrationMark: null,
      weightGrams: null,
      notes: null,
    });
  });

  test.each([
    '',
    '   ',
    '\u200b',
    '\u202d \u202c',
    '\u3164',
    '\u2800',
    '\ufe0f',
  ])('name %j is refused', name => {
    expect(check({ name })).toBe('Enter a name');
  });

  test.each([
    ['name', 60],
    ['manufacturer', 100],
    ['model', 100],
    ['serialNumber', 100],
    ['registrationMark', 100],
    ['notes', 2000],
  ])('%s holds %i code points', (field, limit) => {
    for (const letter of ['a', '🚁']) {
      expect(check({ [field]: letter.repeat(limit) })[field]).toBe(
        letter.repeat(limit),
      );
      expect(check({ [field]: letter.repeat(limit + 1) })).toBe(
        `Use at most ${limit} characters`,
      );
    }
  });
});

const drone = (name, more) => ({
  id: name,
  createdAt: '',
  name,
  model: null,
  serialNumber: null,
  registrationMark: null,
  ...more,
});

test('drones sort naturally, with letter case ignored', () => {
  const names = ['Drone 10', 'zephyr', 'drone 2', 'Éclair', 'Drone 1', 'alpha'];
  expect(
    names
      .map(name => drone(name))
      .sort(byName)
      .map(({ name }) => name),
  ).toEqual(['alpha', 'Drone 1', 'drone 2', 'Drone 10', 'Éclair', 'zephyr']);
});

test('a repeated serial is found whatever its case, spaces and hyphens, and a blank one never is', () => {
  const find = repeatFinder([
    drone('Mini', { serialNumber: '1581F-45 AB' }),
    drone('Survey Quad'),
  ]);
  expect(find.serialNumber(' 1581f45-ab').name).toBe('Mini');
  expect(find.serialNumber('1581F45AC')).toBeUndefined();
  expect(find.serialNumber(' - ')).toBeUndefined();
  expect(find.name(' survey  QUAD ').name).toBe('Survey Quad');
});

test.each([
  ['1581F6Z9C239B003\u200b', true],
  ['1581F6Z9C239B003G64B', true],
  ['１５８１F6Z9\u2011C239B003', true],
  ['6Z9C239B003', true],
  ['Z9C239B003', false],
  ['1581F6Z9C239B004', false],
])('serial %j repeats 1581F6Z9C239B003: %j', (typed, repeats) => {
  const find = repeatFinder([
    drone('Mini', { serialNumber: '1581F6Z9C239B003' }),
    drone('Toy', { serialNumber: '1581' }),
  ]);
  expect(find.serialNumber(typed)?.name).toBe(repeats ? 'Mini' : undefined);
});

test.each([
  ['eclair', ['Éclair']],
  ['MAVIC 3', ['Éclair']],
  ['ab12', ['Scout']],
  ['deu-x', ['Scout']],
  ['(', []],
  ['  ', ['Éclair', 'Scout']],
])('search for %j finds %j', (query, names) => {
  const fleet = [
    drone('Éclair', { model: 'Mavic 3' }),
    drone('Scout', { serialNumber: 'AB-12', registrationMark: 'DEUx9' }),
  ];
  expect(searchDrones(fleet, query).map(({ name }) => name)).toEqual(names);
});

describe('search in a fleet whose serials all hold an 8', () => {
  const fleet = [
    drone('Backup for drone 8'),
    drone('Drone 1', { serialNumber: '1581F6Z9C238', manufacturer: 'DJI' }),
    drone('Drone 2', { serialNumber: '1581F8AB', manufacturer: 'Autel' }),
    drone('Drone 3', { registrationMark: 'FIN87', manufacturer: 'dji' }),
    drone('Drone 8'),
    drone('Drone 80'),
  ];

  test.each([
    ['Drone 8', ['Drone 8', 'Drone 80', 'Backup for drone 8']],
    ['drone ٨\u200b', ['Drone 8', 'Drone 80', 'Backup for drone 8']],
    ['8', ['Backup for drone 8', 'Drone 8', 'Drone 80']],
    ['DJI', ['Drone 1', 'Drone 3']],
    ['dji 3', ['Drone 3']],
    ['15', ['Drone 1', 'Drone 2']],
    ['c238', ['Drone 1']],
    ['F8 AB', ['Drone 2']],
  ])('%j finds %j', (query, names) => {
    expect(searchDrones(fleet, query).map(({ name }) => name)).toEqual(names);
  });
});

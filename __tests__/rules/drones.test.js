import { i18n } from '../../src/i18n';
import { repeatFinder, searchDrones } from '../../src/rules/droneMatching';
import { withoutSecretPart } from '../../src/rules/operatorNumber';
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
    ].map(typed => [typed, 249]),
    ...['0,9 kg', '0.9kg', '.9 KG', '0,9000 kg'].map(typed => [typed, 900]),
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
    ['', null],
    ['  ', null],
    ['0', 0],
    ['25000', 25000],
    ['25 kg', 25000],
  ])('%j is %j g', (weightGrams, grams) => {
    expect(check({ weightGrams }).weightGrams).toBe(grams);
  });

  test.each(['0.249', '0,9', '249.5', '1.0', '1.5 g'])(
    '%j asks for whole grams',
    weightGrams => {
      expect(check({ weightGrams })).toBe('Enter whole grams, or add kg');
    },
  );

  test.each([
    '25001',
    '-1',
    '1e3',
    '0x10',
    '<249',
    '2 lb',
    '25.001 kg',
    '1 050 kg',
    '1.050,5',
    'kg',
    '1.000.000',
    '2 49',
    '0.2495 kg',
  ])('%j names the range and unit', weightGrams => {
    expect(check({ weightGrams })).toBe(
      'Enter a weight from 0 to 25000 g (25 kg), in whole grams',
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

  test.each(['', '   '])('name %j is refused', name => {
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

test.each([
  ['FIN87astrdge12k8-xyz', 'FIN87astrdge12k8'],
  [' fin87ASTRDGE12k8-XY1 ', 'fin87ASTRDGE12k8'],
  ['FIN87astrdge12k8 – xyz', 'FIN87astrdge12k8'],
  ['FIN87astrdge12k8', null],
  ['OP-12345', null],
  ['GBR-OP-9WM5CGTWGC37', null],
  ['FA3X7K9P2M', null],
])('the public part of %j is %j', (typed, publicPart) => {
  expect(withoutSecretPart(typed)).toBe(publicPart);
});

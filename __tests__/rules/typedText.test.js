import fc from 'fast-check';
import { i18n } from '../../src/i18n';
import { withoutSecretPart } from '../../src/rules/operatorNumber';
import { checklistForm } from '../../src/rules/validation/checklist';
import { droneForm } from '../../src/rules/validation/drone';
import { operatorForm } from '../../src/rules/validation/operator';
import { reminderForm } from '../../src/rules/validation/reminder';

const SEED = 14;

function check(form, typed) {
  const { value, error } = form.validate(typed, {
    context: { today: '2027-03-10' },
  });
  return error ? i18n.t(error.message) : value;
}

const checkLead = defaultLeadDays =>
  check(reminderForm, { remindersEnabled: true, defaultLeadDays });

describe('the secret part', () => {
  test.each([
    ['FIN87astrdge12k8-xyz', 'FIN87astrdge12k8'],
    [' fin87ASTRDGE12k8-XY1 ', 'fin87ASTRDGE12k8'],
    ['FIN87astrdge12k8xyz', 'FIN87astrdge12k8'],
    ['FIN87ASTRDGE12K8XYZ', 'FIN87ASTRDGE12K8'],
    ['FIN87astrdge12k8 xyz', 'FIN87astrdge12k8'],
    ['FIN87astrdge12k8\u2013xyz', 'FIN87astrdge12k8'],
    ['FIN87astrdge12k8 – xyz', 'FIN87astrdge12k8'],
    ['FIN87astrdge12k8 (xyz)', 'FIN87astrdge12k8'],
    ['FIN8 7ast rdge 12k8/xyz', 'FIN87astrdge12k8'],
    ['GBR gc284pmztcrt l 2ot', 'GBRgc284pmztcrtl'],
    ['GBR-gc284pmztcrt-l-2ot', 'GBR-gc284pmztcrt-l'],
    ['\u202dFIN87astrdge12k8-xyz\u202c', 'FIN87astrdge12k8'],
    ['DEU87astrdge12kc-xyz', 'DEU87astrdge12kc'],
    ['e-ID: DEU87astrdge12kc-xyz', 'e-ID: DEU87astrdge12kc'],
    ['eIDFIN87astrdge12k8-xyz', 'eIDFIN87astrdge12k8'],
    ['👩‍✈️ – FIN87astrdge12k8-xyz – ２７', '👩‍✈️ – FIN87astrdge12k8 – ２７'],
    [
      'FIN87astrdge12k8-xyz, DEU87astrdge12kc-abc',
      'FIN87astrdge12k8, DEU87astrdge12kc',
    ],
  ])('%j is offered as %j', (typed, offer) => {
    expect(withoutSecretPart(typed)).toBe(offer);
  });

  test.each([
    'FIN87astrdge12k8',
    'FIN87astrdge12k9xyz',
    'FIN87astrdge12k8 pdf',
    'FIN87astrdge12kc-2027',
    'OP-12345',
    'GBR-OP-9WM5CGTWGC37',
    'FA3X7K9P2M',
    'Operator certificate',
  ])('%j has none', typed => {
    expect(withoutSecretPart(typed)).toBeNull();
  });

  test('without its hyphen, a number is caught for exactly one of the 36 check digits', () => {
    const SIGNS = [...'0123456789abcdefghijklmnopqrstuvwxyz'];
    const signs = length =>
      fc.string({
        unit: fc.constantFrom(...SIGNS),
        minLength: length,
        maxLength: length,
      });
    const gap = fc.constantFrom('', ' ', '.', '_', ' / ');
    fc.assert(
      fc.property(signs(12), signs(3), gap, (body, secret, between) => {
        const offers = SIGNS.map(digit =>
          withoutSecretPart(['NLD', body, digit, secret].join(between)),
        ).filter(Boolean);
        expect(offers).toEqual([expect.stringMatching(`^NLD${body}.$`)]);
      }),
      { seed: SEED },
    );
  });
});

describe('the operator ID', () => {
  test.each([
    ['\u202dFA3X7K9P2M\u202c', 'FA3X7K9P2M'],
    ['GBR\u2011OP\u20119WM5CGTWGC37', 'GBR-OP-9WM5CGTWGC37'],
    ['ＪＵ１２３４５６７ＡＢＣ', 'JU1234567ABC'],
    ['ＯＰー１２３', 'OP-123'],
    [' op-12345\n', 'op-12345'],
  ])('%j is saved as %j', (idText, saved) => {
    expect(check(operatorForm, { idText }).idText).toBe(saved);
  });

  test.each(['\u200b', 'A\u200bB', 'OP 123', 'ÖP-123', 'A'.repeat(41)])(
    '%j is refused',
    idText => {
      expect(check(operatorForm, { idText })).toMatch(/^Use 3 to 40/);
    },
  );
});

test.each([
  ['2569-03-01', 'Check the year'],
  ['1448-09-01', 'Check the year'],
  ['0027-03-01', 'Check the year'],
  ['2127-03-11', 'Check the year'],
  ['1927-03-09', 'Check the year'],
  ['2027-02-30', 'Enter a real date'],
  ['2127-03-10', { idText: 'OP-1', expiryDate: '2127-03-10' }],
  ['1927-03-10', { idText: 'OP-1', expiryDate: '1927-03-10' }],
])('the date %s gives %j', (expiryDate, result) => {
  expect(check(operatorForm, { idText: 'OP-1', expiryDate })).toEqual(result);
});

test.each(['٣٠', '۳۰', '३०', '３０', '\u200e30', '30 Tage', '30天'])(
  'a lead of %j is 30 days',
  defaultLeadDays => {
    expect(checkLead(defaultLeadDays)).toMatchObject({
      defaultLeadDays: 30,
    });
  },
);

test.each(['\u200b', '2 weeks', '٩١'])(
  'a lead of %j is refused',
  defaultLeadDays => {
    expect(checkLead(defaultLeadDays)).toBe(
      'Enter a whole number of days from 1 to 90',
    );
  },
);

test('a checklist name or item with nothing visible is blank', () => {
  const draft = (name, text) => ({ name, items: [{ itemId: null, text }] });
  expect(check(checklistForm, draft('\u200b', 'Props'))).toBe(
    i18n.t('checklist.problems.nameRequired'),
  );
  expect(check(checklistForm, draft('Daily', '\u2060 \u00ad'))).toBe(
    i18n.t('checklist.problems.itemRequired'),
  );
});

test('names and notes are kept as typed, and are null with nothing visible', () => {
  const words = 'Ｑuad² – 👩‍✈️ ٣ می\u200cخواهم';
  expect(
    check(droneForm, {
      name: words,
      notes: words,
      model: '\u200b',
      serialNumber: '\u200e',
    }),
  ).toMatchObject({
    name: words,
    notes: words,
    model: null,
    serialNumber: null,
  });
});

test('invisible characters, other dashes and other digits never change what is saved', () => {
  const invisible = fc.string({
    unit: fc.constantFrom(
      ...'\u00ad\u061c\u200b\u200c\u200d\u200e\u200f\u202a\u202c\u202d\u2060\u2066\u2069\ufeff\u{e0041}',
    ),
    maxLength: 2,
  });
  const lookAlikes = sign => {
    if (sign === '-') {
      return [...'-\u2010\u2011\u2012\u2013\u2014\u2015\u2212\ufe63\uff0d'];
    }
    return /\d/.test(sign)
      ? [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10].map(zero =>
          String.fromCharCode(zero + Number(sign)),
        )
      : [sign];
  };
  const pasted = plain =>
    fc
      .tuple(
        invisible,
        ...[...plain].flatMap(sign => [
          fc.constantFrom(...lookAlikes(sign)),
          invisible,
        ]),
      )
      .map(parts => [plain, parts.join('')]);
  const codes = fc.oneof(
    fc.stringMatching(/^[A-Za-z0-9-]{1,42}$/),
    fc.constantFrom('FIN87astrdge12k8-xyz', 'GBR-gc284pmztcrt-l-2ot'),
  );
  const numbers = fc.stringMatching(/^-?\d{1,3}([.,]\d{1,3})?( kg| g)?$/);
  const saved = (code, number) => [
    check(operatorForm, { idText: code }),
    check(droneForm, {
      name: 'Quad',
      serialNumber: code,
      registrationMark: code,
    }),
    check(droneForm, { name: 'Quad', weightGrams: number }),
    checkLead(number),
    withoutSecretPart(code),
  ];
  fc.assert(
    fc.property(codes.chain(pasted), numbers.chain(pasted), (code, number) => {
      expect(saved(code[1], number[1])).toEqual(saved(code[0], number[0]));
    }),
    { seed: SEED, numRuns: 300 },
  );
});

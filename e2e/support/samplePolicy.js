const { makePdf } = require('./files');

const NAVY = '0.07 0.2 0.36';
const GREY = '0.38 0.43 0.5';

const box = (colour, ...place) => `${colour} rg ${place.join(' ')} re f`;
const words = (colour, size, x, y, text) =>
  `${colour} rg BT /F ${size} Tf ${x} ${y} Td (${text}) Tj ET`;

const FACTS = [
  ['Policy number', 'EM-2026-004217'],
  ['Policyholder', 'Example Surveys Ltd'],
  ['Aircraft', 'Kestrel K4, serial K4X20O0318'],
  ['Period of cover', '29 March 2026 to 28 March 2027'],
  ['Limit of liability', 'EUR 1,500,000 per occurrence'],
  ['Territory', 'European Union and EFTA'],
];

const letterhead = title => [
  box(NAVY, 0, 732, 595, 110),
  words('0.6 0.85 0.9', 15, 48, 800, 'EXAMPLE MUTUAL'),
  words('1 1 1', 28, 48, 760, title),
];

/** Grey lines that stand for small print. */
const smallPrint = (top, count) =>
  Array.from({ length: count }, (_, line) =>
    box('0.82 0.84 0.87', 48, top - 22 * line, line % 5 === 4 ? 300 : 499, 7),
  );

const certificate = () => [
  ...letterhead('Certificate of drone insurance'),
  ...FACTS.flatMap(([label, value], row) => [
    words(GREY, 16, 48, 690 - 42 * row, label),
    words(NAVY, 18, 220, 690 - 42 * row, value),
    box('0.85 0.87 0.9', 48, 675 - 42 * row, 499, 1),
  ]),
  ...smallPrint(420, 15),
];

/** A made-up insurer's three-page policy. */
const samplePolicy = () =>
  makePdf({
    name: 'liability-policy.pdf',
    pages: 3,
    draw: page =>
      (page === 1
        ? certificate()
        : [
            ...letterhead(`Conditions, part ${page - 1}`),
            ...smallPrint(690, 28),
          ]
      ).join('\n'),
  });

module.exports = { samplePolicy };

export const ODD_NAMES = [
  '🚁 Heli 👩‍✈️',
  'Éloïse’s Größe Å',
  'طائرة بدون طيار',
  'רחפן 2',
  `"Quoted" 'twice' \\n`,
  '<b>Bold</b> &amp;',
  "'); DROP TABLE DRONES; --",
  '{{count}} $t(common.save)',
  '[1, {"json": null}]',
  '007',
  '🚁'.repeat(60),
];

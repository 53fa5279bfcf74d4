const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { packBackup, restoreBackup } = require('./backups');
const { makePdf, makePng, sha256 } = require('./files');
const { goToTab, openWallet } = require('./flows');
const { samplePolicy } = require('./samplePolicy');

/** The day on which the sample documents have the statuses that their comments name. */
const SAMPLE_NOW = '2027-03-10T11:00:00Z';
const STAMP = '2027-03-01T10:00:00.000Z';

const record = fields => ({
  id: randomUUID(),
  createdAt: STAMP,
  updatedAt: STAMP,
  ...fields,
});

function sampleRecords({ troubled }) {
  const drones = [
    {
      name: 'Survey quad',
      manufacturer: 'Kestrel',
      model: 'K4',
      serialNumber: 'K4X20O0318',
      registrationMark: 'UAS-20417',
      weightGrams: 895,
    },
    {
      name: 'Travel mini',
      model: 'Wren 2',
      registrationMark: 'UAS-20418',
      notes: 'Spare propellers are in the lid of the case.',
    },
    {
      name: 'Thermal hexacopter',
      model: 'Heron T6',
      registrationMark: 'UAS-31552',
    },
    ...(troubled ? [2, 3, 4, 5, 6, 10] : []).map(number => ({
      name: `Trainer ${number}`,
    })),
  ].map(record);
  const [survey, travel, thermal] = drones.map(({ id }) => id);

  const papers = [
    // Expiring
    {
      title: 'Third-party liability',
      type: 'insurance',
      droneId: survey,
      issuer: 'Example Mutual',
      referenceNumber: 'EM-2026-004217',
      issueDate: '2026-03-29',
      expiryDate: '2027-03-28',
      file: samplePolicy(),
    },
    // Expired
    {
      title: 'Hull insurance',
      type: 'insurance',
      droneId: thermal,
      expiryDate: '2027-02-14',
    },
    // Valid
    {
      title: 'Aircraft registration',
      type: 'registration',
      droneId: survey,
      expiryDate: '2028-06-30',
    },
    {
      title: 'Travel cover',
      type: 'insurance',
      droneId: travel,
      expiryDate: '2027-11-02',
    },
    {
      title: 'Remote pilot certificate',
      type: 'pilot_licence',
      expiryDate: '2030-05-17',
      file: makePng(),
    },
    // Validity not confirmed
    { title: 'Operations manual', type: 'other', droneId: survey },
    ...(troubled
      ? [
          {
            title: 'Lost permit',
            type: 'other',
            droneId: travel,
            expiryDate: '2027-09-01',
            lost: true,
          },
          {
            title: 'Damaged scan',
            type: 'operator_certificate',
            issueDate: '2027-04-01',
            file: { ...makePdf(), buffer: Buffer.from('%PDF-1.4 cut short') },
          },
          {
            title: 'Old fleet policy',
            type: 'insurance',
            expiryDate: '2027-12-31',
          },
        ]
      : []),
  ].map(paper => ({ file: makePdf({ text: paper.title }), ...paper }));

  const template = record({ name: 'Before take-off' });
  const items = [
    'Propellers are tight',
    'Batteries are charged',
    'Return-to-home altitude is above the highest obstacle nearby',
  ].map((text, position) =>
    record({ templateId: template.id, position, text }),
  );

  return {
    buffers: papers.filter(({ lost }) => !lost).map(({ file }) => file.buffer),
    records: {
      drones,
      documents: papers.map(({ file, lost: _lost, ...paper }) =>
        record({
          ...paper,
          fileName: file.name,
          mimeType: file.mimeType,
          fileSize: file.buffer.length,
          fileHash: sha256(file.buffer),
        }),
      ),
      operatorId: record({ idText: 'OP-7KQ2M9X4TB', expiryDate: '2028-01-31' }),
      templates: [template],
      items,
      runs: [],
    },
  };
}

/** A made-up wallet as a backup's bytes. A `troubled` one adds many drones and every kind of fault. */
function sampleBackup({ troubled = false } = {}) {
  return fs.readFileSync(
    packBackup(sampleRecords({ troubled }), { createdAt: STAMP }),
  );
}

/** Opens the app on the sample's day and restores it. Ends on Home, and gives the backup. */
async function openSampleWallet(page, options) {
  const backup = sampleBackup(options);
  await page.clock.install({ time: SAMPLE_NOW });
  await openWallet(page);
  await restoreBackup(page, backup);
  await goToTab(page, 'Home');
  return backup;
}

module.exports = { openSampleWallet };

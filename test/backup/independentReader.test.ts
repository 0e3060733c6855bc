// The reader follows docs/backup-format.md and shares no code with the app.
import { Buffer } from 'node:buffer';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { createTestContext } from '../createTestContext';
import { FIXTURE_PASSWORD, readFixture } from '../fixtures/readFixture';
import { exportBytes, restoreBytes } from './backupSteps';

function openEnvelope(key, name, envelope) {
  const decipher = createDecipheriv('aes-256-gcm', key, envelope.subarray(0, 12));
  decipher.setAAD(Buffer.from(name));
  decipher.setAuthTag(envelope.subarray(-16));
  return new Uint8Array(
    Buffer.concat([decipher.update(envelope.subarray(12, -16)), decipher.final()]),
  );
}

function deriveKey(password, { salt, iterationCount, passwordVerifier }) {
  const saltBytes = Buffer.from(salt, 'base64');
  const key = pbkdf2Sync(password.normalize('NFC'), saltBytes, iterationCount, 32, 'sha256');
  openEnvelope(key, 'passwordVerifier', Buffer.from(passwordVerifier, 'base64'));
  return key;
}

function readBackup(bytes, password) {
  const entries = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(entries['manifest.json']));
  const key = manifest.encrypted && deriveKey(password, manifest.encryption);
  const readEntry = name => (key ? openEnvelope(key, name, entries[name]) : entries[name]);

  const records = JSON.parse(strFromU8(readEntry('data.json')));
  const fields = records.flatMap(record => (record.kind === 'category' ? record.fields : []));
  const getLabel = fieldId => fields.find(field => field.id === fieldId).label;
  const items = records
    .filter(record => record.kind === 'item')
    .map(({ values }) =>
      Object.fromEntries(Object.entries(values).map(([id, value]) => [getLabel(id), value])),
    );
  return { manifest, items, readPhoto: ({ id }) => readEntry(`photos/${id}.jpg`) };
}

async function exportFixtureAgain() {
  const context = await createTestContext();
  await restoreBytes(context, readFixture('backup-v1.ist'));
  return exportBytes(context, { password: FIXTURE_PASSWORD });
}

describe.each([
  ['the plain fixture', async () => readFixture('backup-v1.ist')],
  ['the encrypted fixture', async () => readFixture('backup-v1-encrypted.ist')],
  ['a new encrypted export', exportFixtureAgain],
])('an independent reader of %s', (_, loadBytes) => {
  let backup;
  beforeAll(async () => {
    backup = readBackup(await loadBytes(), FIXTURE_PASSWORD);
  });

  it('reads the manifest', () => {
    expect(backup.manifest).toMatchObject({
      formatVersion: 1,
      createdAt: '2027-01-09T12:00:00.000Z',
      counts: { categories: 2, items: 2, photos: 2 },
    });
  });

  it('reads values', () => {
    expect(backup.items[0]).toMatchObject({
      Title: { type: 'text', valueText: 'Guji 원두 珈琲豆' },
      Tags: { type: 'tags', valueList: ['filter', '선물'] },
      Price: { type: 'amount', valueNumber: '12.5', valueCurrency: 'EUR' },
      Weight: { type: 'number', valueNumber: '0.25' },
      Expiry: { type: 'alertDate', valueDate: '2027-03-01', alertOffsetsDays: [0, 7] },
      Opened: { type: 'switch', valueBool: true },
    });
  });

  it('reads photos', () => {
    expect(backup.items[0].Photos.photos.map(backup.readPhoto)).toEqual([
      readFixture('photo-1.jpg'),
      readFixture('photo-2.jpg'),
    ]);
  });
});

import { randomUUID } from 'node:crypto';

import { POLICY } from '../../../core/test/custody/world';

export const PASSWORD = 'correct horse battery';
export const SEAL = 'S-0001';

export const COMPANY = {
  id: randomUUID(),
  name: 'Test Agency',
  licenseNo: 'LIC-1001',
  timeZone: 'America/Chicago',
  reportTime: '07:00',
  address: null,
  deaNumber: null,
  setup: 'general',
  policy: POLICY,
  createdAt: new Date().toISOString(),
};

const row = (fields) => ({ id: randomUUID(), companyId: COMPANY.id, ...fields });

export const VAULT = row({
  name: 'HQ vault',
  type: 'vault',
  active: true,
  deaNumber: null,
  address: null,
  countEveryHours: null,
  par: [],
});
export const VENDOR = row({
  name: 'Test Wholesale',
  registrationNo: 'RW1234563',
  contactRole: 'Order desk',
  address: null,
});
export const DRUG = row({
  name: 'Fentanyl',
  concentration: '100 mcg/2 mL',
  schedule: 'II',
  packageBarcode: '',
  barcodes: [],
  form: 'vial',
  amountPerUnit: 100,
  amountUnit: 'mcg',
  volumeMl: 2,
  recalls: [],
});

const person = (fields) =>
  row({ unitId: VAULT.id, photoUrl: null, active: true, deletedAt: null, ...fields });
export const ADMIN = person({
  name: 'Avery Admin',
  role: 'admin',
  userId: 'aadmin',
  badge: 'AAAA-2222-AAAA',
});
export const MEDIC = person({
  name: 'Morgan Medic',
  role: 'field',
  userId: 'mmedic',
  badge: 'MMMM-3333-MMMM',
});

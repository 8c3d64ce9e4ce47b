import { afterAll, beforeAll, expect, test } from 'vitest';

import { type Agency, arrangeAgency, enrolPerson } from './support/agency';
import { fileForm } from './support/client';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Agency;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeAgency(server);
  await agency.addUnit({ name: 'Station 1' });
});
afterAll(() => server.stop());

const preview = (file: string | Buffer, { admin } = agency) =>
  admin.post('/staff/import/preview', fileForm(file));
const CLEAN = 'name,role,unit\n"Núñez, José",field,Station 1\nKim Lee,admin,\n';

test.each(
  Object.entries({
    'a clean file': CLEAN,
    'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    semicolons: 'name;role;unit\nNúñez, José;field;Station 1\nKim Lee;admin;',
    tabs: 'name\trole\tunit\nNúñez, José\tfield\tStation 1\nKim Lee\tadmin',
    'another order and case':
      'UNIT,Shift,Role,Name\nSTATION 1,B,Field,"Núñez, José"\n,A,ADMIN,Kim Lee',
    'the role labels that the app shows': CLEAN.replace('field', 'Field staff').replace(
      'admin',
      'Administrator',
    ),
    'stray spaces':
      ' role , name ,unit\nfield , "Núñez, José" ,Station\u00a0 1\nadmin,  Kim  Lee , ',
    'a title and empty rows': `Roster, January\n,,\n${CLEAN.replaceAll('\n', '\n\n,,\n')}`,
    'a million empty rows': CLEAN + ',,\r\n'.repeat(1_000_000),
    'a repeated header': CLEAN.replace('Kim', 'Name,Role,Unit\nKim'),
  }),
)('reads %s', async (_how, file) => {
  expect((await preview(file)).body).toMatchObject({
    rows: [
      { name: 'Núñez, José', role: 'field', unit: 'Station 1' },
      { name: 'Kim Lee', role: 'admin', unit: '' },
    ],
    errors: [],
  });
});

test.each([
  ['a missing column', 'name,role\nKim Lee,admin', /no column headed "unit"/],
  ['a doubled column', 'name,role,unit,Name\n', /more than one column headed "name"/],
  ['a workbook', Buffer.from('PK\x03\x04\x14\x00'), /workbook.*CSV UTF-8/],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), /not UTF-8.*CSV UTF-8/],
  ['UTF-16', Buffer.from('name,role,unit', 'utf16le'), /not UTF-8/],
  ['an unclosed quote', `${CLEAN}"Sam,field,\nAl,field,`, /Row 4 has a quotation mark/],
  ['an empty file', '', /empty/],
  ['a header alone', 'name,role,unit\n', /no rows/],
  ['too many rows', CLEAN + 'Al,field,\n'.repeat(5000), /more than 5000 rows/],
])('names the cause for %s', async (_what, file, message) => {
  const { status, body } = await preview(file);
  expect(status).toBe(422);
  expect(body.message).toMatch(message);
});

test('reports bad rows by line, points out namesakes, and creates the rest', async () => {
  const own = await arrangeAgency(server);
  const unit = await own.addUnit({ name: 'Medic 7' });
  const { body } = await preview(
    [
      'name,role,unit,userId',
      'Ana One,field,Medic 7,anaone1',
      'Bo Two,field,Station 1,',
      'Cy Three,chief,Medic 7,',
      'Di Four,field,Medic 7,ANAONE1',
      `Ed Five,field,Medic 7,${agency.admin.userId}`,
      ',field,Medic 7,',
      'Seven, Gus,field,Medic 7,gusseven',
      'Hal Eight,field,Medic 7,h8',
      'avery admin,admin,,',
    ].join('\n'),
    own,
  );
  expect(body.errors.map(({ line, message }) => `${line} ${message}`)).toEqual([
    '3 Unknown unit "Station 1"',
    '4 The role must be admin or field, not "chief"',
    '5 The user ID "ANAONE1" is already taken',
    `6 The user ID "${agency.admin.userId}" is already taken`,
    '7 The name is missing',
    expect.stringMatching(/^8 This row has more cells/),
    '9 User ID: Use 6 to 12 letters or digits',
  ]);
  expect(body.rows).toMatchObject([
    { line: 2, exists: false },
    { line: 10, exists: true },
  ]);
  expect((await own.admin.read('/staff')).rows).toHaveLength(1);

  const rows = [...body.rows, { line: 11, name: 'Late Entry', role: 'field', unit: 'Nowhere' }];
  const { created, errors } = await own.admin.create('/staff/import', { rows });
  expect(errors).toEqual([{ line: 11, message: 'Unknown unit "Nowhere"' }]);
  expect(created).toMatchObject([
    { userId: 'anaone1', unitId: unit.id },
    { role: 'admin', unitId: null },
  ]);
  expect((await (await enrolPerson(server.url, created[0])).read('/account')).name).toBe('Ana One');
});

test('a batch sent again creates nobody twice and gives the same credentials', async () => {
  const own = await arrangeAgency(server);
  await own.addUnit({ name: 'Station 1' });
  const { rows } = (await preview(CLEAN, own)).body;
  const send = () => own.admin.create('/staff/import', { rows });

  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  await enrolPerson(server.url, first.created[0]);
  expect(await send()).toMatchObject({ created: [first.created[1]], errors: [{ line: 2 }] });
  expect((await own.admin.read('/staff')).rows).toHaveLength(3);
});

test('2,000 people of one name each get their own user ID, password and badge', async () => {
  const own = await arrangeAgency(server);
  const { rows } = (await preview(`name,role,unit\n${'李 明,field,\n'.repeat(2000)}`, own)).body;
  const { created } = await own.admin.create('/staff/import', { rows });
  for (const field of ['userId', 'temporaryPassword', 'badge']) {
    expect(new Set(created.map((person) => person[field])).size).toBe(2000);
  }
  expect(created.filter(({ userId }) => !/^\w{6,12}$/.test(userId))).toEqual([]);
});

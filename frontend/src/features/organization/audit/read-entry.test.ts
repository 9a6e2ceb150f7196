import { readEntry } from './read-entry';

const id = '0198c0de-0000-7000-8000-000000000001';

it.each([
  ['Sales: name, parentId', 'Sales', ['field:name', 'field:parentId']],
  ['Tier 2: night: name', 'Tier 2: night', ['field:name']],
  ['imEnabled=false', '', ['field:imEnabled']],
  ['sales', 'sales', []],
  ['Mail: smtpHost', 'Mail', [undefined]],
  ['', '', []],
])('reads the detail "%s"', (detail, name, keys) => {
  const read = readEntry({ subject: `/employees/${id}/lines`, detail });
  expect(read).toMatchObject({ what: 'what:/employees/lines', id, name });
  expect(read.fields.map(({ key }) => key)).toEqual(keys);
});

import fc from 'fast-check';
import { csvChunks } from './csv-export';
import { readDate, RememberingZone } from './dates';
import { readNumber, spellNumber } from './numbers';
import { planReading } from './reading-plan';
import { markDuplicates, rowChecker } from './rows';
import { readTable } from './table';

const columns: any[] = [
  { key: 'name', label: 'Name', aliases: ['Full name', '姓名'], required: true },
  { key: 'phone', label: 'Phone', type: 'phone' },
  { key: 'tags', label: 'Tags', type: 'list' },
  { key: 'since', label: 'Since', type: 'day' },
  { key: 'amount', label: 'Amount', type: 'number' },
  { key: 'stage', label: 'Stage', choices: { in_progress: ['处理中'], open: [] } },
];
const rules = { columns, check: (cells) => ({ value: cells }), keysOf: (row) => [row.name] };

async function read(file: string | Buffer, chosen: any = {}) {
  const table = await readTable(Buffer.from(file), columns, chosen.encoding);
  const { options, questions } = planReading(table, columns, chosen);
  const rows = table.rows.map(rowChecker(rules, table.headings, options, 'Asia/Shanghai'));
  return { questions, rows, values: rows.map(({ row }) => row) };
}

const CLEAN = 'Name,Tags,Since\n"Núñez, Ana","vip, new",2027-01-31\n李雷,,2027-02-01\n';
const EXPECTED = [
  { name: 'Núñez, Ana', tags: ['vip', 'new'], since: '2027-01-31' },
  { name: '李雷', since: '2027-02-01' },
];

describe('a file as people save it', () => {
  it.each<[string, string | Buffer]>([
    ['clean', CLEAN],
    ['UTF-8 with a byte-order mark', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
    ['a title above', `Name\n\nExported, today\n${CLEAN}`],
    ['empty rows and a total', `\n${CLEAN.replace('李', ',,\n  \n---,---,---\n李')}Total,,\n\n`],
    ['semicolons', 'sep=;\n姓名;TAGS;since\nNúñez, Ana;vip, new;31.01.2027\n李雷;N/A;01.02.2027'],
    ['tabs', 'Since\tTags\tfull_name\n1/31/27\tvip;new\tNúñez, Ana\n2/1/27\t\t李雷'],
    ['spaces', 'Name , Tags, Since\n"Núñez, Ana", "vip|new", 31 Jan 2027\n李雷 , , 2027年2月1日'],
  ])('%s', async (_, file) => {
    expect(await read(file)).toMatchObject({ questions: [], values: EXPECTED });
  });

  it('keeps commas in a file of one column whole, when quoted', async () => {
    expect((await read('Name\n"Li, Lei"\nAna')).values).toEqual([
      { name: 'Li, Lei' },
      { name: 'Ana' },
    ]);
  });

  it('asks for the encoding rather than storing garbled names', async () => {
    const file = Buffer.from('Name\nNúñez', 'latin1');
    expect((await read(file)).questions).toMatchObject([{ code: 'encoding', params: { row: 2 } }]);
    expect((await read(file, { encoding: 'windows-1252' })).values).toEqual([{ name: 'Núñez' }]);
  });

  it('names an ambiguous date or number, and follows the answer', async () => {
    const file = 'Name;Since;Amount\nAna;01/02/2027;1.234';
    expect((await read(file)).questions).toMatchObject([
      { code: 'dateOrder', params: { row: 2, value: '01/02/2027' } },
      { code: 'decimalMark', params: { row: 2, value: '1.234' } },
    ]);
    expect((await read(file, { dateOrder: 'monthFirst', decimalMark: 'comma' })).values).toEqual([
      { name: 'Ana', since: '2027-01-02', amount: 1234 },
    ]);
  });

  it('asks for a required column that no heading names', async () => {
    const file = 'Report\nWer,Wo\nAna,Bonn';
    expect((await read(file)).questions).toMatchObject([{ code: 'missingColumn' }]);
    expect((await read(file, { mapping: { name: 0 } })).values).toEqual([{ name: 'Ana' }]);
  });

  it('reports problems by the row that a spreadsheet shows', async () => {
    const { rows } = await read(
      'Title\nName,Phone,Stage\n"A\nB",1,In Progress\n\n,2,\nC,8.6138E+12,\nD,4,won\nE,5,open,6',
    );
    expect(rows[0].row.stage).toBe('in_progress');
    expect(rows.flatMap((row) => row.problems).map((p) => [p.row, p.column, p.code])).toEqual([
      [5, 'Name', 'required'],
      [6, 'Phone', 'shortenedNumber'],
      [7, 'Stage', 'unknownChoice'],
      [8, null, 'extraCells'],
    ]);
  });

  it('marks repeats of stored and earlier rows', async () => {
    const { rows } = await read('Name\nAna\nBo\nBo');
    markDuplicates(rows, ['Ana']);
    expect(rows.map((row) => row.outcome)).toEqual(['duplicates', 'added', 'duplicates']);
  });

  it.each([
    ['', /no rows/],
    ['Name,Phone\n', /no rows/],
    ['Name,Phone\nAna,1\n"Bo,2\nCy,3', /row 3 is never closed/],
    ['PK\x03\x04', /workbook/],
    [`Name${',x'.repeat(300)}\nAna`, /at most 200 columns/],
  ])('refuses unreadable file %# with the cause', (file, cause) =>
    expect(read(file)).rejects.toThrow(cause),
  );
});

describe('dates', () => {
  it.each([
    '2027-01-31T07:30:00Z',
    '2027-01-31 15:30',
    '2027-01-31 08:30:00 +0100',
    '2027-01-31T13:00:00.000+05:30',
    '1/31/2027 3:30 PM',
    '2027/1/31 下午3:30',
    'Sunday, January 31st, 2027 at 7:30 am UTC',
    '31-Jan-27 15:30',
    '46418.645833',
    '1801380600',
    '1801380600000',
  ])('reads %s', (spelling) => {
    expect(readDate(spelling, 'Asia/Shanghai').toUTC().toISO()).toBe('2027-01-31T07:30:00.000Z');
  });

  it.each(['2027-02-30', '31/31/2027', '01/02/2027', 'soon', '3 Foo 2027', '15:30', '2027'])(
    'refuses %s',
    (spelling) => expect(readDate(spelling, 'UTC')).toBeUndefined(),
  );
});

describe('numbers', () => {
  it.each(['-1234.5', '-1,234.50', '-1.234,5', '−1 234,5', '(1,234.5)', '$1234.5-'])(
    'reads %s',
    (spelling) => expect(readNumber(spelling)).toBe(-1234.5),
  );

  it('reads back what it spells', () => {
    const thousandths = fc.integer().map((count) => count / 1000);
    fc.assert(
      fc.property(
        fc.oneof(thousandths, fc.double({ noNaN: true, noDefaultInfinity: true })),
        (n) => readNumber(spellNumber(n)) === n,
      ),
    );
  });
});

describe('export', () => {
  const exported = async (items) => {
    const withValues = columns.map((column) => ({ ...column, value: (item) => item[column.key] }));
    let file = '';
    for await (const chunk of csvChunks(withValues, [items])) file += chunk;
    return file;
  };

  it('keeps a spreadsheet from running text', async () => {
    expect(await exported([{ name: '=SUM(A1)', phone: '+4930123', amount: -2 }])).toContain(
      `"'=SUM(A1)","'+4930123",,,"-2"`,
    );
  });

  it('round-trips through import', async () => {
    const pieces = [...`=+-@'",;|\t a李😀#`, 'N/A', 'null'];
    const words = (units) =>
      fc
        .string({ unit: fc.constantFrom(...units), minLength: 1, maxLength: 6 })
        .map((text) => text.trim())
        .filter(Boolean);
    const item = fc.record({
      name: words([...pieces, '\n']),
      tags: fc.uniqueArray(words(pieces), { minLength: 1, maxLength: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(item, { minLength: 1, maxLength: 4 }), async (items) => {
        expect((await read(await exported(items))).values).toEqual(items);
      }),
      { numRuns: 300 },
    );
  });
});

it('reads times around a change of the clocks as the zone itself does', () => {
  const names = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'UTC'];
  for (const name of names) {
    const zone = new RememberingZone(name);
    for (const day of ['2025-03-30', '2025-04-06', '2025-09-07', '2025-10-05', '2025-10-26']) {
      for (const time of ['00:30', '01:45', '02:15', '03:30', '12:00', '23:30']) {
        expect(+readDate(`${day} ${time}`, zone)).toBe(+readDate(`${day} ${time}`, name));
      }
    }
  }
});

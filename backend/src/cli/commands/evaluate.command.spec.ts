import { Command } from 'commander';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addEvaluateCommands } from './evaluate.command';

const folder = mkdtempSync(join(tmpdir(), 'evaluate-'));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

async function evaluate(subject: string, train: object[], test: object[], ...flags: string[]) {
  const files = Object.entries({ train, test }).flatMap(([name, lines]) => {
    const text = lines.map((line) => JSON.stringify(line)).join('\r\n\r\n');
    writeFileSync(join(folder, name), `\uFEFF${text}`);
    return [`--${name}`, join(folder, name)];
  });
  const write = jest.spyOn(process.stdout, 'write').mockReturnValue(true).mockClear();
  const program = new Command();
  addEvaluateCommands(program);
  await program.parseAsync([subject, 'evaluate', ...files, ...flags], { from: 'user' });
  return String(write.mock.calls[0][0])
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const TRAIN = [
  { text: 'I want a refund', intent: 'a' },
  { text: 'Where is my parcel', intent: 'b' },
];
const TEST = [
  { text: 'refund please', intent: 'a' },
  { text: 'sing a song', intent: null },
];

it("prints the bot's figures, or a line for each test line", async () => {
  expect(await evaluate('bot', TRAIN, TEST)).toMatchObject([{ accuracy: 1, outOfScopeRecall: 1 }]);
  const [known, unknown] = await evaluate('bot', TRAIN, TEST, '--each');
  expect(known).toEqual({ intent: 'a', confidence: expect.any(Number) });
  expect(unknown.intent).not.toBeNull();
  expect(unknown.confidence).toBeLessThan(0.5);
});

it("prints the suggestions' recall", async () => {
  const turns = [
    { from: 'customer', text: 'Is there parking?' },
    { from: 'agent', text: 'Yes, behind the shop.' },
  ];
  expect(await evaluate('suggestions', [{ turns }], [{ turns }])).toMatchObject([{ recallAt3: 1 }]);
});

it('names a line of the wrong shape', async () => {
  await expect(evaluate('bot', [TRAIN[0], { question: 'x' }], TEST)).rejects.toThrow(
    'line 3: expected',
  );
});

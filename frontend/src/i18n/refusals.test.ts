import { TICKET_FIELD_TYPES } from '@contact-center/contract/ticket-fields';
import i18next from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { ApiError } from '@/api/errors';
import { commonT } from './common';
import chinese from './refusals.zh';

/** Tests, and the command line, whose messages the app never shows. */
const NOT_SERVED = /\.spec\.ts$|testing[/\\]|run-stack\.ts$|config[/\\]settings\.ts$/;
/** These take the code first, but have no declaration of their own that says so. */
const CURRIED = 'unauthorized forbidden conflict tooLarge invalid tooMany refusal'.split(' ');
/** Codes that are put together or looked up, and so are never written out where they are used. */
const COMPUTED = [
  ...TICKET_FIELD_TYPES.map((type) => `bad_field_${type}`),
  ...['not_found', 'too_many_requests', 'refused'],
];

function serverNodes(): ts.Node[] {
  const nodes: ts.Node[] = [];
  const visit = (node: ts.Node) => void (nodes.push(node), ts.forEachChild(node, visit));
  for (const folder of ['backend', 'contract'].map((name) =>
    join(__dirname, '../../..', name, 'src'),
  )) {
    for (const name of readdirSync(folder, { recursive: true }) as string[]) {
      if (!name.endsWith('.ts') || NOT_SERVED.test(name)) continue;
      const text = readFileSync(join(folder, name), 'utf8');
      visit(ts.createSourceFile(name, text, ts.ScriptTarget.Latest, true));
    }
  }
  return nodes;
}

/** Every text passed as a function's `code`, or written as `code` beside a `message`. */
function refusalCodes(): Set<string> {
  const nodes = serverNodes();
  const codePlaces = new Set(CURRIED.map((name) => `${name}:0`));
  for (const node of nodes.filter(ts.isParameter)) {
    if (node.name.getText() !== 'code') continue;
    const { name } = (ts.isArrowFunction(node.parent) ? node.parent.parent : node.parent) as any;
    codePlaces.add(`${name?.getText()}:${node.parent.parameters.indexOf(node)}`);
  }
  const isCode = (text: ts.StringLiteral) => {
    const { parent } = text;
    if (ts.isCallExpression(parent)) {
      return codePlaces.has(`${parent.expression.getText()}:${parent.arguments.indexOf(text)}`);
    }
    return (
      ts.isPropertyAssignment(parent) &&
      parent.name.getText() === 'code' &&
      parent.parent.properties.some(({ name }) => name?.getText() === 'message')
    );
  };
  const written = nodes.filter(ts.isStringLiteral).filter(isCode);
  // Functions are known by name alone, and a namesake may take a sentence.
  const words = written.map(({ text }) => text).filter((text) => !text.includes(' '));
  return new Set([...words, ...COMPUTED]);
}

it('has Chinese for every refusal of the server and the forms, and for nothing else', () => {
  const codes = refusalCodes();
  expect({
    missing: [...codes].filter((code) => !(code in chinese)),
    unused: Object.keys(chinese).filter((code) => !codes.has(code)),
  }).toEqual({ missing: [], unused: [] });
});

it('does not take a lost connection for a refusal with the same code', async () => {
  await i18next.changeLanguage('zh');
  const lost = new ApiError(0, { code: 'unreachable', message: commonT('unreachable') });
  expect(lost.message).toContain('网络');
  expect(new ApiError(422, { code: 'unreachable', message: '' }).message).toBe(chinese.unreachable);
});

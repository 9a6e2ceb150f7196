import fc from 'fast-check';
import { mentionedIn, triggerAtEnd } from './triggers';

const people = [
  { id: 'ana', name: 'Ana' },
  { id: 'lee', name: 'Ana Lee' },
  { id: 'wang', name: '王芳' },
];

it.each([
  ['@Ana Lee, look', ['lee']],
  ['@ana and @Ana', ['ana']],
  ['请@王芳看一下', ['wang']],
  ['mail bob@Ana.example or @Anastasia', []],
])('reads the mentions in %s', (text, ids) => {
  expect(mentionedIn(text, people)).toEqual(ids);
});

it.each(['see https://a.example/b', 'and/or', '/hi there', 'nothing'])(
  'finds no trigger in %s',
  (text) => {
    expect(triggerAtEnd(text, '/')).toBeNull();
  },
);

it('replaces only the trigger, whatever comes before it', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, body) => {
      expect(triggerAtEnd(`${before} /Re`, '/').complete(body)).toBe(`${before} ${body}`);
    }),
  );
});

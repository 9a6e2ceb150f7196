import { readDetail } from './details';

it.each([
  ['name', 'My name is Maria de la Cruz.', 'Maria de la Cruz'],
  ['name', '我叫李雷', '李雷'],
  ['name', 'where is my order', undefined],
  ['name', 'Why?', undefined],
  ['email', 'sure, Ana.B@Example.co.uk.', 'ana.b@example.co.uk'],
  ['email', 'ana@example', undefined],
  ['phone', 'call +44 (20) 7946-0958 please', '+442079460958'],
  ['phone', '１３８００１３８０００', '13800138000'],
  ['phone', '12345', undefined],
  ['orderNumber', 'it is #AB-1042, I think', 'AB-1042'],
  ['orderNumber', '订单号是88231', '88231'],
  ['orderNumber', 'no idea', undefined],
])('reads %s from "%s"', (kind, text, expected) => {
  expect(readDetail(kind as any, text)).toBe(expected);
});

import fc from 'fast-check';
import { useServer } from '../../testing/test-server';
import { numberEndings, searchQuery, searchVector, wholeWordsQuery } from './tokens';

const server = useServer();

async function finds(text: string, query: string, toQuery = searchQuery): Promise<boolean> {
  const { rows } = await server.database.pool.query('select $1::tsvector @@ $2::tsquery found', [
    searchVector(text),
    toQuery(query),
  ]);
  return rows[0].found;
}

describe('search', () => {
  it.each([
    ['请问怎么申请退款？', '退款', true],
    ['请问怎么申请退款？', '款', true],
    ['请问怎么申请退款？', '退货', false],
    ['注文をキャンセルしたい', 'ｷｬﾝｾﾙ', true],
    ['환불을 원합니다', '환불', true],
    ['订单A123还没到', 'a123', true],
    ['Où est mon Café ?', 'CAFE ou', true],
    ['My refund is late', 'refund lat', true],
    ['My refund is late', 'refund parcel', false],
    ["it's o'clock \\ & | !", "o'clock & !", true],
    [numberEndings('+14155550123'), '5550', true],
  ])('in %s, finds %s: %s', async (text, query, expected) => {
    expect(await finds(text, query)).toBe(expected);
  });

  it('finds any text by itself', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
        fc.pre(searchQuery(text) !== undefined);
        expect(await finds(text, text)).toBe(true);
      }),
    ));

  it('loses no match by leaving out the word that is being typed', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (start) => {
        const typed = `${start} refu`;
        fc.pre(wholeWordsQuery(typed) !== undefined);
        expect(await finds(`${typed}nd`, typed, wholeWordsQuery)).toBe(true);
      }),
    ));
});

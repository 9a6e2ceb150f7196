import { featuresOf } from './features';
import { pattern } from './patterns';
import { clausesOf } from './words';

/** What is turned down follows these. "My card does not work" turns nothing down. */
const BEFORE = pattern(`
  <(dont|do not|didnt|did not|never|no longer) (really |actually |even )?(want|wanna|need|wish|ask for|asked for|wanted|require)>|
  <(not|never) (asking|looking|interested|trying) (for|about|in|to)>|<no need (to|for)>|<rather not>|
  ^(please |pls )?(dont|do not) (?!know|have|see|understand|remember|recogni|get|think)|
  <no (quiero|necesito|deseo|pedi|busco|me interesa)>|<nao (quero|preciso|desejo|pedi)>|
  <(veux|souhaite|desire) (pas|plus)>|<pas besoin>|<(will|mochte|brauche|wollte) (gar |doch )?(kein|keine|keinen)>|
  <(tidak|gak|nggak|ga|tak) (mau|ingin|perlu|butuh|usah)>|<لا (أريد|أحتاج|أرغب)>|
  (?<![要需想用])(不想要?|不要|不需要|不用|无需|不是要)(?!了)`);

/** What is turned down comes before these. */
const AFTER = pattern(`
  (は|が|も)?(いりません|いらない|要りません|要らない|不要です|必要ありません|必要ない|結構です|たくない|たくありません|しないで)|
  (필요 ?없|원하지 않|원치 않|싶지 않|하지 마|안 ?할)|(不要了|不用了|不需要了)`);

const GERMAN = pattern('<(?:will|mochte|wollte) (.*)<nicht>(.*)');
const NEXT_THOUGHT = pattern(
  '<(but|just|only|because|i|pero|solo|mas|mais|sondern|tapi)>|只是|只想|而是|我要|我想',
);
const REACH = 40;

/** The topic words that a text turns down: "refund" in "I do not want a refund". */
export function declinedTopic(text: string): string[] {
  return clausesOf(text).flatMap((clause) => {
    const before = BEFORE.exec(clause);
    const after = AFTER.exec(clause);
    const declined = before
      ? clause.slice(before.index + before[0].length).split(NEXT_THOUGHT)[0]
      : after
        ? clause.slice(0, after.index).slice(-REACH)
        : GERMAN.exec(clause)?.slice(1).join(' ');
    if (!declined) return [];
    const topic = new Set(featuresOf(clause).topic);
    return featuresOf(declined.slice(0, REACH)).topic.filter((word) => topic.has(word));
  });
}

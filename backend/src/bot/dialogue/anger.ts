import { pattern } from '../engine/patterns';
import { clausesOf } from '../engine/words';

/** Model-written. Swearing, insults and threats; a plain complaint is still a question. */
const ANGRY = pattern(`
  <(fuck[a-z]*|fck[a-z]*|wtf|ffs|bullshit|shitty|shit|assholes?|idiots?|idiotic|morons?|pissed|furious|livid|outraged|outrageous|disgusting|disgraceful|disgrace|pathetic|incompetent|unacceptable|ridiculous|scammers|thieves|useless|stupid)>|
  <(im|i am|so|very|really|extremely|getting) ~1(angry|mad|upset|frustrated|annoyed|fed up)>|<(sick|tired) of (this|you|waiting)>|<(worst|terrible|horrible|awful) (customer )?(service|company|support|experience)>|
  <(sue you|my lawyer|legal action|you suck|this sucks|is a joke|waste of (my )?time)>|
  <(mierda|joder|idiota|estupid[oa]|inutiles|estafadores|inaceptable|furios[oa]|indignad[oa]|pesimo servicio|estoy (muy )?(hart[oa]|enojad[oa]|enfadad[oa])|una verguenza)>|
  <(merda|porra|caralho|palhacada|inaceitavel|um absurdo|pessimo atendimento|revoltad[oa]|uma vergonha)>|
  <(merde|putain|connards?|inadmissible|scandaleux|honteux|furieu(x|se)|en colere|ai marre)>|
  <(scheiss[a-z]*|verdammt|frechheit|unverschamt(heit)?|inakzeptabel|wutend|stinksauer|betruger)>|
  <(bangsat|goblok|bodoh|brengsek|penipu|(sangat|saya) (marah|kecewa|kesal))>|
  他妈的|他媽的|妈的|傻[逼瓜]|混蛋|骗子|騙子|气死|氣死|太过分|太差了|什么破|(真|太|很|是|个)垃圾|垃圾(公司|服务|客服|东西|机器人)|(很|非常|太)生气|我要投诉|
  ふざけ(るな|んな)|最悪|いい加減にし|ムカつく|腹が立|役立たず|
  씨발|시발|짜증|화가 ?나|최악|어이없|
  <(غبي|تبا|نصابين|غاضب|أسوأ خدمة|غير مقبول|مهزلة)>`);

export const soundsAngry = (text: string) =>
  /😡|🤬|🖕/u.test(text) || clausesOf(text).some((clause) => ANGRY.test(clause));

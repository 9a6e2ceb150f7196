import { CUSTOMER_LANGUAGES } from '@contact-center/contract/languages';
import { pattern } from '../engine/patterns';
import { clausesOf } from '../engine/words';
import { PERSON_CUES } from './person-cues';
import { PERSON_PHRASES } from './person-phrases';
import { typoMender } from './typos';

const mend = typoMender(
  `human humain agent person someone somebody operator representative supervisor manager advisor customer
   speak speaking talk talking chatting connect contact contacting transfer escalate support service please
   real live with humano agente persona alguien operador hablar asesor atendente pessoa alguem falar
   conseiller parler quelquun mitarbeiter menschen sprechen verbinden manusia bicara petugas`,
  `humans agents agen agenten agentes personne personal personas persons operators operadora manage managed
   managers manajer adviser advisors woman tall task walk tale tank tak taking walking peak steak sneak spear
   correct contract content contato transfers transfere transfira services read deal meal rear really reale
   like love give five life line lives lived liver wish will width lease customers asesora hablas falta
   falo fala parle parlez pessoal pessoas mitarbeitern verbinde verbindet verbunden age urgent arent`,
);

/** Their words have no spaces between them, or take endings. */
const UNSPACED = ['zh', 'ja', 'ko'];

const LANGUAGES = CUSTOMER_LANGUAGES.map((language) => {
  const { staff, anyone, asks, ignores, padding } = PERSON_PHRASES[language];
  const { people, wishes, stories } = PERSON_CUES[language];
  const anyPerson = `(${staff}|${people})`;
  const expand = (source: string) => source.replaceAll('STAFF', staff).replaceAll('ANYONE', anyone);
  return {
    asks: pattern(expand(asks)),
    ignores: pattern(expand(ignores), 'g'),
    staff: pattern(staff, 'g'),
    mentions: pattern(UNSPACED.includes(language) ? anyPerson : `<${anyPerson}>`),
    wishes: pattern(wishes),
    stories: pattern(stories),
    padding: pattern(`^(${padding}|)$`),
  };
});

type Language = (typeof LANGUAGES)[number];

/** "Agent!", "a human please": nothing but a word for staff and its padding. */
function namesOnlyStaff({ staff, padding }: Language, clause: string): boolean {
  const rest = clause.replace(staff, ' ');
  return rest !== clause && rest.split(' ').every((word) => padding.test(word));
}

const wishesForStaff = ({ mentions, wishes, stories }: Language, clause: string) =>
  mentions.test(clause) && wishes.test(clause) && !stories.test(clause);

/** Each language is tried, as customers do not keep to the one that their browser names. */
export function asksForPerson(text: string): boolean {
  const clauses = clausesOf(text);
  return clauses.some((typed) => {
    const clause = mend(typed);
    if (clause === 'person' || clause === 'support') return clauses.length === 1;
    const kept = LANGUAGES.reduce((rest, { ignores }) => rest.replace(ignores, '#'), clause);
    return LANGUAGES.some(
      (language) =>
        language.asks.test(kept) ||
        namesOnlyStaff(language, kept) ||
        wishesForStaff(language, kept),
    );
  });
}

const DECLINES = pattern(
  '<(dont|not|no|nao|pas|kein|keinen|nicht|tidak|gak|nggak|لا)>|不|无需|别|いりません|いらない|結構|필요 ?없',
);

/** The text without clauses such as "I don't need an agent", or undefined if it has none. */
export function withoutDeclinedPerson(text: string): string | undefined {
  const clauses = clausesOf(text);
  const kept = clauses.map((clause) =>
    LANGUAGES.reduce(
      (rest, { ignores }) => rest.replace(ignores, (found) => (DECLINES.test(found) ? '#' : found)),
      clause,
    ).replace(/^.*#/, ''),
  );
  return kept.join() === clauses.join() ? undefined : kept.join(' ').trim();
}

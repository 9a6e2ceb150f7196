import { PERSON_BUTTON } from '@contact-center/contract/visitor-chat';
import { ANSWER_THRESHOLD, type Match, NO_ANSWER } from '../engine/classifier';
import { clausesOf, jaccard, wordsOf } from '../engine/words';
import { soundsAngry } from './anger';
import { replyLanguage } from './language';
import { Moves } from './moves';
import { asksForPerson, withoutDeclinedPerson } from './person-request';
import { smallTalkOf } from './small-talk';
import type { SmallTalk } from './small-talk-phrases';
import { BUTTON, type Decision, type Knowledge, type Memory, type Turn } from './turn';

const MOST_CHOICES = 3;
/** A runner-up below this is no close call, only noise. */
const LEAST_CHOICE_CONFIDENCE = 0.16;
/** At this confidence an admin's own answer to "hello" wins over the built-in one. */
const TAUGHT_SMALL_TALK = 0.95;
const SAME_WORDING = 0.7;

interface Scene {
  memory: Memory;
  knowledge: Knowledge;
  moves: Moves;
  hurried?: boolean;
}

/** The part of a turn that is a question: "hi", "where is my order?" asks only the second. */
export function questionOf(texts: string[]): string {
  const asking = texts.filter((text) => !smallTalkOf(text));
  return (asking.length > 0 ? asking : texts).join('\n').trim();
}

/** The rules of the dialogue. Pure: the caller sends the replies and carries out the outcome. */
export function decide(memory: Memory, turn: Turn, knowledge: Knowledge): Decision {
  const text = questionOf(turn.texts);
  const buttonId = turn.buttonId ?? typedButton(memory, text);
  const expected = memory.language ?? turn.language;
  // A name, a number or a button's label says nothing of the customer's language.
  const language =
    expected && (buttonId || memory.collecting) ? expected : replyLanguage(text, expected);
  const moves = new Moves(memory, knowledge, language);
  const scene = { memory, knowledge, moves, hurried: turn.hurried };

  if (buttonId ? buttonId === PERSON_BUTTON : turn.texts.some(asksForPerson)) {
    const others = turn.texts.filter((other) => !asksForPerson(other) && !smallTalkOf(other));
    return moves.handOff('asked_for_person', others.join('\n') || openChoice(memory));
  }
  if (turn.unreadable) return moves.handOff('unreadable', text || undefined);
  const pressed = buttonId && onButton(scene, buttonId);
  if (pressed) return pressed;
  if (soundsAngry(text)) return moves.handOff('upset', text);

  const collectingFor = memory.collecting && knowledge.answers.get(memory.collecting.answerId);
  if (collectingFor) {
    const isPleasantry = (other: string) =>
      ['greeting', 'thanks', 'okay', 'yes'].includes(smallTalkOf(other)?.kind ?? '');
    return moves.collect(
      collectingFor,
      turn.texts.filter((other) => !isPleasantry(other)),
    );
  }

  const question = withoutDeclinedPerson(text) ?? text;
  const matches = knowledge.match(question);
  const talk = smallTalkOf(question);
  if (talk) {
    return {
      ...onSmallTalk(scene, talk.kind, matches[0], text),
      tentative: talk.kind === 'greeting',
    };
  }
  return { ...onQuestion(scene, matches, text), tentative: !isConfident(matches[0]) };
}

const isConfident = (match?: Match) => (match?.confidence ?? 0) >= ANSWER_THRESHOLD;

function typedButton({ buttons = [] }: Memory, text: string): string | undefined {
  const typed = clausesOf(text).join(' ');
  return buttons.find(
    ({ label }, at) => typed === String(at + 1) || typed === clausesOf(label).join(' '),
  )?.id;
}

function onButton(scene: Scene, buttonId: string): Decision | undefined {
  const { memory, knowledge, moves } = scene;
  if (buttonId === BUTTON.helped) return moves.resolve();
  if (buttonId === BUTTON.unhelpful) return onUnhelpful(scene);
  if (buttonId === BUTTON.none) return onUnanswered(scene, memory.choiceFor);
  const answer = knowledge.answers.get(buttonId);
  return answer && moves.answer(answer, openChoice(memory) ?? answer.title);
}

const openChoice = ({ buttons, choiceFor }: Memory) =>
  buttons?.some(({ id }) => id === BUTTON.none) ? choiceFor : undefined;

function onUnhelpful({ memory, moves }: Scene): Decision {
  const last = memory.answered?.at(-1);
  const missed = last && { question: last.question, answerId: last.id };
  return moves.handOff('not_helpful', last?.question, missed);
}

const onUnanswered = ({ moves }: Scene, question?: string) =>
  moves.handOff('low_confidence', question, question ? { question } : undefined);

function onSmallTalk(scene: Scene, kind: SmallTalk, best: Match | undefined, text: string) {
  const { memory, knowledge, moves } = scene;
  const askedIfHelped = memory.buttons?.some(({ id }) => id === BUTTON.helped);
  if (kind === 'unhelpful' || kind === 'no') {
    if (openChoice(memory)) return onUnanswered(scene, memory.choiceFor);
    if (askedIfHelped || kind === 'unhelpful') return onUnhelpful(scene);
  }
  const taught = best && best.confidence >= TAUGHT_SMALL_TALK && knowledge.answers.get(best.id);
  if (taught) return moves.answer(taught, text);
  if (kind === 'yes' && askedIfHelped) return moves.resolve();
  const { greeting, welcome, bye, okay } = moves.lines;
  const hello = knowledge.greeting ?? greeting;
  const lines: Partial<Record<SmallTalk, string>> = { greeting: hello, thanks: welcome, bye };
  return moves.say([{ body: lines[kind] ?? (memory.language ? okay : hello) }]);
}

function onQuestion(scene: Scene, matches: Match[], question: string): Decision {
  const { memory, knowledge, moves } = scene;
  const [best] = matches;
  if (best?.negated) return moves.handOff('negated_request', question, { question });
  if (best?.id === NO_ANSWER && isConfident(best)) {
    return moves.handOff('low_confidence', question);
  }
  const answer = best && isConfident(best) && knowledge.answers.get(best.id);
  if (answer) {
    const last = memory.answered?.at(-1);
    if (scene.hurried && last?.id === answer.id && !sameWording(last.question, question)) {
      return moves.say([], { buttons: memory.buttons });
    }
    return wasAsked(memory, answer.id, question)
      ? moves.handOff('repeated_question', question, { question, answerId: answer.id })
      : moves.answer(answer, question);
  }
  const close = matches
    .filter(
      ({ id, confidence }) => confidence >= LEAST_CHOICE_CONFIDENCE && knowledge.answers.has(id),
    )
    .slice(0, MOST_CHOICES);
  const together = close.reduce((sum, { confidence }) => sum + confidence, 0);
  if (together < ANSWER_THRESHOLD || memory.choiceFor) return onUnanswered(scene, question);
  return moves.offerChoice(
    close.flatMap(({ id }) => knowledge.answers.get(id) ?? []),
    question,
  );
}

const sameWording = (a: string, b: string) =>
  jaccard(new Set(wordsOf(a)), new Set(wordsOf(b))) >= SAME_WORDING;

/** The same answer twice running, or an earlier question again in nearly the same words. */
function wasAsked({ answered = [] }: Memory, answerId: string, question: string): boolean {
  return answered.some(
    (earlier, at) =>
      earlier.id === answerId &&
      (at === answered.length - 1 || sameWording(earlier.question, question)),
  );
}

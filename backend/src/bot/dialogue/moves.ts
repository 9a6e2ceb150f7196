import type { BotAnswer, DetailKind } from '@contact-center/contract/bot';
import type { HandoffReason } from '@contact-center/contract/conversations';
import type { CustomerLanguage } from '@contact-center/contract/languages';
import { readDetail } from './details';
import { LINES, type Lines } from './lines';
import { BUTTON, type Decision, type Knowledge, type Memory, type Reply } from './turn';

const REMEMBERED_ANSWERS = 10;
const TRIES_PER_DETAIL = 2;

const APOLOGIES: Partial<Record<HandoffReason, Exclude<keyof Lines, 'ask'>>> = {
  asked_for_person: 'askedForPerson',
  low_confidence: 'cannotAnswer',
  negated_request: 'cannotAnswer',
  not_helpful: 'sorry',
  repeated_question: 'sorry',
  upset: 'sorry',
  unreadable: 'cannotRead',
  details_collected: 'detailsPassed',
};

function sentences(language: CustomerLanguage, ...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(language === 'zh' || language === 'ja' ? '' : ' ');
}

function handoffLine(reason: HandoffReason, language: CustomerLanguage): string {
  const apology = APOLOGIES[reason];
  return sentences(language, apology && LINES[language][apology], LINES[language].whatNext);
}

/** The things that the bot can do in a turn; decide.ts chooses among them. */
export class Moves {
  readonly lines: Lines;

  constructor(
    private readonly memory: Memory,
    private readonly knowledge: Knowledge,
    private readonly language: CustomerLanguage,
  ) {
    this.lines = LINES[language];
  }

  say(replies: Reply[], learned: Memory = {}): Decision {
    const buttons = replies.at(-1)?.buttons;
    return {
      memory: { ...this.memory, language: this.language, buttons, ...learned },
      replies,
      outcome: { kind: 'wait' },
    };
  }

  resolve(): Decision {
    return {
      ...this.say([{ body: this.lines.resolved }], { resolved: true }),
      outcome: { kind: 'resolve' },
    };
  }

  handOff(reason: HandoffReason, question?: string, missed?: Decision['missed']): Decision {
    const { collecting, details } = this.memory;
    const action = collecting && this.knowledge.answers.get(collecting.answerId)?.action;
    return {
      ...this.say([{ body: handoffLine(reason, this.language) }], { collecting: undefined }),
      outcome: {
        kind: 'handoff',
        handoff: { reason, question: collecting?.question ?? question, details },
        departmentId: action?.departmentId,
      },
      missed,
    };
  }

  offerChoice(answers: BotAnswer[], question: string): Decision {
    const buttons = [
      ...answers.map((answer) => this.buttonFor(answer)),
      { id: BUTTON.none, label: this.lines.noneOfThese },
    ];
    return this.say([{ body: this.lines.choose, buttons }], { choiceFor: question });
  }

  answer(answer: BotAnswer, question: string): Decision {
    const body = this.translationOf(answer)?.answer ?? answer.answer;
    const answered = [...(this.memory.answered ?? []), { id: answer.id, question }].slice(
      -REMEMBERED_ANSWERS,
    );
    if (answer.action) {
      const collecting = { answerId: answer.id, question, failures: 0 };
      const next = this.knowing({ answered, collecting }).carryOn(answer);
      return { ...next, replies: [{ body }, ...next.replies] };
    }
    const buttons = [
      ...answer.followUpIds
        .flatMap((id) => this.knowledge.answers.get(id) ?? [])
        .map((followUp) => this.buttonFor(followUp)),
      { id: BUTTON.helped, label: this.lines.helped },
      { id: BUTTON.unhelpful, label: this.lines.didNotHelp },
    ];
    return this.say([{ body, buttons }], { answered });
  }

  /** Reads the details that the answer's action waits for, one from each message. */
  collect(answer: BotAnswer, texts: string[]): Decision {
    const { collecting } = this.memory;
    const details = { ...this.memory.details };
    for (const text of texts) {
      const wanted = answer.action?.collect.find((kind) => !details[kind]);
      const value = wanted && readDetail(wanted, text);
      if (value) details[wanted] = value;
    }
    const progressed = Object.keys(details).length > Object.keys(this.memory.details ?? {}).length;
    const failures = progressed || texts.length === 0 ? 0 : (collecting?.failures ?? 0) + 1;
    const next = this.knowing({ details, collecting: collecting && { ...collecting, failures } });
    return failures >= TRIES_PER_DETAIL ? next.handOff('not_helpful') : next.carryOn(answer);
  }

  /** Asks for the next detail, or acts once none is missing. */
  private carryOn({ action, title }: BotAnswer): Decision {
    const { collecting, details = {} } = this.memory;
    const wanted: DetailKind | undefined = action?.collect.find((kind) => !details[kind]);
    if (wanted) {
      const retry = collecting?.failures ? this.lines.askAgain : undefined;
      return this.say([{ body: sentences(this.language, retry, this.lines.ask[wanted]) }]);
    }
    if (!action || action.type === 'handoff') {
      const decision = this.handOff('details_collected');
      return action?.collect.length
        ? decision
        : { ...decision, replies: [{ body: this.lines.whatNext }] };
    }
    return {
      ...this.say([], { collecting: undefined }),
      outcome: { kind: 'record', action, title, question: collecting?.question ?? title, details },
    };
  }

  private knowing(learned: Memory): Moves {
    return new Moves({ ...this.memory, ...learned }, this.knowledge, this.language);
  }

  private translationOf(answer: BotAnswer) {
    return answer.translations.find(({ language }) => language === this.language);
  }

  private buttonFor(answer: BotAnswer) {
    return { id: answer.id, label: this.translationOf(answer)?.title ?? answer.title };
  }
}

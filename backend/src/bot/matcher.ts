import { Injectable } from '@nestjs/common';
import { SECOND } from '../platform/clock';
import { type Brain, Brains } from './brains';
import { questionOf } from './dialogue/decide';
import { smallTalkOf } from './dialogue/small-talk';
import type { Knowledge } from './dialogue/turn';
import { ANSWER_THRESHOLD, classify, type Match, NO_ANSWER } from './engine/classifier';
import { OwnModel } from './own-model/own-model';
import { within } from './within';

const EMBEDDING_PATIENCE = SECOND;

/** Matches questions to answers: by the built-in model, then by the company's own if unsure. */
@Injectable()
export class Matcher {
  constructor(
    private readonly brains: Brains,
    private readonly ownModel: OwnModel,
  ) {}

  async match(brain: Brain, text: string): Promise<Match[]> {
    const builtIn = this.builtIn(brain, text);
    const [best] = builtIn;
    const unsure = best && best.confidence < ANSWER_THRESHOLD && !best.negated;
    if (!this.ownModel.embeds || !unsure || smallTalkOf(text)) return builtIn;
    const second = await within(EMBEDDING_PATIENCE, this.byMeaning(brain, text));
    return (second?.[0]?.confidence ?? 0) >= ANSWER_THRESHOLD && second ? second : builtIn;
  }

  /** What the dialogue rules need to decide on these messages. */
  async knowledgeFor(brain: Brain, texts: string[]): Promise<Knowledge> {
    const question = questionOf(texts);
    const matches = await this.match(brain, question);
    return {
      answers: brain.answers,
      greeting: brain.greeting,
      match: (text) => (text === question ? matches : this.builtIn(brain, text)),
    };
  }

  private builtIn({ learned, answers }: Brain, text: string): Match[] {
    return classify(learned.model, text).filter(({ id }) => id === NO_ANSWER || answers.has(id));
  }

  private async byMeaning({ learned }: Brain, text: string): Promise<Match[] | undefined> {
    const model = await this.brains.embedded(learned);
    const [embedding] = (model && (await this.ownModel.embed([text.slice(0, 1000)]))) ?? [];
    const fits = model && embedding?.length === model.space.centre.length;
    return fits ? classify(model, text, embedding) : undefined;
  }
}

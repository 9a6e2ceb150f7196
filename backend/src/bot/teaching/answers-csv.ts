import { type BotAnswer, NewBotAnswer } from '@contact-center/contract/bot';
import { CUSTOMER_LANGUAGES } from '@contact-center/contract/languages';
import { validateInput } from '@contact-center/contract/validate';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type Cells, type Column, comparable, type ExportColumn } from '../../imports/columns';
import { csvDownload, everyPage } from '../../imports/csv-export';
import { ImportRegistry } from '../../imports/importer';
import { excerpt } from '@contact-center/contract/text';
import { botAnswers } from '../bot.tables';
import { Answers } from './answers.service';

const COLUMNS: (Column & ExportColumn<BotAnswer>)[] = [
  {
    key: 'title',
    label: 'Title',
    aliases: ['name', 'topic', 'intent', '标题'],
    value: ({ title }) => title,
  },
  {
    key: 'questions',
    label: 'Questions',
    aliases: ['question', 'examples', 'example questions', '问题', '示例问题'],
    type: 'lines',
    required: true,
    value: ({ questions }) => questions,
  },
  {
    key: 'answer',
    label: 'Answer',
    aliases: ['reply', 'response', '答案', '回答'],
    required: true,
    value: ({ answer }) => answer,
  },
  ...CUSTOMER_LANGUAGES.map((language) => ({
    key: `answer_${language}`,
    label: `Answer (${language})`,
    value: ({ translations }: BotAnswer) =>
      translations.find((other) => other.language === language)?.answer,
  })),
];

/** A plain question-and-answer sheet has no titles, so the first question serves. */
function check({ title, questions, answer, ...cells }: Cells) {
  const translations = CUSTOMER_LANGUAGES.map((language) => ({
    language,
    answer: cells[`answer_${language}`],
  })).filter((translation) => translation.answer);
  const first = Array.isArray(questions) ? questions[0] : undefined;
  return validateInput(NewBotAnswer, {
    title: title ?? excerpt(first ?? 'Answer', 80),
    ...{ questions, answer, translations },
  });
}

@Injectable()
export class AnswersCsv implements OnModuleInit {
  constructor(
    private readonly registry: ImportRegistry,
    private readonly answers: Answers,
  ) {}

  onModuleInit(): void {
    const keyOf = ({ title, answer }: Pick<BotAnswer, 'title' | 'answer'>) =>
      `${comparable(title)} ${comparable(answer)}`;
    this.registry.register<NewBotAnswer>({
      kind: 'bot-answers',
      role: 'admin',
      open: ({ orgId }) => ({
        columns: COLUMNS,
        check,
        keysOf: (row) => [keyOf(row)],
        storedKeys: async (db) =>
          (await db.select().from(botAnswers).where(eq(botAnswers.orgId, orgId))).map(keyOf),
        write: async (tx, rows) => {
          await this.answers.beginTeaching(tx, orgId);
          if (rows.length > 0) await this.answers.insert(tx, orgId, rows);
        },
      }),
    });
  }

  download(orgId: string) {
    const pages = everyPage((cursor) => this.answers.list(orgId, { cursor, limit: 100 }));
    return csvDownload('bot-answers.csv', COLUMNS, pages);
  }
}

import type { Command } from 'commander';

interface Files {
  train: string;
  test: string;
}

const print = (values: object[]) =>
  void process.stdout.write(values.map((value) => `${JSON.stringify(value)}\n`).join(''));

const evaluateCommand = (parent: Command, lines: string) =>
  parent
    .command('evaluate')
    .description('Learn from one file, test on another, and print the figures as JSON')
    .requiredOption('--train <file>', lines)
    .requiredOption('--test <file>', lines);

export function addEvaluateCommands(program: Command): void {
  evaluateCommand(program.command('bot').description('Measure the bot'), 'lines of {text, intent}')
    .option('--each', 'print the best entry and its confidence for each test line')
    .action(async ({ train, test, each }: Files & { each?: boolean }) => {
      const { readLabelledLines } = await import('../../bot/evaluation/labelled-lines.js');
      const { predict, score } = await import('../../bot/evaluation/evaluate-bot.js');
      const lines = readLabelledLines(test);
      const { predictions, ...timings } = predict(readLabelledLines(train), lines);
      print(each ? predictions : [{ ...score(lines, predictions), ...timings }]);
    });

  evaluateCommand(
    program.command('suggestions').description('Measure the suggested replies'),
    'lines of {turns: [{from, text}]}',
  ).action(async ({ train, test }: Files) => {
    const { evaluateSuggestions, readDialogues } =
      await import('../../suggestions/engine/evaluate-suggestions.js');
    print([evaluateSuggestions(readDialogues(train), readDialogues(test))]);
  });
}

import type { Command } from 'commander';

export function addStartCommand(program: Command): void {
  program
    .command('start')
    .description('Serve the API, the app and the widget on one port')
    .option('--demo', 'serve a separate sample company')
    .action(async ({ demo = false }: { demo?: boolean }) => {
      const { serve } = await import('../serve.js');
      await serve(demo);
    });
}

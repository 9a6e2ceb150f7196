import type { Command } from 'commander';

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('Write the database and the files to one archive; the server may be running')
    .action(async (file: string) => (await import('../backup/backup.js')).backUp(file));

  program
    .command('restore <file>')
    .description('Fill a new installation from a backup')
    .action(async (file: string) => (await import('../backup/restore.js')).restore(file));
}

import type { Command } from 'commander';

export function addTelephonyCommand(program: Command): void {
  program
    .command('telephony')
    .description('Configure and run Kamailio and rtpengine, which link the server to SIP trunks')
    .requiredOption('--address <ip>', "this machine's address")
    .option('--public-address <ip>', 'the address that carriers and agents see, behind NAT')
    .requiredOption('--carrier <host...>', "the carriers' host names, addresses or ranges")
    .option('--sip-port <port>', 'UDP', '5060')
    .option('--audio-ports <range>', 'UDP; four for each call', '30000-30999')
    .action(async (flags: object) => {
      const { runTelephonyStack } = await import('../../calls/stack/run-stack.js');
      await runTelephonyStack(flags);
    });
}

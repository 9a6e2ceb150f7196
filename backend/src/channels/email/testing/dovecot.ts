import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ImapFlow } from 'imapflow';
import { freePort } from '../../../platform/free-port';

/** Every user name signs in with this, as a password or as an OAuth token. */
export const MAIL_PASSWORD = 'mail-secret';

/** Dovecot will not serve mail as root. */
function account() {
  const who = process.getuid() === 0 ? ['nobody'] : [];
  const id = (flag: string) => execFileSync('id', [flag, ...who], { encoding: 'utf8' }).trim();
  return { user: id('-un'), group: id('-gn'), uid: Number(id('-u')), gid: Number(id('-g')) };
}

function configuration(folder: string, port: number, { user, group, uid, gid }) {
  return `
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
protocols = imap
listen = 127.0.0.1
ssl = no
disable_plaintext_auth = no
auth_mechanisms = plain xoauth2
auth_failure_delay = 0
default_login_user = ${user}
default_internal_user = ${user}
default_internal_group = ${group}
first_valid_uid = 1
mail_location = maildir:~/mail
mail_fsync = never
mail_max_userip_connections = 100
passdb {
  driver = static
  args = password=${MAIL_PASSWORD} nodelay=y
}
userdb {
  driver = static
  args = uid=${uid} gid=${gid} home=${folder}/users/%u
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = 0
  }
}
`;
}

/** Starts Debian's Dovecot on a loopback port, with its files in a temporary folder. */
export async function startDovecot() {
  const owner = account();
  const folder = mkdtempSync(join(tmpdir(), 'dovecot-'));
  const port = await freePort();
  const file = join(folder, 'dovecot.conf');
  chownSync(folder, owner.uid, owner.gid);
  writeFileSync(file, configuration(folder, port, owner));
  const server = spawn('/usr/sbin/dovecot', ['-F', '-c', file], {
    uid: owner.uid,
    gid: owner.gid,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(server, 'spawn');
  const exited = once(server, 'exit');

  async function as<Result>(user: string, use: (client: ImapFlow) => Promise<Result>) {
    const auth = { user, pass: MAIL_PASSWORD };
    const client = new ImapFlow({ host: '127.0.0.1', port, secure: false, auth, logger: false });
    client.on('error', () => undefined);
    await client.connect();
    return use(client).finally(() => client.close());
  }

  while (!(await as('probe', async () => true).catch(() => false))) {
    if (server.exitCode !== null) throw new Error(`Dovecot did not start; see ${folder}/log`);
    await sleep(50);
  }

  return {
    port,
    as,
    deliver: (user: string, ...mails: (string | Buffer)[]) =>
      as(user, async (client) => {
        for (const mail of mails) await client.append('INBOX', mail);
      }),
    async stop() {
      server.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

export type Dovecot = Awaited<ReturnType<typeof startDovecot>>;

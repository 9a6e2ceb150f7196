import { ChannelDirectory } from '../../channels/channel-directory';
import { fitMail } from '../../channels/email/inbound/fit-mail';
import { arrivalOf, messageOf } from '../../channels/email/inbound/arrival';
import { ChannelIntake } from '../../channels/inbound/channel-intake';
import { found } from '../../platform/errors';
import type { Sample } from './sample';

const MAIL = `From: Greta Sample <greta@example.org>
To: help@example.com
Cc: accounts@example.org
Subject: Re: Invoice for order 10517

Thank you. Could you send it again with our VAT number on it?

On 4 January at 09:12, Help <help@example.com> wrote:
> Your invoice is attached.
`;

export const sample: Sample = {
  order: 46,
  async add({ as, app }) {
    const { id } = await as.admin('POST', '/channels', {
      type: 'email',
      name: 'Support mailbox',
      simulated: true,
    });
    const channel = found(await app.get(ChannelDirectory).find(id), 'Channel');
    const arrival = arrivalOf(await fitMail(Buffer.from(MAIL), false), 'help@example.com');
    await app.get(ChannelIntake).receive(channel, [messageOf(arrival, arrival.writer.address)]);
  },
};

import { Injectable } from '@nestjs/common';

/** Lines meant for the operator's eyes, as opposed to logs. */
@Injectable()
export class Terminal {
  print(text: string): void {
    process.stdout.write(`${text}\n`);
  }
}

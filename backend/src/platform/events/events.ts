import { Injectable, SetMetadata, type OnModuleInit } from '@nestjs/common';
import type { Tx } from '../database/database';
import { Handlers } from './handlers';

const ON_EVENT = Symbol('OnEvent');

type EventClass<Event> = new (...args: never[]) => Event;

/** Marks `method(tx, event)` to run inside the transaction that emits the event. */
export function OnEvent<Event extends object>(event: EventClass<Event>) {
  return <Handler extends (tx: Tx, event: Event) => unknown>(
    target: object,
    key: string,
    descriptor: TypedPropertyDescriptor<Handler>,
  ) => void SetMetadata(ON_EVENT, event)(target, key, descriptor);
}

/** How a lower module reaches higher ones. A handler that throws undoes the whole change. */
@Injectable()
export class Events implements OnModuleInit {
  private readonly byClass = new Map<unknown, ((tx: Tx, event: object) => unknown)[]>();

  constructor(private readonly handlers: Handlers) {}

  onModuleInit(): void {
    for (const { mark, call } of this.handlers.markedWith(ON_EVENT)) {
      this.byClass.set(mark, [...(this.byClass.get(mark) ?? []), call]);
    }
  }

  async emit<Event extends object>(tx: Tx, event: Event): Promise<Event> {
    for (const handle of this.byClass.get(event.constructor) ?? []) await handle(tx, event);
    return event;
  }
}

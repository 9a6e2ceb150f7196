/** Emitted before `fromId` is deleted: move everything of theirs to `intoId`. */
export class CustomersMerged {
  constructor(
    readonly orgId: string,
    readonly fromId: string,
    readonly intoId: string,
  ) {}
}

/** Emitted before the customer is deleted: remove everything held on them. */
export class CustomerErased {
  constructor(
    readonly orgId: string,
    readonly customerId: string,
  ) {}
}

/** Each module adds what it holds on the customer to `sections`, under its own name. */
export class CustomerExported {
  readonly sections: Record<string, unknown> = {};

  constructor(
    readonly orgId: string,
    readonly customerId: string,
  ) {}
}

export class CustomerRenamed {
  constructor(
    readonly orgId: string,
    readonly customerId: string,
  ) {}
}

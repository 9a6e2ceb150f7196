export class RoutingChanged {
  constructor(readonly orgId: string) {}
}

import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';

type Method = (...args: unknown[]) => unknown;

/** Finds the providers' methods that a decorator such as `@OnEvent` has marked. */
@Injectable()
export class Handlers {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
  ) {}

  markedWith<Mark>(key: symbol): { mark: Mark; name: string; call: Method }[] {
    const instances = new Set<unknown>(
      this.discovery.getProviders().map(({ instance }) => instance as unknown),
    );
    return [...instances].flatMap((instance) => {
      if (typeof instance !== 'object' || instance === null) return [];
      const prototype = Object.getPrototypeOf(instance) as Record<string, Method> | null;
      return this.scanner.getAllMethodNames(prototype).flatMap((name) => {
        const method = prototype?.[name];
        const mark = method && (Reflect.getMetadata(key, method) as Mark | undefined);
        if (!method || mark === undefined) return [];
        return [
          { mark, name: `${instance.constructor.name}.${name}`, call: method.bind(instance) },
        ];
      });
    });
  }
}

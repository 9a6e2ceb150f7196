import type { AuditAction } from '@contact-center/contract/audit';
import { excerpt } from '@contact-center/contract/text';
import { Injectable, StreamableFile } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { concatMap, type Observable } from 'rxjs';
import { accessOf, type SignedInRequest } from '../../platform/access/decorators';
import { AuditLog } from './audit-log.service';

/** Admins' routes that change nothing that lasts. */
const TRIALS = /\/(test|try|preview|simulat)/;
const SHOWN_VALUES = ['role', 'type'];

function actionOf({ method, path }: SignedInRequest): AuditAction {
  if (method === 'GET') return 'exported';
  if (method === 'DELETE') return path.startsWith('/api/customers/') ? 'erased' : 'deleted';
  return method === 'POST' && !/[0-9a-f]{12}/.test(path) ? 'added' : 'changed';
}

function detailOf(body: unknown, result: unknown): string {
  const { name, label, title } = Object(result) as Record<string, unknown>;
  const fields = Object.entries(Object(body) as object).map(([field, value]: [string, unknown]) =>
    typeof value === 'boolean' || SHOWN_VALUES.includes(field)
      ? `${field}=${JSON.stringify(value)}`
      : field,
  );
  const parts = [name ?? label ?? title, fields.join(', ')];
  return excerpt(
    parts
      .filter((part) => typeof part === 'string' && part)
      .join(': ')
      .replaceAll('\0', ''),
    300,
  );
}

/** Records every change that needs an admin, and every download, so that no new route is missed. */
@Injectable()
export class AuditInterceptor implements NestInterceptor {
  constructor(private readonly log: AuditLog) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const access = accessOf(context);
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const isRead = request.method === 'GET';
    if (access === 'public' || (!isRead && (access !== 'admin' || TRIALS.test(request.path))))
      return next.handle();
    return next.handle().pipe(
      concatMap(async (result: unknown) => {
        if (isRead && !(result instanceof StreamableFile)) return result;
        await this.log.record(request.actor, {
          action: actionOf(request),
          subject: request.path.slice('/api'.length),
          detail: detailOf(request.body, result),
          address: request.ip,
        });
        return result;
      }),
    );
  }
}

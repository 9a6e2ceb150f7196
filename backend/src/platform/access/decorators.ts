import { UUID_PATTERN } from '@contact-center/contract/fields';
import type { Role } from '@contact-center/contract/organization';
import {
  applyDecorators,
  createParamDecorator,
  Param,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import type { Request } from 'express';
import { notFound } from '../errors';
import type { Actor } from './policy';

const ACCESS = Symbol('Access');
export type Access = Role | 'public';

export interface SignedInRequest extends Request {
  actor: Actor;
  sessionId: string;
}

const access = (level: Access) =>
  applyDecorators(SetMetadata(ACCESS, level), ApiExtension('x-access', level));

/** Needs no employee's token. Without this, every route does. */
export const Public = () => access('public');

export const AtLeast = (role: Role) => access(role);

export const accessOf = (context: ExecutionContext) =>
  (Reflect.getMetadata(ACCESS, context.getHandler()) ??
    Reflect.getMetadata(ACCESS, context.getClass()) ??
    'agent') as Access;

const fromRequest = (key: 'actor' | 'sessionId') =>
  createParamDecorator((_, context) => context.switchToHttp().getRequest<SignedInRequest>()[key]);

export const CurrentActor = fromRequest('actor');
export const CurrentSessionId = fromRequest('sessionId');

/** A record's id in the path; anything but a UUID is a 404. */
export const Id = (name = 'id') =>
  Param(name, {
    transform(id: string) {
      if (!UUID_PATTERN.test(id)) throw notFound('Record');
      return id.toLowerCase();
    },
  });

export const bearerToken = (request: Request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

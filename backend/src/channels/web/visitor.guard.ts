import {
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { Request } from 'express';
import { bearerToken } from '../../platform/access/decorators';
import { VisitorAccess, type Visitor } from './visitor-access';

const requestOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<Request & { visitor: Visitor }>();

@Injectable()
export class VisitorGuard implements CanActivate {
  constructor(private readonly access: VisitorAccess) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    request.visitor = await this.access.authenticate(bearerToken(request), request.headers);
    return true;
  }
}

export const CurrentVisitor = createParamDecorator((_, context) => requestOf(context).visitor);

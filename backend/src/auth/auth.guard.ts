import { hasRole } from '@contact-center/contract/organization';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { accessOf, bearerToken, type SignedInRequest } from '../platform/access/decorators';
import { forbidden } from '../platform/errors';
import { Sessions } from './sessions.service';

/** Global: a route is closed unless it says `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(private readonly sessions: Sessions) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = accessOf(context);
    if (access === 'public') return true;
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    Object.assign(request, await this.sessions.authenticate(bearerToken(request)));
    if (hasRole(request.actor.role, access)) return true;
    throw access === 'admin'
      ? forbidden('admins_only', 'Only an admin can do this')
      : forbidden('supervisors_only', 'Only a supervisor or an admin can do this');
  }
}

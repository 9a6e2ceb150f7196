import { sql } from 'drizzle-orm';
import { pgTable, text } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { useServer } from '../../testing/test-server';
import { canSee, visibleTo, type Actor } from './policy';

const server = useServer();
const record = pgTable('record', {
  orgId: text('org_id'),
  departmentId: text('department_id'),
  assigneeId: text('assignee_id'),
  participantIds: text('participant_ids').array(),
});

it('lists show exactly the records that canSee allows', () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const actors = fc.record({
    id,
    orgId: id,
    departments: fc.oneof(fc.constant('all'), fc.array(id, { maxLength: 2 })),
  });
  const scopes = fc.record({
    orgId: id,
    departmentId: fc.option(id),
    assigneeId: fc.option(id),
    participantIds: fc.array(id, { maxLength: 2 }),
  });
  return fc.assert(
    fc.asyncProperty(actors, scopes, async (actor: Actor, scope) => {
      const { rows } = await server.database.db.execute(sql`
        select from (values (${scope.orgId}, ${scope.departmentId}, ${scope.assigneeId},
          ${sql.param(scope.participantIds)}::text[])) record(org_id, department_id, assignee_id, participant_ids)
        where ${visibleTo(actor, record)}`);
      expect(rows.length === 1).toBe(canSee(actor, scope));
    }),
    { numRuns: 300 },
  );
});

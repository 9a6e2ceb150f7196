DROP INDEX "tickets_external_id";--> statement-breakpoint
CREATE INDEX "tickets_department" ON "tickets" USING btree ("department_id","org_id");--> statement-breakpoint
CREATE INDEX "tickets_participants" ON "tickets" USING gin ("participant_ids") WHERE participant_ids <> '{}';--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_external_id" ON "tickets" USING btree ("external_id","org_id") WHERE "tickets"."external_id" is not null;
CREATE INDEX "calls_transferred" ON "calls" USING btree ("org_id","started_at") WHERE cardinality(participant_ids) > 1;--> statement-breakpoint
CREATE INDEX "calls_department" ON "calls" USING btree ("department_id","org_id");--> statement-breakpoint
CREATE INDEX "calls_participants" ON "calls" USING gin ("participant_ids");
DROP INDEX "conversations_assignee";--> statement-breakpoint
CREATE INDEX "conversations_holder" ON "conversations" USING btree ("assignee_id","state");--> statement-breakpoint
CREATE INDEX "conversations_department" ON "conversations" USING btree ("org_id","department_id");--> statement-breakpoint
CREATE INDEX "conversations_channel" ON "conversations" USING btree ("channel_id");--> statement-breakpoint
CREATE INDEX "conversations_participants" ON "conversations" USING gin ("participant_ids") WHERE participant_ids <> '{}';
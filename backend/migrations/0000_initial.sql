CREATE TYPE "public"."ticket_priority" AS ENUM('low', 'normal', 'high', 'urgent');--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_key" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempts_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"name" text NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"user_agent" text NOT NULL,
	"key_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "macros" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"actions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"actions" jsonb NOT NULL,
	"position" integer NOT NULL,
	"enabled" boolean NOT NULL,
	"trigger" text NOT NULL,
	"anchor" text NOT NULL,
	"after_minutes" integer,
	"match" text NOT NULL,
	"conditions" jsonb NOT NULL,
	"last_error" text,
	"turn" integer DEFAULT 0 NOT NULL,
	"swept_to" timestamp (3) with time zone NOT NULL,
	"swept_number" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhook_deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"webhook_id" uuid NOT NULL,
	"customer_id" uuid,
	"event" text NOT NULL,
	"subject_id" uuid,
	"body" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"error" text,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"url" text NOT NULL,
	"events" text[] NOT NULL,
	"enabled" boolean NOT NULL,
	"sealed_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bot_answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"questions" text[] NOT NULL,
	"answer" text NOT NULL,
	"translations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"follow_up_ids" uuid[] DEFAULT '{}' NOT NULL,
	"action" jsonb,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bot_memories" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"handled_seq" integer NOT NULL,
	"handled_at" timestamp (3) with time zone NOT NULL,
	"memory" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bot_settings" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"name" text,
	"greeting" text
);
--> statement-breakpoint
CREATE TABLE "bot_missed_questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"text" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"answer_id" uuid,
	"asked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_settings" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"dial_countries" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"client_id" uuid,
	"employee_id" uuid,
	"department_id" uuid,
	"transfer_to_id" uuid,
	"participant_ids" uuid[] DEFAULT '{}' NOT NULL,
	"tried_ids" uuid[] DEFAULT '{}' NOT NULL,
	"customer_id" uuid,
	"direction" text NOT NULL,
	"remote_number" text NOT NULL,
	"state" text NOT NULL,
	"failure" text,
	"muted" boolean DEFAULT false NOT NULL,
	"held" boolean DEFAULT false NOT NULL,
	"simulated" boolean NOT NULL,
	"media" jsonb,
	"started_at" timestamp (3) with time zone NOT NULL,
	"connected_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"deadline" timestamp (3) with time zone,
	"wrap_up_note" text DEFAULT '' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"label" text NOT NULL,
	"number" text NOT NULL,
	"region" text DEFAULT '' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"sealed_trunk" text,
	"employee_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "channel_aliases" (
	"channel_id" uuid NOT NULL,
	"alias" text NOT NULL,
	"identity_id" uuid NOT NULL,
	CONSTRAINT "channel_aliases_channel_id_alias_pk" PRIMARY KEY("channel_id","alias")
);
--> statement-breakpoint
CREATE TABLE "channel_contacts" (
	"identity_id" uuid PRIMARY KEY NOT NULL,
	"address" text,
	"reply_context" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"blocked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "channel_health" (
	"channel_id" uuid PRIMARY KEY NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"last_error" text,
	"last_error_at" timestamp (3) with time zone,
	"down" boolean DEFAULT false NOT NULL,
	"notified_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "channel_memory" (
	"channel_id" uuid NOT NULL,
	"key" text NOT NULL,
	"sealed" text NOT NULL,
	CONSTRAINT "channel_memory_channel_id_key_pk" PRIMARY KEY("channel_id","key")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"bot_enabled" boolean NOT NULL,
	"simulated" boolean DEFAULT false NOT NULL,
	"department_id" uuid,
	"settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"secrets" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"channel_id" uuid,
	"message_id" text,
	"thread_kind" text NOT NULL,
	"thread_id" uuid NOT NULL,
	"correspondent" text NOT NULL,
	"cc" text[] NOT NULL,
	"automatic" boolean NOT NULL,
	"fingerprint" text,
	"ref" uuid,
	"state" text,
	"content" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "message_parts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"message_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"not_before" timestamp (3) with time zone,
	"claimed_until" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "message_receipts" (
	"channel_id" uuid NOT NULL,
	"provider_id" text NOT NULL,
	"part_id" uuid,
	"state" text NOT NULL,
	"error" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "message_receipts_channel_id_provider_id_pk" PRIMARY KEY("channel_id","provider_id")
);
--> statement-breakpoint
CREATE TABLE "visitors" (
	"identity_id" uuid PRIMARY KEY NOT NULL,
	"name" text,
	"email" text,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"pending_code" jsonb,
	"mailed_conversation_id" uuid,
	"mailed_seq" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversation_labels" (
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "conversation_labels_org_id_name_pk" PRIMARY KEY("org_id","name")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"channel_type" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"identity_id" uuid NOT NULL,
	"department_id" uuid,
	"assignee_id" uuid,
	"participant_ids" uuid[] DEFAULT '{}' NOT NULL,
	"state" text NOT NULL,
	"priority" text DEFAULT 'normal' NOT NULL,
	"labels" text[] DEFAULT '{}' NOT NULL,
	"snoozed" boolean DEFAULT false NOT NULL,
	"snoozed_until" timestamp (3) with time zone,
	"blocked" boolean DEFAULT false NOT NULL,
	"handoff" jsonb,
	"ticket" jsonb,
	"language" text,
	"simulated" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"follow_up_seq" integer,
	"last_message" jsonb,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"state_since" timestamp (3) with time zone NOT NULL,
	"started_with_bot" boolean NOT NULL,
	"first_queued_at" timestamp (3) with time zone,
	"first_response_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sender" text NOT NULL,
	"author_id" uuid,
	"author_name" text,
	"client_id" uuid,
	"provider_id" text,
	"body" text NOT NULL,
	"private" boolean NOT NULL,
	"attachments" jsonb NOT NULL,
	"extras" jsonb NOT NULL,
	"search" "tsvector" NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"delivery_state" text NOT NULL,
	"delivery_error" text
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"shortcut" text NOT NULL,
	"body" text NOT NULL,
	"shared" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"company" text,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"owner_id" uuid,
	"search" "tsvector" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"from_lead_id" uuid
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"external_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_failures" (
	"import_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"row" integer NOT NULL,
	"problems" jsonb NOT NULL,
	CONSTRAINT "import_failures_import_id_row_pk" PRIMARY KEY("import_id","row")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"options" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"stopped_by" jsonb,
	"total_rows" integer DEFAULT 0 NOT NULL,
	"added" integer DEFAULT 0 NOT NULL,
	"duplicates" integer DEFAULT 0 NOT NULL,
	"failed" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lead_settings" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"sources" text[] NOT NULL,
	"auto_assign" boolean NOT NULL,
	"last_owner_id" uuid
);
--> statement-breakpoint
CREATE TABLE "leads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"company" text,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"owner_id" uuid,
	"search" "tsvector" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	"stage" text DEFAULT 'new' NOT NULL,
	"converted_customer_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"chosen" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"customer_id" uuid,
	"kind" text NOT NULL,
	"params" jsonb NOT NULL,
	"path" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"unmailed_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"department_id" uuid,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text DEFAULT 'agent' NOT NULL,
	"im_enabled" boolean DEFAULT true NOT NULL,
	"voice_enabled" boolean DEFAULT true NOT NULL,
	"default_line_id" uuid,
	"agent_status" text DEFAULT 'offline' NOT NULL,
	"chosen_status" text DEFAULT 'offline' NOT NULL,
	"last_seen_at" timestamp (3) with time zone,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"country" text NOT NULL,
	"time_zone" text NOT NULL,
	"im_enabled" boolean DEFAULT true NOT NULL,
	"voice_enabled" boolean DEFAULT true NOT NULL,
	"verification_status" text DEFAULT 'unverified' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"employee_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"status" text NOT NULL,
	"real_name" text NOT NULL,
	"sealed_id_number" text NOT NULL,
	"reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"uploader" text NOT NULL,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "key_checks" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"name" text PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid,
	"score" smallint NOT NULL,
	"comment" text,
	"comment_invited_at" timestamp (3) with time zone,
	"rated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routing_marks" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"away_until" timestamp (3) with time zone,
	"position_told_at" timestamp (3) with time zone,
	"alerted_at" timestamp (3) with time zone,
	"passed_over_id" uuid,
	"passed_over_at" timestamp (3) with time zone,
	"held_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "routing_settings" (
	"org_id" uuid NOT NULL,
	"department_id" uuid,
	"rules" jsonb,
	"hours" jsonb,
	CONSTRAINT "routing_settings_level" UNIQUE NULLS NOT DISTINCT("org_id","department_id")
);
--> statement-breakpoint
CREATE TABLE "hangup_sms_configs" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"enabled" boolean NOT NULL,
	"template_id" uuid,
	"trigger" text NOT NULL,
	"daily_cap" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"request_id" uuid,
	"request_hash" text NOT NULL,
	"template_name" text,
	"body" text NOT NULL,
	"sender_name" text,
	"simulated" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"template_id" uuid,
	"customer_id" uuid,
	"channel_id" uuid,
	"to_number" text NOT NULL,
	"to_name" text,
	"rendered_body" text NOT NULL,
	"status" text NOT NULL,
	"error" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"not_before" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone,
	"awaited_ids" text[],
	"sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_opt_outs" (
	"org_id" uuid NOT NULL,
	"number" text NOT NULL,
	CONSTRAINT "sms_opt_outs_org_id_number_pk" PRIMARY KEY("org_id","number")
);
--> statement-breakpoint
CREATE TABLE "sms_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"body" text NOT NULL,
	"approved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suggestion_offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"items" jsonb NOT NULL,
	"outcome" text,
	"taken_source" text,
	"offered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suggestion_tallies" (
	"org_id" uuid NOT NULL,
	"key" text NOT NULL,
	"offered" integer NOT NULL,
	"taken" integer NOT NULL,
	CONSTRAINT "suggestion_tallies_org_id_key_pk" PRIMARY KEY("org_id","key")
);
--> statement-breakpoint
CREATE TABLE "sla_policies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"department_id" uuid,
	"priority" text,
	"first_response_minutes" integer,
	"resolution_minutes" integer,
	"warning_percent" integer NOT NULL,
	"around_the_clock" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_fields" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"label" text NOT NULL,
	"type" text NOT NULL,
	"choices" text[] DEFAULT '{}' NOT NULL,
	"required_to_resolve" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_filters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"shared" boolean DEFAULT false NOT NULL,
	"filter" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_settings" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"auto_close_days" integer NOT NULL,
	"acknowledge" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ticket_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid,
	"kind" text NOT NULL,
	"actor_kind" text NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"text" text NOT NULL,
	"public" boolean DEFAULT false NOT NULL,
	"customer_id" uuid,
	"attachments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"delivery_state" text,
	"delivery_error" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_links" (
	"ticket_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	CONSTRAINT "ticket_links_ticket_id_other_id_pk" PRIMARY KEY("ticket_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "ticket_numbers" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"last" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_search" (
	"ticket_id" uuid PRIMARY KEY NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"client_id" uuid,
	"external_id" text,
	"version" integer DEFAULT 1 NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"priority" "ticket_priority" NOT NULL,
	"source" text NOT NULL,
	"assignee_id" uuid,
	"department_id" uuid,
	"customer_id" uuid,
	"conversation_id" uuid,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"fields" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"follower_ids" uuid[] DEFAULT '{}' NOT NULL,
	"mentioned_ids" uuid[] DEFAULT '{}' NOT NULL,
	"participant_ids" uuid[] DEFAULT '{}' NOT NULL,
	"reply_to" text,
	"language" text,
	"page_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"wrote_on_channel_id" uuid,
	"wrote_at" timestamp (3) with time zone,
	"awaits_reply" boolean DEFAULT false NOT NULL,
	"merged_into_id" uuid,
	"follow_up_of_id" uuid,
	"rating" integer,
	"reopen_count" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"sla_spent_minutes" double precision DEFAULT 0 NOT NULL,
	"sla_running_since" timestamp (3) with time zone,
	"first_response_warn_at" timestamp (3) with time zone,
	"first_response_due_at" timestamp (3) with time zone,
	"first_response_breached" boolean DEFAULT false NOT NULL,
	"resolution_warn_at" timestamp (3) with time zone,
	"resolution_due_at" timestamp (3) with time zone,
	"resolution_breached" boolean DEFAULT false NOT NULL,
	"sent_alerts" text[] DEFAULT '{}' NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"timer_at" timestamp (3) with time zone,
	"first_responded_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "macros" ADD CONSTRAINT "macros_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_rules" ADD CONSTRAINT "ticket_rules_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_answers" ADD CONSTRAINT "bot_answers_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_memories" ADD CONSTRAINT "bot_memories_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_settings" ADD CONSTRAINT "bot_settings_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_missed_questions" ADD CONSTRAINT "bot_missed_questions_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_missed_questions" ADD CONSTRAINT "bot_missed_questions_answer_id_bot_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."bot_answers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_settings" ADD CONSTRAINT "call_settings_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_aliases" ADD CONSTRAINT "channel_aliases_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_aliases" ADD CONSTRAINT "channel_aliases_identity_id_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_contacts" ADD CONSTRAINT "channel_contacts_identity_id_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_health" ADD CONSTRAINT "channel_health_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_memory" ADD CONSTRAINT "channel_memory_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_parts" ADD CONSTRAINT "message_parts_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_receipts" ADD CONSTRAINT "message_receipts_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_receipts" ADD CONSTRAINT "message_receipts_part_id_message_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."message_parts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitors" ADD CONSTRAINT "visitors_identity_id_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_identity_id_identities_id_fk" FOREIGN KEY ("identity_id") REFERENCES "public"."identities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_failures" ADD CONSTRAINT "import_failures_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_settings" ADD CONSTRAINT "lead_settings_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_converted_customer_id_customers_id_fk" FOREIGN KEY ("converted_customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_parent_id_departments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routing_marks" ADD CONSTRAINT "routing_marks_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routing_settings" ADD CONSTRAINT "routing_settings_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routing_settings" ADD CONSTRAINT "routing_settings_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hangup_sms_configs" ADD CONSTRAINT "hangup_sms_configs_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hangup_sms_configs" ADD CONSTRAINT "hangup_sms_configs_template_id_sms_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."sms_templates"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_messages" ADD CONSTRAINT "sms_messages_batch_id_sms_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."sms_batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_opt_outs" ADD CONSTRAINT "sms_opt_outs_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_templates" ADD CONSTRAINT "sms_templates_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sla_policies" ADD CONSTRAINT "sla_policies_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sla_policies" ADD CONSTRAINT "sla_policies_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_fields" ADD CONSTRAINT "ticket_fields_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_filters" ADD CONSTRAINT "ticket_filters_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_settings" ADD CONSTRAINT "ticket_settings_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_events" ADD CONSTRAINT "ticket_events_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_links" ADD CONSTRAINT "ticket_links_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_links" ADD CONSTRAINT "ticket_links_other_id_tickets_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_search" ADD CONSTRAINT "ticket_search_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_codes_account" ON "email_codes" USING btree ("account_key","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "passkeys_credential" ON "passkeys" USING btree ("credential_id");--> statement-breakpoint
CREATE INDEX "passkeys_employee" ON "passkeys" USING btree ("employee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sessions_employee" ON "sessions" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "macros_org" ON "macros" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "ticket_rules_org" ON "ticket_rules" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_recent" ON "webhook_deliveries" USING btree ("webhook_id","id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_due" ON "webhook_deliveries" USING btree ("webhook_id","next_attempt_at") WHERE state = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "webhook_deliveries_subject" ON "webhook_deliveries" USING btree ("webhook_id","subject_id") WHERE subject_id is not null;--> statement-breakpoint
CREATE INDEX "bot_answers_org" ON "bot_answers" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "bot_missed_status" ON "bot_missed_questions" USING btree ("org_id","status","id");--> statement-breakpoint
CREATE INDEX "bot_missed_conversation" ON "bot_missed_questions" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "bot_missed_answer" ON "bot_missed_questions" USING btree ("answer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_client_id" ON "calls" USING btree ("org_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_one_per_agent" ON "calls" USING btree ("employee_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "calls_history" ON "calls" USING btree ("org_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_employee" ON "calls" USING btree ("employee_id","ended_at");--> statement-breakpoint
CREATE INDEX "calls_customer" ON "calls" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "calls_under_way" ON "calls" USING btree ("org_id") WHERE ended_at is null or deadline is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "lines_number" ON "lines" USING btree ("org_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "lines_trunk_number" ON "lines" USING btree ("number") WHERE sealed_trunk is not null;--> statement-breakpoint
CREATE INDEX "channel_aliases_identity" ON "channel_aliases" USING btree ("identity_id");--> statement-breakpoint
CREATE INDEX "channels_org" ON "channels" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "mails_message_id" ON "mails" USING btree ("org_id","message_id");--> statement-breakpoint
CREATE INDEX "mails_thread" ON "mails" USING btree ("thread_id","id");--> statement-breakpoint
CREATE INDEX "mails_correspondent" ON "mails" USING btree ("org_id","correspondent","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "mails_fingerprint" ON "mails" USING btree ("org_id","fingerprint") WHERE fingerprint is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "mails_ref" ON "mails" USING btree ("ref");--> statement-breakpoint
CREATE UNIQUE INDEX "message_parts_position" ON "message_parts" USING btree ("message_id","position");--> statement-breakpoint
CREATE INDEX "message_receipts_part" ON "message_receipts" USING btree ("part_id");--> statement-breakpoint
CREATE INDEX "message_receipts_unmatched" ON "message_receipts" USING btree ("created_at") WHERE part_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_one_open" ON "conversations" USING btree ("identity_id") WHERE state <> 'closed';--> statement-breakpoint
CREATE INDEX "conversations_identity" ON "conversations" USING btree ("identity_id","created_at");--> statement-breakpoint
CREATE INDEX "conversations_customer" ON "conversations" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "conversations_state" ON "conversations" USING btree ("org_id","state","state_since","id");--> statement-breakpoint
CREATE INDEX "conversations_assignee" ON "conversations" USING btree ("assignee_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "conversations_created" ON "conversations" USING btree ("org_id","created_at");--> statement-breakpoint
CREATE INDEX "conversations_labelled" ON "conversations" USING gin ("labels");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_seq" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_provider_id" ON "messages" USING btree ("channel_id","provider_id") WHERE provider_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id" ON "messages" USING btree ("conversation_id","client_id") WHERE client_id is not null and sender <> 'customer';--> statement-breakpoint
CREATE INDEX "messages_sending" ON "messages" USING btree ("conversation_id","seq") WHERE delivery_state = 'sending';--> statement-breakpoint
CREATE INDEX "messages_search" ON "messages" USING gin ("search");--> statement-breakpoint
CREATE UNIQUE INDEX "saved_replies_shared" ON "saved_replies" USING btree ("org_id","shortcut") WHERE shared;--> statement-breakpoint
CREATE UNIQUE INDEX "saved_replies_own" ON "saved_replies" USING btree ("author_id","shortcut") WHERE not shared;--> statement-breakpoint
CREATE INDEX "customers_newest" ON "customers" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "customers_phone" ON "customers" USING btree ("phone") WHERE phone is not null;--> statement-breakpoint
CREATE INDEX "customers_email" ON "customers" USING btree ("email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "customers_search" ON "customers" USING gin ("search");--> statement-breakpoint
CREATE UNIQUE INDEX "identities_external" ON "identities" USING btree ("channel_id","external_id");--> statement-breakpoint
CREATE INDEX "identities_customer" ON "identities" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "leads_newest" ON "leads" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "leads_stats" ON "leads" USING btree ("org_id","created_at","stage","source");--> statement-breakpoint
CREATE INDEX "leads_phone" ON "leads" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "leads_email" ON "leads" USING btree ("email");--> statement-breakpoint
CREATE INDEX "leads_customer" ON "leads" USING btree ("converted_customer_id");--> statement-breakpoint
CREATE INDEX "leads_search" ON "leads" USING gin ("search");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_subject" ON "notifications" USING btree ("path","kind","employee_id");--> statement-breakpoint
CREATE INDEX "notifications_recent" ON "notifications" USING btree ("employee_id","at","id");--> statement-breakpoint
CREATE INDEX "notifications_unmailed" ON "notifications" USING btree ("unmailed_since") WHERE unmailed_since is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_newest" ON "audit_entries" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "departments_org" ON "departments" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_email" ON "employees" USING btree ("org_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "organizations_code" ON "organizations" USING btree ("code");--> statement-breakpoint
CREATE INDEX "files_unattached" ON "files" USING btree ("created_at") WHERE not attached;--> statement-breakpoint
CREATE INDEX "ratings_org" ON "ratings" USING btree ("org_id","rated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sms_batches_request" ON "sms_batches" USING btree ("org_id","kind","request_id");--> statement-breakpoint
CREATE INDEX "sms_batches_newest" ON "sms_batches" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "sms_batches_hangup" ON "sms_batches" USING btree ("org_id","created_at") WHERE kind = 'hangup';--> statement-breakpoint
CREATE INDEX "sms_messages_newest" ON "sms_messages" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "sms_messages_batch" ON "sms_messages" USING btree ("batch_id","id");--> statement-breakpoint
CREATE INDEX "sms_messages_number" ON "sms_messages" USING btree ("org_id","to_number");--> statement-breakpoint
CREATE INDEX "sms_messages_customer" ON "sms_messages" USING btree ("customer_id") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "sms_messages_queued" ON "sms_messages" USING btree ("channel_id","id") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "sms_messages_awaited" ON "sms_messages" USING gin ("awaited_ids") WITH (fastupdate=false) WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "sms_templates_org" ON "sms_templates" USING btree ("org_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "suggestion_offers_open" ON "suggestion_offers" USING btree ("subject_id","employee_id") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "suggestion_offers_time" ON "suggestion_offers" USING btree ("org_id","offered_at");--> statement-breakpoint
CREATE INDEX "ticket_filters_org" ON "ticket_filters" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "ticket_events_timeline" ON "ticket_events" USING btree ("ticket_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_events_client_id" ON "ticket_events" USING btree ("org_id","client_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "ticket_events_customer" ON "ticket_events" USING btree ("customer_id") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "ticket_links_other" ON "ticket_links" USING btree ("other_id");--> statement-breakpoint
CREATE INDEX "ticket_search_words" ON "ticket_search" USING gin ("words");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_number" ON "tickets" USING btree ("org_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_client_id" ON "tickets" USING btree ("org_id","client_id") WHERE "tickets"."client_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_external_id" ON "tickets" USING btree ("org_id","external_id") WHERE "tickets"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_created" ON "tickets" USING btree ("org_id","created_at","number");--> statement-breakpoint
CREATE INDEX "tickets_updated" ON "tickets" USING btree ("org_id","updated_at","number");--> statement-breakpoint
CREATE INDEX "tickets_status" ON "tickets" USING btree ("org_id","status","created_at","number");--> statement-breakpoint
CREATE INDEX "tickets_priority" ON "tickets" USING btree ("org_id","priority","created_at","number");--> statement-breakpoint
CREATE INDEX "tickets_deadline" ON "tickets" USING btree ("org_id",coalesce(deadline_at, 'infinity'),"number");--> statement-breakpoint
CREATE INDEX "tickets_assignee" ON "tickets" USING btree ("assignee_id","created_at","number") WHERE "tickets"."assignee_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_held" ON "tickets" USING btree ("assignee_id","created_at","number") WHERE assignee_id is not null and status in ('open', 'in_progress', 'pending');--> statement-breakpoint
CREATE INDEX "tickets_unassigned" ON "tickets" USING btree ("org_id","created_at","number") WHERE assignee_id is null and status in ('open', 'in_progress', 'pending');--> statement-breakpoint
CREATE INDEX "tickets_resolved" ON "tickets" USING btree ("org_id","resolved_at") WHERE "tickets"."resolved_at" is not null;--> statement-breakpoint
CREATE INDEX "tickets_customer" ON "tickets" USING btree ("customer_id") WHERE "tickets"."customer_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_conversation" ON "tickets" USING btree ("conversation_id") WHERE "tickets"."conversation_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_merged" ON "tickets" USING btree ("merged_into_id") WHERE "tickets"."merged_into_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_follow_up" ON "tickets" USING btree ("follow_up_of_id") WHERE "tickets"."follow_up_of_id" is not null;--> statement-breakpoint
CREATE INDEX "tickets_timer" ON "tickets" USING btree ("timer_at") WHERE "tickets"."timer_at" is not null;--> statement-breakpoint
CREATE INDEX "tickets_tags" ON "tickets" USING gin ("tags") WHERE tags <> '{}';--> statement-breakpoint
CREATE INDEX "tickets_fields" ON "tickets" USING gin ("fields" jsonb_path_ops) WHERE fields <> '{}';
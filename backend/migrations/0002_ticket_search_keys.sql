-- Indexes every ticket under its month and under who may see it, as search-keys.ts does.
UPDATE "ticket_search" SET "words" = "words" || array_to_tsvector(array(
	SELECT '@' || right("key"::text, 6)
	FROM unnest(array[coalesce("department_id", "org_id"), "assignee_id"] || "participant_ids") AS "key"
	WHERE "key" IS NOT NULL
) || ('@' || right("org_id"::text, 6) || to_char("created_at" AT TIME ZONE 'utc', 'YYMM')))
FROM "tickets" WHERE "tickets"."id" = "ticket_id";

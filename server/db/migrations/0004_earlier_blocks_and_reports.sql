-- A 1.0.0 block withheld all that its author went on to post. It keeps withholding those polls, and no later ones.
UPDATE "blocks"
SET "withheld_until" = least("lifted_at", (
  SELECT max("created_at") FROM "polls" WHERE "polls"."author_id" = "blocks"."author_id"))
WHERE "author_id" IS NOT NULL;
--> statement-breakpoint
-- 1.0.0 listed no report of a Daily Poll.
UPDATE "reports" SET "relisted" = true
WHERE "poll_id" IN (SELECT "id" FROM "polls" WHERE "daily_date" IS NOT NULL AND "status" = 'open');

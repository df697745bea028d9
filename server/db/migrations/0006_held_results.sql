-- 1.0.0 queued no result for a poll that closed while hidden. These wait until the poll is restored.
INSERT INTO "outbox" ("type", "lane", "poll_id", "due_at")
SELECT 'result', 'prompt', "id", "closes_at" FROM "polls"
WHERE "hidden" AND "status" = 'closed' AND (
  SELECT count(*) FROM "reports"
  WHERE "poll_id" = "polls"."id" AND NOT "reviewed" AND "reports"."created_at" <= "polls"."closes_at") >= 5;

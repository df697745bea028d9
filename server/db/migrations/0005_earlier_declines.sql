-- An invitation must not admit someone whose request was declined before rebuffs were recorded.
INSERT INTO "rebuffs" ("user_id", "other_id")
SELECT "addressee_id", "requester_id" FROM "friend_requests" WHERE "status" = 'declined';

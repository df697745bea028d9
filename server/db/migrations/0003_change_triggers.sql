-- What a watcher is shown depends on these three tables. Triggers note every change to them, whichever code or
-- version of the server makes it, in one row per statement. A tag is the end of an id: see db/changes.ts.
CREATE FUNCTION note_changed_polls() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changes (poll_tags) SELECT array_agg(right(id::text, 12)) FROM touched HAVING count(*) > 0;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION note_changed_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changes (user_tags) SELECT array_agg(right(user_id::text, 12)) FROM touched HAVING count(*) > 0;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER polls_updated AFTER UPDATE ON "polls" REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_polls();--> statement-breakpoint
CREATE TRIGGER polls_deleted AFTER DELETE ON "polls" REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_polls();--> statement-breakpoint
CREATE TRIGGER friends_added AFTER INSERT ON "friends" REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_access();--> statement-breakpoint
CREATE TRIGGER friends_deleted AFTER DELETE ON "friends" REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_access();--> statement-breakpoint
CREATE TRIGGER sessions_deleted AFTER DELETE ON "sessions" REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION note_changed_access();

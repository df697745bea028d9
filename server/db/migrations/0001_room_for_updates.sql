-- Every vote updates these rows. With room left in each page, an update touches no index.
ALTER TABLE "users" SET (fillfactor = 80);--> statement-breakpoint
ALTER TABLE "polls" SET (fillfactor = 90);--> statement-breakpoint
ALTER TABLE "allowances" SET (fillfactor = 80);

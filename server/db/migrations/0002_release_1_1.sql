CREATE TABLE "changes" (
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"noted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"poll_tags" text[] DEFAULT '{}' NOT NULL,
	"user_tags" text[] DEFAULT '{}' NOT NULL,
	"topics" text[] DEFAULT '{}' NOT NULL,
	"session_tags" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "polls" DROP CONSTRAINT "polls_option_a";--> statement-breakpoint
ALTER TABLE "polls" DROP CONSTRAINT "polls_option_b";--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "recheck_at" timestamp (3) with time zone DEFAULT now();--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "width" integer;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "height" integer;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "upheld_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "withheld_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "relisted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "by_block" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "decision" text;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "removal" text;--> statement-breakpoint
CREATE INDEX "changes_by_transaction" ON "changes" USING btree ("xid");--> statement-breakpoint
CREATE INDEX "subscriptions_to_recheck" ON "subscriptions" USING btree ("recheck_at") WHERE "subscriptions"."recheck_at" is not null;--> statement-breakpoint
CREATE INDEX "polls_public_open" ON "polls" USING btree ("created_at","id") WHERE "polls"."audience" = 'public' and "polls"."status" = 'open' and "polls"."daily_date" is null;--> statement-breakpoint
CREATE INDEX "polls_friends_open" ON "polls" USING btree ("author_id","created_at","id") WHERE "polls"."audience" = 'friends' and "polls"."status" = 'open';--> statement-breakpoint
CREATE INDEX "polls_ended_by_author" ON "polls" USING btree ("author_id","created_at","id") WHERE ("polls"."status" = 'closed' or "polls"."removal" is not null);--> statement-breakpoint
CREATE INDEX "votes_by_voter" ON "votes" USING btree ("voter_id","seq");--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_has_option_a" CHECK ((num_nonnulls("polls"."text_a", "polls"."photo_a") > 0) = ("polls"."status" <> 'deleted'));--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_has_option_b" CHECK ((num_nonnulls("polls"."text_b", "polls"."photo_b") > 0) = ("polls"."status" <> 'deleted'));
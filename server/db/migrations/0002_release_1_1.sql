CREATE TYPE "public"."activity_kind" AS ENUM('friendPost', 'result', 'nudge', 'request', 'friendAdded', 'decision', 'hidden', 'restored', 'removed');--> statement-breakpoint
CREATE TABLE "held_handles" (
	"hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"poll_id" uuid,
	"person_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" "activity_kind" NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "activity_user_id_created_at_id_pk" PRIMARY KEY("user_id","created_at","id"),
	CONSTRAINT "activity_one_subject" CHECK (num_nonnulls("activity"."poll_id", "activity"."person_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "activity_backlog" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "activity_backlog_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "activity_kind",
	"poll_id" uuid NOT NULL,
	"after_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"noted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"poll_tags" text[] DEFAULT '{}' NOT NULL,
	"user_tags" text[] DEFAULT '{}' NOT NULL,
	"topics" text[] DEFAULT '{}' NOT NULL,
	"session_tags" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rebuffs" (
	"user_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	CONSTRAINT "rebuffs_user_id_other_id_pk" PRIMARY KEY("user_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "arrivals" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "arrivals_poll_id_user_id_pk" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"poll_id" uuid PRIMARY KEY NOT NULL,
	"token" text COLLATE "C" NOT NULL,
	"brought" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "invitations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "streak_search" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"resume_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"author_id" uuid PRIMARY KEY NOT NULL,
	"spans" "tstzmultirange" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushed_posts" (
	"author_id" uuid PRIMARY KEY NOT NULL,
	"times" timestamp (3) with time zone[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"poll_id" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secret_stamp" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"fingerprint" text NOT NULL,
	"inherited_keys" text
);
--> statement-breakpoint
CREATE TABLE "subscriber_counts" (
	"day" date PRIMARY KEY NOT NULL,
	"subscribers" integer NOT NULL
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
ALTER TABLE "held_handles" ADD CONSTRAINT "held_handles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_backlog" ADD CONSTRAINT "activity_backlog_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rebuffs" ADD CONSTRAINT "rebuffs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rebuffs" ADD CONSTRAINT "rebuffs_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrivals" ADD CONSTRAINT "arrivals_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrivals" ADD CONSTRAINT "arrivals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushed_posts" ADD CONSTRAINT "pushed_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "held_handles_by_user" ON "held_handles" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "held_handles_by_expiry" ON "held_handles" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "activity_of_poll" ON "activity" USING btree ("poll_id","user_id","kind") WHERE "activity"."poll_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "activity_of_person" ON "activity" USING btree ("person_id","user_id","kind") WHERE "activity"."person_id" is not null;--> statement-breakpoint
CREATE INDEX "activity_by_age" ON "activity" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "activity_backlog_due" ON "activity_backlog" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "activity_backlog_by_poll" ON "activity_backlog" USING btree ("poll_id");--> statement-breakpoint
CREATE INDEX "changes_by_transaction" ON "changes" USING btree ("xid");--> statement-breakpoint
CREATE INDEX "rebuffs_by_other" ON "rebuffs" USING btree ("other_id");--> statement-breakpoint
CREATE INDEX "arrivals_by_user" ON "arrivals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_by_poll" ON "alerts" USING btree ("poll_id");--> statement-breakpoint
CREATE INDEX "subscriptions_to_recheck" ON "subscriptions" USING btree ("recheck_at") WHERE "subscriptions"."recheck_at" is not null;--> statement-breakpoint
CREATE INDEX "photos_unmeasured" ON "photos" USING btree ("path") WHERE "photos"."width" is null;--> statement-breakpoint
CREATE INDEX "polls_public_open" ON "polls" USING btree ("created_at","id") WHERE "polls"."audience" = 'public' and "polls"."status" = 'open' and "polls"."daily_date" is null;--> statement-breakpoint
CREATE INDEX "polls_friends_open" ON "polls" USING btree ("author_id","created_at","id") WHERE "polls"."audience" = 'friends' and "polls"."status" = 'open';--> statement-breakpoint
CREATE INDEX "polls_ended_by_author" ON "polls" USING btree ("author_id","created_at","id") WHERE ("polls"."status" = 'closed' or "polls"."removal" is not null);--> statement-breakpoint
CREATE INDEX "votes_by_voter" ON "votes" USING btree ("voter_id","created_at","poll_id");--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_has_option_a" CHECK ((num_nonnulls("polls"."text_a", "polls"."photo_a") > 0) = ("polls"."status" <> 'deleted'));--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_has_option_b" CHECK ((num_nonnulls("polls"."text_b", "polls"."photo_b") > 0) = ("polls"."status" <> 'deleted'));
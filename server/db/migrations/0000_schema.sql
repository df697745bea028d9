CREATE TYPE "public"."request_status" AS ENUM('pending', 'declined', 'accepted', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."push_lane" AS ENUM('prompt', 'crowd', 'daily');--> statement-breakpoint
CREATE TYPE "public"."push_type" AS ENUM('friendPost', 'result', 'nudge', 'request', 'daily');--> statement-breakpoint
CREATE TYPE "public"."audience" AS ENUM('friends', 'public');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('Fashion', 'Food', 'Travel', 'Money', 'Relationships', 'Work', 'Fun', 'Other');--> statement-breakpoint
CREATE TYPE "public"."poll_status" AS ENUM('open', 'closed', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."winner" AS ENUM('A', 'B', 'tie');--> statement-breakpoint
CREATE TYPE "public"."choice" AS ENUM('A', 'B');--> statement-breakpoint
CREATE TYPE "public"."via" AS ENUM('feed', 'quickpick');--> statement-breakpoint
CREATE TABLE "apple_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"client_id" text NOT NULL,
	"sealed" text NOT NULL,
	"code_expires_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "last_sign_out" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mark" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text COLLATE "C",
	"signed_in_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"apple_sub" text COLLATE "C",
	"handle" text COLLATE "C",
	"display_name" text,
	"photo_path" text COLLATE "C",
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"email_hash" text COLLATE "C",
	"findable_by_contacts" boolean DEFAULT false NOT NULL,
	"notif_prefs" jsonb DEFAULT '{"friendPosts":true,"results":true,"nudges":true,"requests":true,"daily":true}'::jsonb NOT NULL,
	"votes_cast" integer DEFAULT 0 NOT NULL,
	"closed_votes" integer DEFAULT 0 NOT NULL,
	"majority_votes" integer DEFAULT 0 NOT NULL,
	"pro_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_signed_in_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"banned_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_apple_sub_unique" UNIQUE("apple_sub"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_named" CHECK ("users"."handle" is null or "users"."display_name" is not null)
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"platform" text NOT NULL,
	"store_id" text COLLATE "C" NOT NULL,
	"user_id" uuid,
	"facts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"access_until" timestamp (3) with time zone,
	"will_renew" boolean DEFAULT false NOT NULL,
	"acknowledge_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_platform_store_id_pk" PRIMARY KEY("platform","store_id")
);
--> statement-breakpoint
CREATE TABLE "friend_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "request_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"notified_at" timestamp (3) with time zone,
	CONSTRAINT "friend_requests_pair" UNIQUE("requester_id","addressee_id"),
	CONSTRAINT "friend_requests_two_people" CHECK ("friend_requests"."requester_id" <> "friend_requests"."addressee_id")
);
--> statement-breakpoint
CREATE TABLE "friends" (
	"user_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	CONSTRAINT "friends_user_id_friend_id_pk" PRIMARY KEY("user_id","friend_id"),
	CONSTRAINT "friends_two_people" CHECK ("friends"."user_id" <> "friends"."friend_id")
);
--> statement-breakpoint
CREATE TABLE "photo_erasures" (
	"path" text COLLATE "C" PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"path" text COLLATE "C" PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"profile_of" uuid,
	"option_a_of" uuid,
	"option_b_of" uuid,
	"unused_until" timestamp (3) with time zone,
	CONSTRAINT "photos_as_profile" UNIQUE("path","profile_of"),
	CONSTRAINT "photos_as_option_a" UNIQUE("path","option_a_of"),
	CONSTRAINT "photos_as_option_b" UNIQUE("path","option_b_of"),
	CONSTRAINT "photos_used_once" CHECK (num_nonnulls("photos"."profile_of", "photos"."option_a_of", "photos"."option_b_of", "photos"."unused_until") = 1)
);
--> statement-breakpoint
CREATE TABLE "bans" (
	"sub_hash" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"user_id" uuid,
	"author_id" uuid,
	"poll_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lifted_at" timestamp (3) with time zone,
	CONSTRAINT "blocks_named" UNIQUE("user_id","blocker_id"),
	CONSTRAINT "blocks_one_kind" CHECK ("blocks"."user_id" is null or num_nonnulls("blocks"."author_id", "blocks"."poll_id") = 0)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"poll_id" uuid,
	"user_id" uuid,
	"reason" text NOT NULL,
	"reviewed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_of_poll" UNIQUE("poll_id","reporter_id"),
	CONSTRAINT "reports_of_user" UNIQUE("user_id","reporter_id"),
	CONSTRAINT "reports_one_subject" CHECK (num_nonnulls("reports"."poll_id", "reports"."user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "daily_pushes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"poll_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" "push_type" NOT NULL,
	"lane" "push_lane" NOT NULL,
	"poll_id" uuid,
	"request_id" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"stale_at" timestamp (3) with time zone,
	"session_hash" text COLLATE "C" NOT NULL,
	"claimed" boolean DEFAULT false NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" "push_type" NOT NULL,
	"lane" "push_lane" NOT NULL,
	"poll_id" uuid,
	"request_id" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"stale_at" timestamp (3) with time zone,
	"time_zone" text,
	"after_user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "follows_poll_id_user_id_pk" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid,
	"idempotency_key" text COLLATE "C",
	"daily_date" date,
	"dilemma_id" text COLLATE "C",
	"question" text,
	"text_a" text,
	"text_b" text,
	"photo_a" text COLLATE "C",
	"photo_b" text COLLATE "C",
	"audience" "audience" NOT NULL,
	"category" "category" NOT NULL,
	"duration_minutes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"nudge_at" timestamp (3) with time zone,
	"status" "poll_status" DEFAULT 'open' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"votes_a" integer DEFAULT 0 NOT NULL,
	"votes_b" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"winner" "winner",
	"settle_after" bigint,
	CONSTRAINT "polls_option_a" CHECK (num_nonnulls("polls"."text_a", "polls"."photo_a") = ("polls"."status" <> 'deleted')::int),
	CONSTRAINT "polls_option_b" CHECK (num_nonnulls("polls"."text_b", "polls"."photo_b") = ("polls"."status" <> 'deleted')::int),
	CONSTRAINT "polls_author" CHECK (num_nonnulls("polls"."author_id", "polls"."daily_date") = 1),
	CONSTRAINT "polls_counts" CHECK ("polls"."votes_a" >= 0 and "polls"."votes_b" >= 0),
	CONSTRAINT "polls_result" CHECK ("polls"."status" <> 'closed' or "polls"."winner" is not null)
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"user_id" uuid NOT NULL,
	"kind" text COLLATE "C" NOT NULL,
	"period" date NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "allowances_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"voter_id" uuid NOT NULL,
	"poll_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "votes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"choice" "choice" NOT NULL,
	"via" "via" NOT NULL,
	CONSTRAINT "votes_voter_id_poll_id_pk" PRIMARY KEY("voter_id","poll_id")
);
--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_photo" FOREIGN KEY ("photo_path","id") REFERENCES "public"."photos"("path","profile_of") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friends" ADD CONSTRAINT "friends_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friends" ADD CONSTRAINT "friends_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_pushes" ADD CONSTRAINT "daily_pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_request_id_friend_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."friend_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_request_id_friend_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."friend_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_photo_a" FOREIGN KEY ("photo_a","id") REFERENCES "public"."photos"("path","option_a_of") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_photo_b" FOREIGN KEY ("photo_b","id") REFERENCES "public"."photos"("path","option_b_of") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_voter_id_users_id_fk" FOREIGN KEY ("voter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_grants_by_user" ON "apple_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "apple_grants_due" ON "apple_grants" USING btree ("due_at") WHERE (code_expires_at is not null or user_id is null);--> statement-breakpoint
CREATE INDEX "nonces_by_expiry" ON "nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_push_token" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "users_by_zone" ON "users" USING btree ("time_zone","id");--> statement-breakpoint
CREATE INDEX "users_findable" ON "users" USING btree ("email_hash") WHERE "users"."findable_by_contacts";--> statement-breakpoint
CREATE INDEX "users_being_erased" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_by_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_to_acknowledge" ON "subscriptions" USING btree ("acknowledge_at") WHERE "subscriptions"."acknowledge_at" is not null;--> statement-breakpoint
CREATE INDEX "friend_requests_incoming" ON "friend_requests" USING btree ("addressee_id","status");--> statement-breakpoint
CREATE INDEX "friends_by_friend" ON "friends" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "photo_erasures_due" ON "photo_erasures" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "photos_by_uploader" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("unused_until") WHERE "photos"."unused_until" is not null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocker" ON "blocks" USING btree ("blocker_id","author_id");--> statement-breakpoint
CREATE INDEX "blocks_by_author" ON "blocks" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "blocks_by_poll" ON "blocks" USING btree ("poll_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "deliveries_due" ON "deliveries" USING btree ("lane","due_at");--> statement-breakpoint
CREATE INDEX "deliveries_by_session" ON "deliveries" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "deliveries_by_poll" ON "deliveries" USING btree ("poll_id");--> statement-breakpoint
CREATE INDEX "deliveries_by_request" ON "deliveries" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("lane","due_at");--> statement-breakpoint
CREATE INDEX "outbox_by_poll" ON "outbox" USING btree ("poll_id");--> statement-breakpoint
CREATE INDEX "outbox_by_request" ON "outbox" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "follows_by_user" ON "follows" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "polls_idempotency" ON "polls" USING btree ("author_id","idempotency_key") WHERE "polls"."idempotency_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "polls_daily" ON "polls" USING btree ("daily_date") WHERE "polls"."daily_date" is not null;--> statement-breakpoint
CREATE INDEX "polls_public_feed" ON "polls" USING btree ("created_at","id") WHERE "polls"."audience" = 'public' and "polls"."status" <> 'deleted' and "polls"."daily_date" is null;--> statement-breakpoint
CREATE INDEX "polls_public_category" ON "polls" USING btree ("category","created_at","id") WHERE "polls"."audience" = 'public' and "polls"."status" <> 'deleted' and "polls"."daily_date" is null;--> statement-breakpoint
CREATE INDEX "polls_friends_feed" ON "polls" USING btree ("author_id","created_at","id") WHERE "polls"."audience" = 'friends' and "polls"."status" <> 'deleted';--> statement-breakpoint
CREATE INDEX "polls_friends_category" ON "polls" USING btree ("author_id","category","created_at","id") WHERE "polls"."audience" = 'friends' and "polls"."status" <> 'deleted';--> statement-breakpoint
CREATE INDEX "polls_by_author" ON "polls" USING btree ("author_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "polls_closing" ON "polls" USING btree ("closes_at","id") WHERE "polls"."status" = 'open';--> statement-breakpoint
CREATE INDEX "polls_to_nudge" ON "polls" USING btree ("nudge_at") WHERE "polls"."nudge_at" is not null;--> statement-breakpoint
CREATE INDEX "polls_to_settle" ON "polls" USING btree ("closes_at") WHERE "polls"."settle_after" is not null;--> statement-breakpoint
CREATE INDEX "votes_by_poll" ON "votes" USING btree ("poll_id","seq");
CREATE TABLE "logins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"recovery_hash" "bytea" NOT NULL,
	"recovery_saved_at" timestamp (3) with time zone,
	"admitted_by" uuid,
	"claim_hash" "bytea",
	CONSTRAINT "logins_recovery_hash_unique" UNIQUE("recovery_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"login_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"vault_key_hash" "bytea" NOT NULL,
	"unlock_hash" "bytea",
	"unlock_expires_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"sealed" "bytea" NOT NULL,
	"private_login_id" uuid,
	"author_id" uuid,
	"inbox_item_id" uuid,
	"status" text NOT NULL,
	"error" text,
	"attempt" integer DEFAULT 1 NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_messages_inbox_item_id_unique" UNIQUE("inbox_item_id")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"hash" "bytea" NOT NULL,
	"role" text NOT NULL,
	"member_id" uuid,
	"created_by" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "codes_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "failed_tries" (
	"key" "bytea" PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"forgotten_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sealed" "bytea" NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"expires_on" date,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sealed" "bytea" NOT NULL,
	"date" date NOT NULL,
	"end_date" date,
	"last_date" date,
	"start_time" text,
	"end_time" text,
	"rrule" text,
	"skipped_dates" text[] NOT NULL,
	"child_ids" uuid[] NOT NULL,
	"whole_family" boolean NOT NULL,
	"taker_id" uuid,
	"source_item_id" uuid,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"inbox_item_id" uuid,
	"document_id" uuid,
	"page" integer,
	"media_type" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"sealed_text" "bytea" NOT NULL,
	"has_picture" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"subscription_expires_at" timestamp (3) with time zone NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"sealed" "bytea" NOT NULL,
	"sealed_title" "bytea" NOT NULL,
	"submitted_by" uuid,
	"kind" text NOT NULL,
	"subject" text DEFAULT 'letter' NOT NULL,
	"language" text,
	"status" text DEFAULT 'new' NOT NULL,
	"error" text,
	"content_hash" "bytea" NOT NULL,
	"earlier_copy_id" uuid,
	"attempt" integer DEFAULT 0 NOT NULL,
	"reader_id" uuid,
	"reading_since" timestamp (3) with time zone,
	"progress_at" timestamp (3) with time zone,
	"was_stranded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"sealed" "bytea" NOT NULL,
	"role" text NOT NULL,
	"colour" text NOT NULL,
	"birth_date" date,
	"ai_consent_at" timestamp (3) with time zone,
	"ai_consent_to" text,
	"ai_permitted_at" timestamp (3) with time zone,
	"wants_morning_brief" boolean DEFAULT true NOT NULL,
	"wants_weekly_review" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"sealed" "bytea" NOT NULL,
	"child_id" uuid,
	"author_id" uuid,
	"remembered" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"document_id" uuid,
	"is_announcement" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"stale_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "notices_member_key_unique" UNIQUE("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"member_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_writes" (
	"household_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	CONSTRAINT "phone_writes_household_id_write_id_pk" PRIMARY KEY("household_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"sealed" "bytea" NOT NULL,
	"kind" text NOT NULL,
	"source_item_id" uuid,
	"chat_message_id" uuid,
	"private_login_id" uuid,
	"created_by" text NOT NULL,
	"author_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sealed" "bytea" NOT NULL,
	"private_owner_id" uuid,
	"date" date NOT NULL,
	"time" text NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"ticked_on" date
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"traveller_id" uuid NOT NULL,
	"kind" text,
	"sealed" "bytea",
	"done" boolean DEFAULT false NOT NULL,
	"document_id" uuid
);
--> statement-breakpoint
CREATE TABLE "travellers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"trip_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "travellers_tripId_memberId_unique" UNIQUE("trip_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sealed" "bytea" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_admitted_by_members_id_fk" FOREIGN KEY ("admitted_by") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_private_login_id_logins_id_fk" FOREIGN KEY ("private_login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_inbox_item_id_inbox_items_id_fk" FOREIGN KEY ("inbox_item_id") REFERENCES "public"."inbox_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_taker_id_members_id_fk" FOREIGN KEY ("taker_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_source_item_id_inbox_items_id_fk" FOREIGN KEY ("source_item_id") REFERENCES "public"."inbox_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_inbox_item_id_inbox_items_id_fk" FOREIGN KEY ("inbox_item_id") REFERENCES "public"."inbox_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_submitted_by_members_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_earlier_copy_id_inbox_items_id_fk" FOREIGN KEY ("earlier_copy_id") REFERENCES "public"."inbox_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_reader_id_members_id_fk" FOREIGN KEY ("reader_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_calls" ADD CONSTRAINT "model_calls_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_calls" ADD CONSTRAINT "model_calls_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_child_id_members_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_token_sessions_id_fk" FOREIGN KEY ("token") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_writes" ADD CONSTRAINT "phone_writes_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_source_item_id_inbox_items_id_fk" FOREIGN KEY ("source_item_id") REFERENCES "public"."inbox_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_chat_message_id_chat_messages_id_fk" FOREIGN KEY ("chat_message_id") REFERENCES "public"."chat_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_private_login_id_logins_id_fk" FOREIGN KEY ("private_login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_decided_by_members_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_private_owner_id_members_id_fk" FOREIGN KEY ("private_owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_traveller_id_travellers_id_fk" FOREIGN KEY ("traveller_id") REFERENCES "public"."travellers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travellers" ADD CONSTRAINT "travellers_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travellers" ADD CONSTRAINT "travellers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travellers" ADD CONSTRAINT "travellers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "logins_household_id_index" ON "logins" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "logins_member_id_index" ON "logins" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "logins_admitted_by_index" ON "logins" USING btree ("admitted_by");--> statement-breakpoint
CREATE INDEX "sessions_household_id_index" ON "sessions" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "sessions_login_id_index" ON "sessions" USING btree ("login_id");--> statement-breakpoint
CREATE INDEX "chat_messages_household_id_position_index" ON "chat_messages" USING btree ("household_id","position") WHERE private_login_id is null;--> statement-breakpoint
CREATE INDEX "chat_messages_private_login_id_position_index" ON "chat_messages" USING btree ("private_login_id","position");--> statement-breakpoint
CREATE INDEX "chat_messages_household_id_status_index" ON "chat_messages" USING btree ("household_id","status");--> statement-breakpoint
CREATE INDEX "chat_messages_author_id_index" ON "chat_messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "chat_messages_asked_at_index" ON "chat_messages" USING btree ("asked_at") WHERE status = 'waiting';--> statement-breakpoint
CREATE INDEX "codes_household_id_index" ON "codes" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "codes_member_id_index" ON "codes" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "codes_created_by_index" ON "codes" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "contacts_household_id_index" ON "contacts" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "documents_household_id_index" ON "documents" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "documents_member_id_index" ON "documents" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "events_household_id_last_date_index" ON "events" USING btree ("household_id","last_date");--> statement-breakpoint
CREATE INDEX "events_source_item_id_index" ON "events" USING btree ("source_item_id");--> statement-breakpoint
CREATE INDEX "events_taker_id_index" ON "events" USING btree ("taker_id");--> statement-breakpoint
CREATE INDEX "files_inbox_item_id_index" ON "files" USING btree ("inbox_item_id");--> statement-breakpoint
CREATE INDEX "files_document_id_index" ON "files" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "files_household_id_index" ON "files" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "inbox_items_household_id_position_index" ON "inbox_items" USING btree ("household_id","position");--> statement-breakpoint
CREATE INDEX "inbox_items_submitted_by_position_index" ON "inbox_items" USING btree ("submitted_by","position");--> statement-breakpoint
CREATE INDEX "inbox_items_household_id_content_hash_index" ON "inbox_items" USING btree ("household_id","content_hash");--> statement-breakpoint
CREATE INDEX "inbox_items_earlier_copy_id_index" ON "inbox_items" USING btree ("earlier_copy_id");--> statement-breakpoint
CREATE INDEX "inbox_items_reader_id_index" ON "inbox_items" USING btree ("reader_id");--> statement-breakpoint
CREATE INDEX "inbox_items_progress_at_index" ON "inbox_items" USING btree ("progress_at") WHERE "inbox_items"."status" = 'processing';--> statement-breakpoint
CREATE INDEX "members_household_id_index" ON "members" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "model_calls_household_id_index" ON "model_calls" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "model_calls_member_id_index" ON "model_calls" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "notes_household_id_index" ON "notes" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "notes_child_id_index" ON "notes" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "notes_author_id_index" ON "notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notices_household_id_key_index" ON "notices" USING btree ("household_id","key");--> statement-breakpoint
CREATE INDEX "notices_document_id_index" ON "notices" USING btree ("document_id") WHERE "notices"."document_id" is not null;--> statement-breakpoint
CREATE INDEX "notices_unsent_index" ON "notices" USING btree ("position") WHERE "notices"."sent_at" is null;--> statement-breakpoint
CREATE INDEX "push_devices_member_id_index" ON "push_devices" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "push_devices_household_id_index" ON "push_devices" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "proposals_household_id_status_index" ON "proposals" USING btree ("household_id","status");--> statement-breakpoint
CREATE INDEX "proposals_household_id_decided_at_index" ON "proposals" USING btree ("household_id","decided_at");--> statement-breakpoint
CREATE INDEX "proposals_source_item_id_index" ON "proposals" USING btree ("source_item_id");--> statement-breakpoint
CREATE INDEX "proposals_chat_message_id_index" ON "proposals" USING btree ("chat_message_id");--> statement-breakpoint
CREATE INDEX "proposals_private_login_id_index" ON "proposals" USING btree ("private_login_id");--> statement-breakpoint
CREATE INDEX "proposals_author_id_index" ON "proposals" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "proposals_decided_by_index" ON "proposals" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "reminders_household_id_private_owner_id_index" ON "reminders" USING btree ("household_id","private_owner_id");--> statement-breakpoint
CREATE INDEX "reminders_private_owner_id_index" ON "reminders" USING btree ("private_owner_id");--> statement-breakpoint
CREATE INDEX "reminders_date_index" ON "reminders" USING btree ("date") WHERE not done;--> statement-breakpoint
CREATE INDEX "checklist_items_traveller_id_index" ON "checklist_items" USING btree ("traveller_id");--> statement-breakpoint
CREATE INDEX "checklist_items_household_id_index" ON "checklist_items" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "checklist_items_document_id_index" ON "checklist_items" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "travellers_household_id_index" ON "travellers" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "travellers_member_id_index" ON "travellers" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "trips_household_id_start_date_index" ON "trips" USING btree ("household_id","start_date");
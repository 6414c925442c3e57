ALTER TABLE "events" ADD COLUMN "detached_from_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "detached_from_date" date;--> statement-breakpoint
CREATE INDEX "events_detached_from_id_index" ON "events" USING btree ("detached_from_id");
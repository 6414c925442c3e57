DROP INDEX "proposals_household_id_status_index";--> statement-breakpoint
CREATE INDEX "proposals_household_id_status_kind_index" ON "proposals" USING btree ("household_id","status","kind");
ALTER TABLE "sync_states" ADD COLUMN "write_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_states" ADD COLUMN "deleted_row_count" integer DEFAULT 0 NOT NULL;
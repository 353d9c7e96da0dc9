CREATE TABLE "edit_verdicts" (
	"user_id" uuid NOT NULL,
	"edit_id" uuid NOT NULL,
	"rejection_code" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "edit_verdicts_user_id_edit_id_pk" PRIMARY KEY("user_id","edit_id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint NOT NULL,
	"account_version" integer DEFAULT 0 NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	"active_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "synced_rows" (
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"stamps" jsonb NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "synced_rows_user_id_entity_id_entity_pk" PRIMARY KEY("user_id","entity_id","entity")
);
--> statement-breakpoint
ALTER TABLE "edit_verdicts" ADD CONSTRAINT "edit_verdicts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "edit_verdicts_expires_at_index" ON "edit_verdicts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "synced_rows_user_id_sequence_index" ON "synced_rows" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "synced_rows_active_index" ON "synced_rows" USING btree ("user_id") WHERE fields->>'active' = 'true' and fields->>'deleted' = 'false';--> statement-breakpoint
CREATE INDEX "synced_rows_library_index" ON "synced_rows" USING btree ("user_id",(fields->>'libraryId')) WHERE fields->>'libraryId' is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "synced_rows_share_token_index" ON "synced_rows" USING btree ((fields->>'shareToken')) WHERE fields->>'shareToken' is not null;
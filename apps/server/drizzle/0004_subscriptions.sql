CREATE TABLE "subscriptions" (
	"platform" text NOT NULL,
	"store_id" text NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"user_id" uuid NOT NULL,
	"tier" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"renewal_tier" text,
	"predecessor_store_id" text,
	"is_superseded" boolean DEFAULT false NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"refresh_attempted_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_pkey" PRIMARY KEY("platform","store_id")
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");
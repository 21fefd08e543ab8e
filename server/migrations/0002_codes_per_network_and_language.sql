CREATE TABLE "deletion_results" (
	"request_hmac" "bytea" PRIMARY KEY NOT NULL,
	"had_account" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
-- Wrong guesses are counted in rate_limits, so a code that has used up its attempts would become valid again.
DELETE FROM "sign_in_codes" WHERE "attempt_count" >= 5;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" bigint PRIMARY KEY NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "client_hmac" "bytea";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "is_sent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "attempt_count";
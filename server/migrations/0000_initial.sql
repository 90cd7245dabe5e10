CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "provider_attempts" (
	"nonce" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"platform" text NOT NULL,
	"visitor" jsonb,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"token_expires_at" bigint NOT NULL,
	"refresh_hash" text NOT NULL,
	"former_refresh_hash" text,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_refresh_hash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_former_refresh_hash_unique" UNIQUE("former_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"display_name" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_ends_at" bigint,
	"trial_used" boolean DEFAULT false NOT NULL,
	"storage_bytes" bigint DEFAULT 0 NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"locale_chosen" boolean DEFAULT false NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"profile_version" integer DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "arrows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"from_card_id" uuid,
	"from_section_id" uuid,
	"to_card_id" uuid,
	"to_section_id" uuid,
	"from_side" text,
	"to_side" text,
	"route" text NOT NULL,
	"heads" text NOT NULL,
	"dash" boolean NOT NULL,
	"color" text,
	"label" text
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"w" double precision NOT NULL,
	"h" double precision NOT NULL,
	"z" integer NOT NULL,
	"color" text,
	"locked" boolean NOT NULL,
	"replaced" jsonb NOT NULL,
	"edited_at" jsonb NOT NULL,
	"kind" text NOT NULL,
	"content" jsonb NOT NULL,
	"section_id" uuid
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"w" double precision NOT NULL,
	"h" double precision NOT NULL,
	"z" integer NOT NULL,
	"color" text,
	"locked" boolean NOT NULL,
	"title" text NOT NULL,
	"parent_id" uuid
);
--> statement-breakpoint
CREATE TABLE "strokes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"points" jsonb NOT NULL,
	"color" text,
	"width" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"path" uuid,
	"name" text NOT NULL,
	"image_type" text,
	CONSTRAINT "blobs_path_unique" UNIQUE("path")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"project_id" uuid,
	"client_id" uuid,
	"path" uuid NOT NULL,
	"bytes" bigint NOT NULL,
	"state" text NOT NULL,
	"state_since" bigint NOT NULL,
	CONSTRAINT "files_one_owner" CHECK (num_nonnulls("files"."project_id", "files"."client_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"member_ids" uuid[] NOT NULL,
	"element_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"project_id" uuid,
	"owner_id" uuid,
	"id" uuid NOT NULL,
	"resource" text NOT NULL,
	"updated_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "write_receipts" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"receipt" jsonb NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "write_receipts_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "columns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"title" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "labels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"color" text
);
--> statement-breakpoint
CREATE TABLE "updates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"work_card_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "work_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"project_id" uuid NOT NULL,
	"replaced" jsonb NOT NULL,
	"edited_at" jsonb NOT NULL,
	"column_id" uuid NOT NULL,
	"order" double precision NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"due_at" timestamp with time zone,
	"done_at" timestamp with time zone,
	"labels" jsonb NOT NULL,
	"owner_ids" jsonb NOT NULL,
	"checklist" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_clocks" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"replaced" jsonb NOT NULL,
	"edited_at" jsonb NOT NULL,
	"title" text NOT NULL,
	"terms" text NOT NULL,
	"signature_path" uuid,
	"signed_at" timestamp with time zone,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"replaced" jsonb NOT NULL,
	"edited_at" jsonb NOT NULL,
	"firm_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"notes" text NOT NULL,
	"contacts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "firms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"description" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"due_at" date NOT NULL,
	"paid_at" date
);
--> statement-breakpoint
CREATE TABLE "photo_pairs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"before_path" uuid NOT NULL,
	"after_path" uuid,
	"caption" text NOT NULL,
	"bytes" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promises" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"text" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" uuid,
	"owner_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"replaced" jsonb NOT NULL,
	"edited_at" jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"summary" text NOT NULL,
	"follow_up_at" timestamp with time zone,
	"reminder_id" text,
	"followed_up" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"email" text NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "invites_project_id_email_unique" UNIQUE("project_id","email")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrows" ADD CONSTRAINT "arrows_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strokes" ADD CONSTRAINT "strokes_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_path_blobs_path_fk" FOREIGN KEY ("path") REFERENCES "public"."blobs"("path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_receipts" ADD CONSTRAINT "write_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "columns" ADD CONSTRAINT "columns_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "labels" ADD CONSTRAINT "labels_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_cards" ADD CONSTRAINT "work_cards_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_clocks" ADD CONSTRAINT "account_clocks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "firms" ADD CONSTRAINT "firms_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_pairs" ADD CONSTRAINT "photo_pairs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promises" ADD CONSTRAINT "promises_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "arrows_project_id_updated_at_index" ON "arrows" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "cards_project_id_updated_at_index" ON "cards" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "sections_project_id_updated_at_index" ON "sections" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "strokes_project_id_updated_at_index" ON "strokes" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "files_project_id_path_index" ON "files" USING btree ("project_id","path");--> statement-breakpoint
CREATE UNIQUE INDEX "files_client_id_path_index" ON "files" USING btree ("client_id","path");--> statement-breakpoint
CREATE INDEX "files_path_index" ON "files" USING btree ("path");--> statement-breakpoint
CREATE INDEX "files_state_state_since_index" ON "files" USING btree ("state","state_since");--> statement-breakpoint
CREATE INDEX "projects_owner_id_index" ON "projects" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "projects_member_ids_index" ON "projects" USING gin ("member_ids");--> statement-breakpoint
CREATE INDEX "tombstones_id_index" ON "tombstones" USING btree ("id");--> statement-breakpoint
CREATE INDEX "tombstones_project_id_updated_at_index" ON "tombstones" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_updated_at_index" ON "tombstones" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "write_receipts_created_at_index" ON "write_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "columns_project_id_updated_at_index" ON "columns" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "labels_project_id_updated_at_index" ON "labels" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "updates_project_id_updated_at_index" ON "updates" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "updates_work_card_id_index" ON "updates" USING btree ("work_card_id");--> statement-breakpoint
CREATE INDEX "work_cards_project_id_updated_at_index" ON "work_cards" USING btree ("project_id","updated_at");--> statement-breakpoint
CREATE INDEX "agreements_owner_id_updated_at_index" ON "agreements" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "agreements_client_id_index" ON "agreements" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "clients_owner_id_updated_at_index" ON "clients" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "clients_firm_id_index" ON "clients" USING btree ("firm_id");--> statement-breakpoint
CREATE INDEX "firms_owner_id_updated_at_index" ON "firms" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "payments_owner_id_updated_at_index" ON "payments" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "payments_client_id_index" ON "payments" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "photo_pairs_owner_id_updated_at_index" ON "photo_pairs" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "photo_pairs_client_id_index" ON "photo_pairs" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "promises_owner_id_updated_at_index" ON "promises" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "promises_client_id_index" ON "promises" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "visits_owner_id_updated_at_index" ON "visits" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "visits_client_id_index" ON "visits" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");
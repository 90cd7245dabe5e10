CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gaps" (
	"after" bigint NOT NULL,
	"before" bigint PRIMARY KEY NOT NULL
);

CREATE TABLE "pending_revocations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"encrypted_grant" "bytea" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);

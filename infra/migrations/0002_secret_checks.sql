CREATE TABLE "secret_checks" (
	"setting_name" text PRIMARY KEY NOT NULL,
	"check_value" text COLLATE "C" NOT NULL
);

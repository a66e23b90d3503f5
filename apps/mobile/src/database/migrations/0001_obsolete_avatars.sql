CREATE TABLE `obsolete_avatars` (
	`storage_id` text PRIMARY KEY NOT NULL
);

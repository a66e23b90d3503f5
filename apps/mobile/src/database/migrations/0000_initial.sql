CREATE TABLE `local_account` (
	`account_id` text PRIMARY KEY NOT NULL,
	`phone_e164` text NOT NULL,
	`session_token` text NOT NULL,
	`is_registered` integer NOT NULL,
	`is_removed` integer NOT NULL,
	`is_deletion_pending` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `blobs` (
	`id` text PRIMARY KEY NOT NULL,
	`message_sequence` integer,
	`avatar_account_id` text,
	`file` blob NOT NULL,
	`size_bytes` integer NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`message_sequence`) REFERENCES `messages`(`sequence`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`avatar_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `blobs_message_sequence_unique` ON `blobs` (`message_sequence`);--> statement-breakpoint
CREATE UNIQUE INDEX `blobs_avatar_account_id_unique` ON `blobs` (`avatar_account_id`);--> statement-breakpoint
CREATE INDEX `blobs_state` ON `blobs` (`state`,`message_sequence`);--> statement-breakpoint
CREATE INDEX `blobs_owner` ON `blobs` (`message_sequence`,`avatar_account_id`);--> statement-breakpoint
CREATE TABLE `discovery_keys` (
	`device_id` text PRIMARY KEY NOT NULL,
	`key` blob NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `calls` (
	`message_sequence` integer PRIMARY KEY NOT NULL,
	`call_id` text NOT NULL,
	`caller_id` text NOT NULL,
	FOREIGN KEY (`message_sequence`) REFERENCES `messages`(`sequence`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `calls_caller` ON `calls` (`caller_id`,`call_id`);--> statement-breakpoint
CREATE TABLE `contact_matching` (
	`id` integer PRIMARY KEY NOT NULL,
	`matched_at` integer NOT NULL,
	`permission_status` text NOT NULL,
	`quota_resets_at` integer NOT NULL,
	`remaining_hash_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `removed_contacts` (
	`account_id_hash` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`account_id` text PRIMARY KEY NOT NULL,
	`is_saved` integer DEFAULT false NOT NULL,
	`is_blocked` integer DEFAULT false NOT NULL,
	`phone_e164` text,
	`claimed_phone_e164` text,
	`local_name` text,
	`address_book_name` text,
	`profile_name` text,
	`avatar` blob,
	`organization_name` text,
	`verified_in_person_at` integer,
	`pending_first_call_green` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outbox_entries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`payload_id` text NOT NULL,
	`device_id` text NOT NULL,
	`priority` integer NOT NULL,
	`is_sent` integer DEFAULT false NOT NULL,
	`resend_count` integer DEFAULT 0 NOT NULL,
	`nonce` text,
	`ciphertext` blob,
	FOREIGN KEY (`payload_id`) REFERENCES `outbox_payloads`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_entries_payload` ON `outbox_entries` (`payload_id`,`device_id`);--> statement-breakpoint
CREATE INDEX `outbox_entries_nonce` ON `outbox_entries` (`device_id`,`nonce`);--> statement-breakpoint
CREATE INDEX `outbox_entries_queue` ON `outbox_entries` (`device_id`,`priority`) WHERE is_sent = 0;--> statement-breakpoint
CREATE TABLE `outbox_payloads` (
	`id` text PRIMARY KEY NOT NULL,
	`message_sequence` integer,
	`type` text NOT NULL,
	`transport` text NOT NULL,
	`fallback` text,
	`fallback_at` integer,
	`follows_transport_mode` integer DEFAULT false NOT NULL,
	`send_at` integer DEFAULT 0 NOT NULL,
	`expires_at` integer NOT NULL,
	`is_verification_step` integer NOT NULL,
	`plaintext` blob NOT NULL,
	FOREIGN KEY (`message_sequence`) REFERENCES `messages`(`sequence`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outbox_payloads_message` ON `outbox_payloads` (`message_sequence`);--> statement-breakpoint
CREATE INDEX `outbox_payloads_fallback` ON `outbox_payloads` (`fallback_at`);--> statement-breakpoint
CREATE INDEX `outbox_payloads_send_time` ON `outbox_payloads` (`send_at`);--> statement-breakpoint
CREATE INDEX `outbox_payloads_expiry` ON `outbox_payloads` (`expires_at`);--> statement-breakpoint
CREATE TABLE `outbox_recipients` (
	`id` integer PRIMARY KEY NOT NULL,
	`payload_id` text NOT NULL,
	`account_id` text NOT NULL,
	FOREIGN KEY (`payload_id`) REFERENCES `outbox_payloads`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_recipients_payload` ON `outbox_recipients` (`payload_id`,`account_id`);--> statement-breakpoint
CREATE INDEX `outbox_recipients_account` ON `outbox_recipients` (`account_id`);--> statement-breakpoint
CREATE TABLE `received_ids` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	`received_at` integer NOT NULL,
	PRIMARY KEY(`account_id`, `id`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `received_ids_time` ON `received_ids` (`received_at`);--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`device_list_hash` text,
	`is_device_list_current` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`status` text NOT NULL,
	`name` text,
	`created_at` integer NOT NULL,
	`last_seen_at` integer NOT NULL,
	`removed_at` integer,
	`identity_public_key` blob NOT NULL,
	`pq_public_key` blob NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `devices_account` ON `devices` (`account_id`,`status`,`fingerprint`);--> statement-breakpoint
CREATE TABLE `trusted_fingerprints` (
	`account_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`level` text NOT NULL,
	PRIMARY KEY(`account_id`, `fingerprint`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `live_locations` (
	`message_sequence` integer PRIMARY KEY NOT NULL,
	`expires_at` integer NOT NULL,
	`stopped_at` integer,
	`position` blob,
	`update_index` integer DEFAULT -1 NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`message_sequence`) REFERENCES `messages`(`sequence`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outgoing_shares` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`message_sequence` integer,
	`started_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`next_update_at` integer NOT NULL,
	`has_internet_consent` integer NOT NULL,
	`has_bluetooth_failed` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`message_sequence`) REFERENCES `messages`(`sequence`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outgoing_shares_conversation_id_unique` ON `outgoing_shares` (`conversation_id`);--> statement-breakpoint
CREATE INDEX `outgoing_shares_message` ON `outgoing_shares` (`message_sequence`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`contact_id` text,
	`member_ids` text NOT NULL,
	`former_member_ids` text DEFAULT '[]' NOT NULL,
	`draft` text DEFAULT '' NOT NULL,
	`has_left` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`contact_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `conversations_contact` ON `conversations` (`contact_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`sender_id` text NOT NULL,
	`direction` text NOT NULL,
	`content` blob NOT NULL,
	`transport` text NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`is_unread` integer DEFAULT false NOT NULL,
	`is_from_unverified_key` integer DEFAULT false NOT NULL,
	`is_call_protected` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sender_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_sender` ON `messages` (`sender_id`,`id`);--> statement-breakpoint
CREATE INDEX `messages_conversation` ON `messages` (`conversation_id`);--> statement-breakpoint
CREATE INDEX `messages_unread` ON `messages` (`conversation_id`,`is_unread`) WHERE is_unread = 1;--> statement-breakpoint
CREATE TABLE `own_profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`avatar` blob
);
--> statement-breakpoint
CREATE TABLE `profile_recipients` (
	`account_id` text PRIMARY KEY NOT NULL,
	`transport` text,
	`payload_id` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `accepted_handshakes` (
	`session_id` text PRIMARY KEY NOT NULL,
	`signed_prekey_id` integer NOT NULL,
	FOREIGN KEY (`signed_prekey_id`) REFERENCES `prekeys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `chat_keys` (
	`device_id` text NOT NULL,
	`id` text NOT NULL,
	`key` blob NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`device_id`, `id`),
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `prekeys` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`private_prekey` blob NOT NULL,
	`public_prekey` blob,
	`is_uploaded` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`retired_at` integer
);
--> statement-breakpoint
CREATE TABLE `session_resets` (
	`device_id` text PRIMARY KEY NOT NULL,
	`reset_at` integer NOT NULL,
	`failed_session_id` text,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`recency` integer NOT NULL,
	`can_send` integer NOT NULL,
	`state` blob NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_device` ON `sessions` (`device_id`,`recency`);--> statement-breakpoint
CREATE TABLE `shortcut_contacts` (
	`account_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `voice_profiles` (
	`account_id` text PRIMARY KEY NOT NULL,
	`model_id` text NOT NULL,
	`embedding` blob NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE TABLE `access_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`session_key_hash` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`session_key_hash`) REFERENCES `sessions`(`key_hash`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `access_tokens_session_key_hash` ON `access_tokens` (`session_key_hash`);--> statement-breakpoint
CREATE TABLE `database_identity` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`sequence` integer NOT NULL,
	`device_id` text NOT NULL,
	`replaced_versions` text NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`user_id`, `type`, `id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `records_user_id_sequence` ON `records` (`user_id`,`sequence`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`key_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`min_generation` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user_id` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`code_hmac` text,
	`sent_at` integer NOT NULL,
	`attempt_count` integer NOT NULL,
	`failure_times` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_sent_at` ON `sign_in_codes` (`sent_at`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);
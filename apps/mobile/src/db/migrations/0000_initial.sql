CREATE TABLE `backfill_checkpoints` (
	`habit_id` text PRIMARY KEY NOT NULL,
	`next_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `check_ins_by_habit` ON `check_ins` (`habit_id`,`state`,`date`);--> statement-breakpoint
CREATE INDEX `check_ins_by_date` ON `check_ins` (`state`,`date`,`habit_id`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`days` text NOT NULL,
	`schedules` text NOT NULL,
	`reminder_time` text,
	`follow_up_time` text,
	`created_at` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`quote_id` text,
	`prompt_source` text,
	`prompt_text` text,
	`conflict_of_id` text,
	`title` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `journal_entries_id_unique` ON `journal_entries` (`id`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_date` ON `journal_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_type` ON `journal_entries` (`type`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_quote` ON `journal_entries` (`quote_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `book_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`book_id` integer NOT NULL,
	`last_section_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `completions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`finished_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `episode_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`episode_id` text NOT NULL,
	`position_sec` integer NOT NULL,
	`played_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercises_done` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`principle_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`done_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`quote_id` text NOT NULL,
	`saved_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`base_updated_at` integer,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `record_versions_by_sync_status` ON `record_versions` (`sync_status`);--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`language` text NOT NULL,
	`morning_time` text,
	`evening_time` text
);

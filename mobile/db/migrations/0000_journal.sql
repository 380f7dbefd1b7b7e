CREATE TABLE `account` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`sync_cursor` text,
	`last_sync_at` text
);
--> statement-breakpoint
CREATE TABLE `form_drafts` (
	`form_name` text PRIMARY KEY NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`topic` text,
	`method` text NOT NULL,
	`lines` text NOT NULL,
	`primary_number` integer NOT NULL,
	`resulting_number` integer,
	`changing_positions` text NOT NULL,
	`status` text NOT NULL,
	`review_date` text,
	`parent_reading_id` text,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_reason` text,
	`question` text NOT NULL,
	`outcome` text NOT NULL,
	`notes` text NOT NULL,
	`search_text` text NOT NULL,
	`interpretations` text NOT NULL,
	`versions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `readings_created_at` ON `readings` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `readings_sync_state` ON `readings` (`sync_state`);--> statement-breakpoint
CREATE INDEX `readings_drafts` ON `readings` (`status`) WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX `readings_primary_number` ON `readings` (`primary_number`,`changing_positions`,`resulting_number`);--> statement-breakpoint
CREATE INDEX `readings_resulting_number` ON `readings` (`resulting_number`,`primary_number`);--> statement-breakpoint
CREATE INDEX `readings_with_notation` ON `readings` (`created_at`) WHERE (search_text glob '*.[1-6]*' or search_text glob '*>*' or search_text glob '*→*');--> statement-breakpoint
CREATE INDEX `readings_review_date` ON `readings` (`review_date`) WHERE review_date is not null;--> statement-breakpoint
CREATE INDEX `readings_parent_reading_id` ON `readings` (`parent_reading_id`) WHERE parent_reading_id is not null;--> statement-breakpoint
CREATE TABLE `tombstones` (
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`rejection_reason` text,
	`versions` text NOT NULL,
	PRIMARY KEY(`user_id`, `id`)
);

CREATE TABLE `day_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`mode` text,
	`am_in` text,
	`am_out` text,
	`pm_in` text,
	`pm_out` text,
	`ends_next_day` integer NOT NULL,
	`break_minutes` integer NOT NULL,
	`minutes` integer NOT NULL,
	`remark` text NOT NULL,
	`is_overtime_approved` integer NOT NULL,
	`scheduled_shift` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "minutes_within_one_day" CHECK(minutes BETWEEN 0 AND 1440)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `day_entries_date_unique` ON `day_entries` (`date`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`school` text NOT NULL,
	`course` text NOT NULL,
	`company` text NOT NULL,
	`supervisor_name` text NOT NULL,
	`supervisor_position` text NOT NULL,
	`required_hours` real NOT NULL,
	`prior_hours` real NOT NULL,
	`deadline_date` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `schedule` (
	`id` integer PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`am_in` text,
	`am_out` text,
	`pm_in` text,
	`pm_out` text,
	`ends_next_day` integer NOT NULL,
	`break_minutes` integer NOT NULL,
	`lunch_end_for_quick_log` text GENERATED ALWAYS AS (pm_in) VIRTUAL,
	`workdays` text NOT NULL,
	`weekday_shifts` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`counts_scheduled_hours_only` integer NOT NULL,
	`daily_cap_minutes` integer,
	`reminder_on` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`reminds_on_workdays_only` integer NOT NULL,
	`reminds_to_time_out` integer NOT NULL,
	`theme` text NOT NULL,
	`language` text NOT NULL,
	`celebrated` integer NOT NULL,
	`last_backup_at` text,
	`report_style` text NOT NULL,
	`paper_size` text NOT NULL,
	`has_signature_lines` integer NOT NULL
);

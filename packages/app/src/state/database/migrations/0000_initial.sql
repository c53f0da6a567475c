CREATE TABLE `analyses` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`mode` text NOT NULL,
	`party_side` text NOT NULL,
	`trial_phase` text NOT NULL,
	`case_notes` text NOT NULL,
	`opposing_argument` text NOT NULL,
	`recording_id` text NOT NULL,
	`status` text NOT NULL,
	`parent_analysis_id` text,
	`series_id` text NOT NULL,
	`take_number` integer NOT NULL,
	`juror_persona_ids` text NOT NULL,
	`scores` text,
	`words_per_minute` integer,
	`route` text NOT NULL,
	`own_key_token_usage` text,
	`error` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`parent_analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `analyses_listing_index` ON `analyses` (`created_at`,`mode`,`search_title`);--> statement-breakpoint
CREATE INDEX `analyses_series_index` ON `analyses` (`series_id`);--> statement-breakpoint
CREATE TABLE `custom_personas` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`background` text NOT NULL,
	`worldview` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`analysis_id` text NOT NULL,
	`route` text NOT NULL,
	`user_id` text,
	`personas` text NOT NULL,
	`state` text NOT NULL,
	`checkpoint` text NOT NULL,
	FOREIGN KEY (`analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_analysisId_unique` ON `jobs` (`analysis_id`);--> statement-breakpoint
CREATE TABLE `juror_results` (
	`id` integer PRIMARY KEY NOT NULL,
	`analysis_id` text NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`analysis_id`) REFERENCES `results`(`analysis_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `juror_results_analysis_index` ON `juror_results` (`analysis_id`);--> statement-breakpoint
CREATE TABLE `pending_job_deletions` (
	`job_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`local_uri` text NOT NULL,
	`kind` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`source` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recordings_localUri_unique` ON `recordings` (`local_uri`);--> statement-breakpoint
CREATE TABLE `results` (
	`analysis_id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`analysis_id`) REFERENCES `analyses`(`id`) ON UPDATE no action ON DELETE cascade
);

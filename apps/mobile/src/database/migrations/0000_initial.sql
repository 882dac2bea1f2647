CREATE TABLE `elevation_grids` (
	`field_id` text PRIMARY KEY NOT NULL,
	`bounds` text NOT NULL,
	`grid` text NOT NULL,
	FOREIGN KEY (`field_id`) REFERENCES `fields`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `fields` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`area_ha` real NOT NULL,
	`crop` text,
	`row_spacing_cm` real,
	`seeding_rate_per_acre` real,
	`obstacle_height_m` real,
	`refreshed_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`boundary` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `file_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `active_flights` (
	`session_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`route` text NOT NULL,
	`drain_pct_per_second` real DEFAULT 0 NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `flight_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `confirmed_photos` (
	`session_id` text NOT NULL,
	`file_index` integer NOT NULL,
	`photo_index` integer NOT NULL,
	PRIMARY KEY(`session_id`, `file_index`),
	FOREIGN KEY (`session_id`) REFERENCES `flight_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `session_media` (
	`session_id` text PRIMARY KEY NOT NULL,
	`first_photo_index` integer NOT NULL,
	`first_file_index` integer NOT NULL,
	`files` text,
	FOREIGN KEY (`session_id`) REFERENCES `flight_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `flight_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`mission_id` text NOT NULL,
	`battery_index` integer NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`photos_taken` integer NOT NULL,
	`end_reason` text,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `flight_sessions_mission_index` ON `flight_sessions` (`mission_id`);--> statement-breakpoint
CREATE TABLE `missions` (
	`id` text PRIMARY KEY NOT NULL,
	`field_id` text NOT NULL,
	`status` text NOT NULL,
	`crop` text,
	`row_spacing_cm` real,
	`seeding_rate_per_acre` real,
	`flying_device_id` text,
	`resume_index` integer NOT NULL,
	`resume_point` text,
	`flown_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`boundary` text NOT NULL,
	`plan` text,
	FOREIGN KEY (`field_id`) REFERENCES `fields`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `missions_field_index` ON `missions` (`field_id`);--> statement-breakpoint
CREATE TABLE `offline_products` (
	`product_id` text PRIMARY KEY NOT NULL,
	`levels` text NOT NULL,
	`saved_byte_count` integer NOT NULL,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `offline_requests` (
	`mission_id` text PRIMARY KEY NOT NULL,
	`extent` text NOT NULL,
	`is_cellular_allowed` integer NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`operation` text NOT NULL,
	`server_values` text DEFAULT '{}' NOT NULL,
	`base_text` text,
	`state` text DEFAULT 'pending' NOT NULL,
	`rejection_reason` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_entityId_unique` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`mission_id` text NOT NULL,
	`session_id` text,
	`file_name` text NOT NULL,
	`band` text NOT NULL,
	`capture_id` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`alt_m` real,
	`taken_at` text NOT NULL,
	`byte_count` integer NOT NULL,
	`sha256` text NOT NULL,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	`remote_key` text,
	`local_uri` text,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_mission_index` ON `photos` (`mission_id`,`upload_state`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`mission_id` text NOT NULL,
	`field_id` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`progress` text,
	`failure_reason` text,
	`tile_url_template` text,
	`bounds` text NOT NULL,
	`stats` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `products_mission_index` ON `products` (`mission_id`);--> statement-breakpoint
CREATE INDEX `products_field_index` ON `products` (`field_id`);--> statement-breakpoint
CREATE TABLE `remote_deletions` (
	`entity_id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`needs_confirmation` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scout_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`field_id` text NOT NULL,
	`product_id` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`text` text NOT NULL,
	`photo_id` text,
	`photo_uri` text,
	`is_conflict_copy` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`field_id`) REFERENCES `fields`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scout_notes_field_index` ON `scout_notes` (`field_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`default_front_overlap_pct` integer NOT NULL,
	`default_side_overlap_pct` integer NOT NULL,
	`is_wifi_only` integer NOT NULL,
	`has_color_blind_palette` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursor` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`is_complete` integer NOT NULL,
	`synced_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mission_uploads` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mission_id` text NOT NULL,
	`is_paused` integer DEFAULT false NOT NULL,
	`expected_photo_count` integer DEFAULT 0 NOT NULL,
	`is_incomplete_accepted` integer DEFAULT false NOT NULL,
	`requested_photo_count` integer DEFAULT 0 NOT NULL,
	`refusal_reason` text,
	FOREIGN KEY (`mission_id`) REFERENCES `missions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `mission_uploads_missionId_unique` ON `mission_uploads` (`mission_id`);--> statement-breakpoint
CREATE TABLE `note_photo_uploads` (
	`note_id` text PRIMARY KEY NOT NULL,
	`photo_id` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`retry_at_millis` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `scout_notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `upload_failures` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`attempt_count` integer NOT NULL,
	`code` text NOT NULL,
	`retry_at_millis` integer,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`kind` text NOT NULL,
	`locator` text NOT NULL,
	`encoding` text,
	`progress` real NOT NULL,
	`excerpt` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bookmarks_by_progress` ON `bookmarks` (`book_id`,`progress`);--> statement-breakpoint
CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`title_sort_key` text NOT NULL,
	`title_search_key` text NOT NULL,
	`format` text NOT NULL,
	`file_path` text NOT NULL,
	`file_size` integer NOT NULL,
	`fingerprint` text NOT NULL,
	`opening_key` text,
	`encoding` text,
	`join_lines` integer DEFAULT false NOT NULL,
	`join_profile` text,
	`added_at` integer NOT NULL,
	`last_opened_at` integer,
	`progress` real DEFAULT 0 NOT NULL,
	`last_locator` text NOT NULL,
	`locator_encoding` text,
	`page_number` integer,
	`position_saved_at` integer,
	`language` text NOT NULL,
	`cover_path` text,
	`has_edits` integer DEFAULT false NOT NULL,
	`reading_mode` text NOT NULL,
	`shelf_id` text,
	FOREIGN KEY (`shelf_id`) REFERENCES `shelves`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `books_by_title` ON `books` (`title_sort_key`);--> statement-breakpoint
CREATE INDEX `books_by_fingerprint` ON `books` (`fingerprint`);--> statement-breakpoint
CREATE INDEX `books_by_opening` ON `books` (`opening_key`);--> statement-breakpoint
CREATE INDEX `books_by_last_opened` ON `books` (`last_opened_at`);--> statement-breakpoint
CREATE INDEX `books_by_shelf` ON `books` (`shelf_id`,`title_sort_key`);--> statement-breakpoint
CREATE TABLE `shelves` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `shelves_name_unique` ON `shelves` (`name`);--> statement-breakpoint
CREATE TABLE `chapter_scans` (
	`book_id` text PRIMARY KEY NOT NULL,
	`scanned_section_count` integer NOT NULL,
	`resume_state` text,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `chapters` (
	`id` integer PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`index` integer NOT NULL,
	`title` text NOT NULL,
	`edited_title` text,
	`start_offset` integer NOT NULL,
	`progress` real NOT NULL,
	`depth` integer NOT NULL,
	`number` real,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chapters_by_index` ON `chapters` (`book_id`,`index`);--> statement-breakpoint
CREATE INDEX `chapters_by_offset` ON `chapters` (`book_id`,`start_offset`);--> statement-breakpoint
CREATE INDEX `chapters_by_progress` ON `chapters` (`book_id`,`progress`);--> statement-breakpoint
CREATE TABLE `comic_pages` (
	`book_id` text NOT NULL,
	`index` integer NOT NULL,
	`image_path` text NOT NULL,
	`image_type` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`spread_index` integer NOT NULL,
	`header_offset` integer NOT NULL,
	`compressed_size` integer NOT NULL,
	`uncompressed_size` integer NOT NULL,
	`compression_method` integer NOT NULL,
	`crc32` integer NOT NULL,
	PRIMARY KEY(`book_id`, `index`),
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `font_files` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`path` text NOT NULL,
	`fingerprint` text NOT NULL,
	`imported_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `font_files_fingerprint_unique` ON `font_files` (`fingerprint`);--> statement-breakpoint
CREATE TABLE `page_edits` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`encoding` text,
	`section_index` integer NOT NULL,
	`start_offset` integer NOT NULL,
	`end_offset` integer NOT NULL,
	`original_text` text NOT NULL,
	`new_text` text NOT NULL,
	`saved_at` integer NOT NULL,
	`batch_id` text,
	`batch_query` text,
	`batch_replacement` text,
	`superseded_edits` text,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `page_edits_by_section` ON `page_edits` (`book_id`,`encoding`,`section_index`,`start_offset`);--> statement-breakpoint
CREATE TABLE `app_prefs` (
	`id` text PRIMARY KEY NOT NULL,
	`ui_language` text NOT NULL,
	`default_reading_mode` text NOT NULL,
	`library_sort` text NOT NULL,
	`library_layout` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reader_prefs` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text,
	`font_id` text NOT NULL,
	`weight` integer NOT NULL,
	`size` integer NOT NULL,
	`letter_spacing` real NOT NULL,
	`line_spacing` real NOT NULL,
	`paragraph_spacing` integer NOT NULL,
	`margin` integer NOT NULL,
	`brightness` real,
	`theme` text NOT NULL,
	`volume_keys` integer NOT NULL,
	`indent_first_line` integer NOT NULL,
	`keep_screen_on` integer NOT NULL,
	`tap_layout` text NOT NULL,
	`transition` text NOT NULL,
	`auto_scroll_speed` integer NOT NULL,
	`two_page_spread` integer NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tts_prefs` (
	`id` text PRIMARY KEY NOT NULL,
	`voice_id` text,
	`rate` real NOT NULL,
	`pitch` real NOT NULL,
	`sleep_mode` text NOT NULL,
	`skip_hanja_glosses` integer NOT NULL,
	`has_requested_notification_permission` integer NOT NULL
);

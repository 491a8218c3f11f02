CREATE VIRTUAL TABLE `journal_search` USING fts5(
	`title`,
	`body`,
	content = 'journal_entries',
	content_rowid = 'row_id',
	tokenize = 'unicode61 remove_diacritics 2',
	prefix = '1 2 3',
	detail = none,
	columnsize = 0
);
--> statement-breakpoint
INSERT INTO `journal_search` (`journal_search`, rank) VALUES ('automerge', 16);
--> statement-breakpoint
CREATE TRIGGER `journal_search_insert` AFTER INSERT ON `journal_entries` BEGIN
	INSERT INTO `journal_search` (rowid, `title`, `body`) VALUES (new.`row_id`, new.`title`, new.`body`);
END;
--> statement-breakpoint
CREATE TRIGGER `journal_search_delete` AFTER DELETE ON `journal_entries` BEGIN
	INSERT INTO `journal_search` (`journal_search`, rowid, `title`, `body`) VALUES ('delete', old.`row_id`, old.`title`, old.`body`);
END;
--> statement-breakpoint
CREATE TRIGGER `journal_search_update` AFTER UPDATE ON `journal_entries`
WHEN old.`title` IS NOT new.`title` OR old.`body` IS NOT new.`body` BEGIN
	INSERT INTO `journal_search` (`journal_search`, rowid, `title`, `body`) VALUES ('delete', old.`row_id`, old.`title`, old.`body`);
	INSERT INTO `journal_search` (rowid, `title`, `body`) VALUES (new.`row_id`, new.`title`, new.`body`);
END;

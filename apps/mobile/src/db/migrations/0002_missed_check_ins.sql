CREATE TRIGGER `backfill_check_in_insert` AFTER INSERT ON `check_ins`
WHEN new.`state` = 'done' BEGIN
	DELETE FROM `check_ins` WHERE `id` = 'missed:' || new.`habit_id` || ':' || new.`date`;
END;
--> statement-breakpoint
CREATE TRIGGER `backfill_check_in_delete` AFTER DELETE ON `check_ins` BEGIN
	UPDATE `backfill_checkpoints` SET `next_date` = old.`date`
	WHERE `habit_id` = old.`habit_id` AND `next_date` > old.`date`;
END;
--> statement-breakpoint
CREATE TRIGGER `backfill_habit_update` AFTER UPDATE ON `habits`
WHEN old.`schedules` IS NOT new.`schedules` BEGIN
	DELETE FROM `backfill_checkpoints` WHERE `habit_id` = old.`id`;
END;
--> statement-breakpoint
CREATE TRIGGER `backfill_habit_delete` AFTER DELETE ON `habits` BEGIN
	DELETE FROM `backfill_checkpoints` WHERE `habit_id` = old.`id`;
	DELETE FROM `check_ins` WHERE `habit_id` = old.`id` AND `state` = 'missed' AND `id` LIKE 'missed:%';
END;

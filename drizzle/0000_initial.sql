CREATE TABLE `Entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`isPremium` integer NOT NULL,
	`productId` text,
	`expiresAt` integer,
	`renewsAt` integer,
	`lastVerifiedAt` integer NOT NULL,
	`queriedExpiresAt` integer
);
--> statement-breakpoint
CREATE TABLE `FamilySpace` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`pinHash` text NOT NULL,
	`pinSalt` text NOT NULL,
	`pinLength` integer NOT NULL,
	`recoveryQ` text NOT NULL,
	`recoveryHash` text NOT NULL,
	`recoverySalt` text NOT NULL,
	`createdAt` integer NOT NULL,
	`theme` text DEFAULT 'forest' NOT NULL,
	`colorScheme` text DEFAULT 'system' NOT NULL,
	`analyticsOptIn` integer DEFAULT false NOT NULL,
	`weekendDays` text DEFAULT '[0,6]' NOT NULL,
	`straightToToday` integer DEFAULT false NOT NULL,
	`timerEndAlert` integer DEFAULT true NOT NULL,
	`timerWarningAlert` integer DEFAULT false NOT NULL,
	`reviewReminderHour` integer,
	`checklistDismissed` integer DEFAULT false NOT NULL,
	`lastBackupAt` integer
);
--> statement-breakpoint
CREATE TABLE `Profile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	`avatar` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`goalRewardId` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Balance` (
	`profileId` text PRIMARY KEY NOT NULL,
	`bankMin` integer DEFAULT 0 NOT NULL,
	`todayMin` integer DEFAULT 0 NOT NULL,
	`reservedMin` integer DEFAULT 0 NOT NULL,
	`day` text NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "Balance_nonNegative" CHECK(bankMin >= 0 AND todayMin >= 0 AND reservedMin >= 0)
);
--> statement-breakpoint
CREATE TABLE `LedgerEntry` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`profileId` text NOT NULL,
	`type` text NOT NULL,
	`minutes` integer NOT NULL,
	`bucket` text NOT NULL,
	`counterBucket` text,
	`refId` text,
	`reversedEntryId` text,
	`title` text,
	`icon` text,
	`reason` text,
	`day` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `LedgerEntry_day` ON `LedgerEntry` (`day`);--> statement-breakpoint
CREATE INDEX `LedgerEntry_type_day` ON `LedgerEntry` (`type`,`day`);--> statement-breakpoint
CREATE INDEX `LedgerEntry_profileId_day` ON `LedgerEntry` (`profileId`,`day`);--> statement-breakpoint
CREATE INDEX `LedgerEntry_refId` ON `LedgerEntry` (`refId`);--> statement-breakpoint
CREATE TABLE `RolloverEffect` (
	`profileId` text NOT NULL,
	`day` text NOT NULL,
	`bankMin` integer NOT NULL,
	`todayMin` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `RolloverEffect_day` ON `RolloverEffect` (`day`);--> statement-breakpoint
CREATE TABLE `RewardRequest` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`rewardId` text NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`costMin` integer NOT NULL,
	`status` text NOT NULL,
	`day` text NOT NULL,
	`at` integer NOT NULL,
	`decidedAt` integer,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`rewardId`) REFERENCES `Reward`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `RewardRequest_status` ON `RewardRequest` (`status`);--> statement-breakpoint
CREATE TABLE `Reward` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`costMin` integer NOT NULL,
	`kind` text NOT NULL,
	`assignedProfileIds` text NOT NULL,
	`isCustom` integer NOT NULL,
	`ideaKey` text,
	`createdAt` integer NOT NULL,
	`deletedAt` integer
);
--> statement-breakpoint
CREATE TABLE `CalendarException` (
	`date` text PRIMARY KEY NOT NULL,
	`ruleSetId` text,
	`noAllowance` integer NOT NULL,
	FOREIGN KEY (`ruleSetId`) REFERENCES `RuleSet`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `RuleSet` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`dayType` text NOT NULL,
	`profileId` text,
	`allowanceMin` integer NOT NULL,
	`maxAvailableMin` integer NOT NULL,
	`carryMode` text NOT NULL,
	`carryCapMin` integer NOT NULL,
	`specialRanges` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `Report` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`taskId` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`valueMin` integer NOT NULL,
	`countable` integer NOT NULL,
	`quantity` integer NOT NULL,
	`note` text,
	`photoUri` text,
	`status` text NOT NULL,
	`awardedMin` integer,
	`parentComment` text,
	`retryComment` text,
	`day` text NOT NULL,
	`createdAt` integer NOT NULL,
	`reviewedAt` integer,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`taskId`) REFERENCES `Task`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `Report_day` ON `Report` (`day`);--> statement-breakpoint
CREATE INDEX `Report_status_reviewedAt` ON `Report` (`status`,`reviewedAt`);--> statement-breakpoint
CREATE INDEX `Report_status_day_photoUri` ON `Report` (`status`,`day`,`photoUri`) WHERE photoUri IS NOT NULL;--> statement-breakpoint
CREATE TABLE `RestDay` (
	`profileId` text NOT NULL,
	`day` text NOT NULL,
	PRIMARY KEY(`profileId`, `day`),
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `Streak` (
	`profileId` text PRIMARY KEY NOT NULL,
	`current` integer DEFAULT 0 NOT NULL,
	`best` integer DEFAULT 0 NOT NULL,
	`lastDay` text,
	`checkpoint` text,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `Task` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`valueMin` integer NOT NULL,
	`countable` integer NOT NULL,
	`dailyLimit` integer NOT NULL,
	`weekdays` text NOT NULL,
	`timeOfDay` text NOT NULL,
	`assignedProfileIds` text NOT NULL,
	`isShared` integer NOT NULL,
	`isCustom` integer NOT NULL,
	`packId` text,
	`packTaskKey` text,
	`active` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`deletedAt` integer
);
--> statement-breakpoint
CREATE TABLE `TimerSession` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`state` text NOT NULL,
	`debitMin` integer NOT NULL,
	`remainingSec` integer NOT NULL,
	`checkpointAt` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`pausedAt` integer,
	`notificationId` text NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `Profile`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `TimerSession_dismissed` ON `TimerSession` (`dismissed`);
import { listProducts, purchasePremium } from '@/core/billing/store-operations';
import { type Core, openCore } from '@/core/core';
import { createFamily } from '@/core/family/family-commands';
import { saveProfile } from '@/core/profiles/profile-commands';
import type { ProfileInput } from '@/core/profiles/profile-schema';
import { requireFound } from '@/core/refusal';
import { submitReport } from '@/core/reports/report-commands';
import type { ReportDetails } from '@/core/reports/report-schema';
import { addRewardIdeas } from '@/core/rewards/reward-ideas';
import { listRewards } from '@/core/rewards/reward-queries';
import { listRuleSets } from '@/core/rules/rule-config';
import { type DayRules, isFamilyDefault } from '@/core/rules/rule-set';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import type { RuleSetInput } from '@/core/rules/rule-set-schema';
import type { Services } from '@/core/services';
import { importPack, type PackId } from '@/core/tasks/packs';
import { saveTask } from '@/core/tasks/task-commands';
import { DEFAULT_TASK_OPTIONS, type TaskInput } from '@/core/tasks/task-schema';
import { addDays, type Day, getLocalDay } from '@/core/time/day';
import { getDayStart } from '@/core/time/day-start';
import { MS_PER_HOUR, MS_PER_MIN } from '@/core/time/duration';

import bedroomPhoto from './bedroom-photo.json';
import { SAMPLE_CREDENTIALS } from './credentials';

type NewProfile = Omit<ProfileInput, 'id'>;

/** Runs the real commands on a clock of its own, so that a sample can have a past. */
export class SampleBuilder {
  readonly core: Core;
  private readonly cursor: { time: number };
  private readonly now: number;

  private constructor(core: Core, cursor: { time: number }) {
    this.core = core;
    this.cursor = cursor;
    this.now = cursor.time;
  }

  static async open(services: Services): Promise<SampleBuilder> {
    const cursor = { time: services.clock.getTime() };
    const clock = { getTime: () => cursor.time, getTimeZone: () => services.clock.getTimeZone() };
    return new SampleBuilder(await openCore({ ...services, clock }), cursor);
  }

  createId(): string {
    return this.core.services.crypto.createUuid();
  }

  /** Returns the day that is `dayOffset` days from the real today. */
  getDay(dayOffset: number): Day {
    return addDays(getLocalDay(this.now, this.core.services.clock.getTimeZone()), dayOffset);
  }

  setClock(dayOffset: number, hour: number): void {
    this.cursor.time =
      getDayStart(this.getDay(dayOffset), this.core.services.clock.getTimeZone()) +
      hour * MS_PER_HOUR;
  }

  /** Sets the clock to `minutes` before the real time, but not before today's start. */
  setClockBeforeNow(minutes: number): void {
    this.setClock(0, 0);
    this.cursor.time = Math.max(this.cursor.time, this.now - minutes * MS_PER_MIN);
  }

  /** Returns the id of the first profile. */
  async createFamily(name: string, profile: NewProfile): Promise<string> {
    const id = this.createId();
    await this.core.runCommand(createFamily, {
      name,
      credentials: SAMPLE_CREDENTIALS,
      profile: { ...profile, id },
    });
    return id;
  }

  async buyPremium(): Promise<void> {
    const products = await listProducts(this.core);
    await purchasePremium(
      this.core,
      requireFound(products.find(({ period }) => period === 'yearly')).productId,
    );
  }

  async addProfile(profile: NewProfile): Promise<string> {
    const id = this.createId();
    await this.core.runCommand(saveProfile, { ...profile, id });
    return id;
  }

  async setDefaultRules(rules: DayRules): Promise<void> {
    const ruleSets = await this.core.runQuery(listRuleSets);
    await this.core.runCommand(saveRuleSet, {
      ...requireFound(ruleSets.find(isFamilyDefault)),
      ...rules,
    });
  }

  async addRuleSet(
    ruleSet: DayRules & Pick<RuleSetInput, 'name' | 'dayType'> & Partial<RuleSetInput>,
  ): Promise<string> {
    const id = this.createId();
    await this.core.runCommand(saveRuleSet, { id, profileId: null, specialRanges: [], ...ruleSet });
    return id;
  }

  async addTask(
    task: Pick<TaskInput, 'title' | 'icon' | 'valueMin'> & Partial<TaskInput>,
  ): Promise<string> {
    const id = this.createId();
    await this.core.runCommand(saveTask, {
      id,
      ...DEFAULT_TASK_OPTIONS,
      ...task,
    });
    return id;
  }

  async addPackTasks(packId: PackId, taskKeys: string[]): Promise<void> {
    await this.core.runCommand(importPack, { packId, taskKeys, assignedProfileIds: [] });
  }

  async addRewardIdea(ideaKey: string): Promise<string> {
    await this.core.runCommand(addRewardIdeas, { ideaKeys: [ideaKey], assignedProfileIds: [] });
    const rewards = await this.core.runQuery(listRewards);
    return requireFound(rewards.find((reward) => reward.ideaKey === ideaKey)).id;
  }

  async addReport(
    profileId: string,
    taskId: string,
    details: Partial<ReportDetails> = {},
  ): Promise<string> {
    const id = this.createId();
    await this.core.runCommand(submitReport, {
      id,
      profileId,
      taskId,
      quantity: 1,
      note: '',
      photoUri: null,
      ...details,
    });
    return id;
  }

  /** Saves a drawing of a bedroom and returns its file name. */
  async addPhoto(): Promise<string> {
    const fileName = `${this.createId()}.jpg`;
    const bytes = Uint8Array.from(atob(bedroomPhoto.base64), (character) =>
      character.charCodeAt(0),
    );
    await this.core.services.photos.writePhoto(fileName, bytes);
    return fileName;
  }
}

import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Replica } from '../replica/replica';
import type { EntityName } from '../replica/types';
import type { Load } from '../replica/writer';

import { commitLoads } from './commit';
import { type Entity, USERS } from './entities';
import { type Extract, extractChanges, type Faulty, type Reading, type Refusal } from './extract';
import { count, type Fault, messageOf } from './faults';
import type { Mapping } from './mapping';
import type { Session, Source } from './sources/types';
import { stage } from './stage';

const PROGRESS_MS = 3000;

export interface SyncSetup {
  source: Source;
  mapping: Mapping;
  entities: readonly Entity[];
  timeZone: string;
  /** Told every few seconds how an entity's first load is going. */
  onProgress?(message: string): void;
}

export interface SyncResult {
  faults: Fault[];
  /** Entities that keep their last good data. */
  heldBack: EntityName[];
  /** How many rows were read for each entity that changed. */
  loaded: Map<EntityName, number>;
}

type Readings = Map<Entity, Reading>;

const failure = (entity: EntityName, error: unknown): Faulty => ({
  outcome: 'faulty',
  faults: [{ entity, problem: messageOf(error) }],
});

/** The ERP can't be reached, or the connection broke. */
export class ErpUnavailable extends Error {}

/** Brings a replica up to date with the ERP, one pass at a time. */
export class Sync {
  private readonly refusals = new Map<EntityName, Refusal>();
  /** Faulty users are left out rather than held back, so their faults outlast the pass that found them. */
  private userFaults?: Fault[];
  private lastHeldBack: EntityName[] = [];
  /** The ERP's revision when it was last read without trouble. */
  private settledRevision?: string;
  private progress?: string;

  constructor(
    private readonly replica: Replica,
    private readonly setup: SyncSetup,
  ) {}

  /** Facts before the day `recentFrom` (YYYYMMDD) are only counted; without it, everything is compared in depth. */
  async run(readAt: string, recentFrom?: number): Promise<SyncResult> {
    const folder = join(this.replica.stagingFolder, randomUUID());
    mkdirSync(folder, { recursive: true });
    const ticker = setInterval(() => this.progress && this.setup.onProgress?.(this.progress), PROGRESS_MS);
    try {
      const { readings, revision } = await this.readErp(folder, recentFrom);
      this.settledRevision = undefined;
      const result = await this.apply(readings, readAt);
      this.lastHeldBack = result.heldBack;
      if (result.heldBack.length === 0) this.settledRevision = revision;
      return result;
    } finally {
      clearInterval(ticker);
      this.progress = undefined;
      await rm(this.replica.stagingFolder, { recursive: true, force: true });
    }
  }

  /** One transaction for all entities, so that they agree with each other. It ends before the replica is written. */
  private async readErp(folder: string, recentFrom?: number): Promise<{ readings: Readings; revision?: string }> {
    const { source, entities } = this.setup;
    try {
      return await source.read(async (session) => {
        const readings: Readings = new Map();
        // A mapping may depend on today's date.
        const revision = session.revision && `${session.revision} ${recentFrom}`;
        if (recentFrom && revision && revision === this.settledRevision) return { readings, revision };
        for (const entity of entities) readings.set(entity, await this.readEntity(session, entity, folder, recentFrom));
        return { readings, revision };
      });
    } catch (error) {
      throw new ErpUnavailable(`The ERP at ${source.label} can't be read: ${messageOf(error)}`);
    }
  }

  private async readEntity(session: Session, entity: Entity, folder: string, recentFrom?: number): Promise<Reading> {
    const { source, mapping } = this.setup;
    const { name } = entity;
    this.tell(name, `Counting ${name}`);
    try {
      return await extractChanges(session, source.dialect, {
        entity,
        select: mapping.selects.get(name),
        known: entity === USERS && !this.userFaults ? undefined : this.replica.states.get(name),
        refusal: this.refusals.get(name),
        recentFrom: this.lastHeldBack.includes(name) ? undefined : recentFrom,
        file: join(folder, name),
        onProgress: (rows, total) => this.tell(name, `Reading ${name}: ${count(rows)} of ${count(total)} rows`),
      });
    } catch (error) {
      await session.recover().catch(() => Promise.reject(error));
      return failure(name, error);
    }
  }

  private async apply(readings: Readings, readAt: string): Promise<SyncResult> {
    const result: SyncResult = { faults: [], heldBack: [], loaded: new Map() };
    const loads: Load[] = [];
    const dropped: EntityName[] = [];
    await this.replica.makeRoom(
      [...readings.values()].reduce((sum, read) => sum + ('rows' in read ? read.rows : 0), 0),
    );
    for (const [entity, reading] of readings) {
      const { name } = entity;
      const outcome =
        reading.outcome === 'changed'
          ? await this.prepare(entity, reading).catch((error) => failure(name, error))
          : reading;
      if (outcome.outcome === 'faulty') {
        result.faults.push(...outcome.faults);
        result.heldBack.push(name);
        continue;
      }
      this.refusals.delete(name);
      if (outcome.outcome === 'unmapped' && this.replica.states.has(name)) dropped.push(name);
      if (outcome.outcome === 'staged') loads.push(outcome.load);
      if (reading.outcome === 'changed') result.loaded.set(name, reading.rows);
    }
    if (loads.some(({ name }) => name === 'sales_facts')) this.tell('sales_facts', 'Sorting and summing the sales');
    for (const fault of await commitLoads(this.replica, { loads, dropped, heldBack: result.heldBack, readAt })) {
      result.faults.push(fault);
      result.heldBack.push(fault.entity);
      result.loaded.delete(fault.entity);
    }
    result.faults.push(...(this.userFaults ?? []));
    return result;
  }

  private tell(name: EntityName, message: string): void {
    this.progress = this.replica.states.has(name) ? undefined : message;
  }

  private async prepare(entity: Entity, extract: Extract): Promise<{ outcome: 'staged'; load: Load } | Faulty> {
    const { name, fields } = entity;
    const { state, buckets } = extract;
    this.tell(name, `Checking ${name}`);
    const { rows, faults, faultyBuckets } = await stage(this.replica.writer, entity, extract, this.setup.timeZone);
    if (entity === USERS) this.userFaults = faults;
    if (entity === USERS || faults.length === 0) {
      return { outcome: 'staged', load: { name, columns: fields.map((field) => field.name), rows, buckets, state } };
    }
    const seen = Object.entries(state.fingerprints).filter(([bucket]) => faultyBuckets.includes(Number(bucket)));
    if (seen.length > 0)
      this.refusals.set(name, { faults, shape: state.shape, fingerprints: Object.fromEntries(seen) });
    return { outcome: 'faulty', faults };
  }
}

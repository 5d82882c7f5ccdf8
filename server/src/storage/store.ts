import type { EntityName, Row } from '@sales/domain/entities/registry'
import { Batcher } from './batcher'
import { isPostgres } from './database'
import { Counters, type Lane } from './feed/counters'
import { publishChanges, type Announcement } from './feed/publish'
import { requireOrganisation } from './organisations'
import { OrgWriter, recordChanges, type Change, type Changes } from './orgWriter'
import type { Database } from './schema'

/** What a feature does when rows change, in the same transaction, whoever changed them. */
export type Reactions = {
  [Name in EntityName]?: (org: OrgWriter, changes: Change<Row<Name>>[]) => Promise<void>
}

type Work<Result> = (
  open: (orgId: string, lane?: Lane) => Promise<OrgWriter>,
  db: Database,
) => Promise<Result>

/** Runs transactions. Writers of one organisation take turns, on any number of servers. */
export class Store {
  private readonly listeners: ((announcement: Announcement) => void)[] = []
  private readonly batcher: Batcher

  constructor(
    private readonly db: Database,
    private readonly now: () => Date,
    private readonly reactions: readonly Reactions[],
  ) {
    this.batcher = new Batcher(db)
  }

  /** Several reads from one snapshot. */
  read<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
    const transaction = this.db.transaction()
    return (
      isPostgres(this.db) ? transaction.setIsolationLevel('repeatable read') : transaction
    ).execute(work)
  }

  write<Result>(orgId: string, work: (org: OrgWriter) => Promise<Result>, actorId?: string) {
    return this.writeLane(orgId, 'main', work, actorId)
  }

  /** A write of chat rows only, which does not wait for the organisation's other writers. */
  writeChat<Result>(orgId: string, work: (org: OrgWriter) => Promise<Result>, actorId?: string) {
    return this.writeLane(orgId, 'chat', work, actorId)
  }

  /** A write across organisations. Open them in order of id, before locking anything else. */
  async transact<Result>(work: Work<Result>, actorId?: string): Promise<Result> {
    const announce = await this.db.transaction().execute((db) => this.perform(db, work, actorId))
    return announce()
  }

  private async writeLane<Result>(
    orgId: string,
    lane: Lane,
    work: (org: OrgWriter) => Promise<Result>,
    actorId?: string,
  ) {
    const announce = await this.batcher.run(`${lane} ${orgId}`, (db) =>
      this.perform(db, async (open) => work(await open(orgId, lane)), actorId),
    )
    return announce()
  }

  /** Returns what to call once the transaction has committed, which gives the work's result. */
  private async perform<Result>(db: Database, work: Work<Result>, actorId?: string) {
    const writers: OrgWriter[] = []
    const result = await work(async (orgId, lane) => {
      const counters = new Counters(db, orgId)
      await counters.lock(lane)
      const organisation = await requireOrganisation(db, orgId)
      const writer = new OrgWriter(
        db,
        organisation,
        counters,
        this.now().toISOString(),
        actorId ?? null,
      )
      writers.push(writer)
      return writer
    }, db)
    const announcements: Announcement[] = []
    for (const writer of writers) {
      announcements.push(await publishChanges(writer, await this.react(writer)))
      await writer.counters.save()
    }
    return () => {
      for (const announcement of announcements) {
        for (const listener of this.listeners) listener(announcement)
      }
      for (const listener of writers.flatMap((writer) => writer.commitListeners)) listener()
      return result
    }
  }

  onAnnouncement(listener: (announcement: Announcement) => void) {
    this.listeners.push(listener)
  }

  /** A reaction may change further rows, so this goes round until nothing is new. */
  private async react(org: OrgWriter): Promise<Changes> {
    const all = org.retirements
    for (let round = org.takeChanges(); round.size > 0; round = org.takeChanges()) {
      for (const [entity, byId] of round) {
        const changes = [...byId.values()]
        recordChanges(all, entity, byId)
        for (const reactions of this.reactions) await reactions[entity]?.(org, changes as never)
      }
    }
    return all
  }
}

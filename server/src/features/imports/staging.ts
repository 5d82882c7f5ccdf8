import { setImmediate as nextTurn } from 'node:timers/promises'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { ImportKind } from '@sales/domain/protocol/imports'
import { addMs, MINUTE_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { audit } from '../admin/audit'
import { applyChanges } from '../exchange/applyChanges'
import { partOfBulkChange } from '../notifications/notify'
import { storeTargets } from '../team/targets'
import { storeMarks } from './commerceMl/marks'
import { storeUser } from './kinds/users'
import type { Notes } from './notes'
import type { ImportPlan } from './plan'
import { sliceFromJson, type Slice } from './slices'

export interface RunKey {
  orgId: string
  id: string
  actorId: string | null
}

const updateRun = (db: Database, { orgId, id }: RunKey) =>
  db.updateTable('importRuns').where('orgId', '=', orgId).where('id', '=', id)

const deleteSlices = (db: Database, { orgId, id }: RunKey) =>
  db.deleteFrom('importSlices').where('orgId', '=', orgId).where('runId', '=', id)

/** Until its last step a crash leaves nothing imported; after it, everything will be. */
export async function stageRun(
  server: ServerContext,
  run: RunKey & { kind: ImportKind; fileName: string },
  { slices, tally }: ImportPlan,
) {
  const { db, store } = server
  const now = () => server.now().toISOString()
  const progress = {
    sliceCount: slices.length,
    slicesApplied: 0,
    startedAt: now(),
    touchedAt: now(),
  }
  await db
    .insertInto('importRuns')
    .values({ ...run, ...tally, ...progress, state: 'staging' })
    .execute()
  for (const [position, slice] of slices.entries()) {
    const stored = { orgId: run.orgId, runId: run.id, position, sliceJson: JSON.stringify(slice) }
    await db.insertInto('importSlices').values(stored).execute()
    await nextTurn()
  }
  await store.write(
    run.orgId,
    async (org) => {
      await updateRun(org.db, run).set({ state: 'applying', touchedAt: org.now }).execute()
      const after = { kind: run.kind, fileName: run.fileName, ...tally }
      await audit(org, { action: 'file_imported', subjectId: run.id, after })
    },
    run.actorId ?? undefined,
  )
}

async function applySlice(org: OrgWriter, slice: Slice) {
  if ('changes' in slice) await applyChanges(org, slice.changes, 'file')
  if ('targets' in slice) await storeTargets(org, slice.targets)
  if ('marks' in slice) await storeMarks(org, slice.marks)
}

/** Takes out the row that a refusal names. False where it names none. */
function dropRefusedRow(slice: Slice, { details }: Refusal): boolean {
  const [list, index] = Array.isArray(details?.path) ? details.path : []
  const rows: unknown = Object('changes' in slice ? slice.changes : slice)[list]
  return Array.isArray(rows) && typeof index === 'number' && rows.splice(index, 1).length > 0
}

/** Applies what is left of a run. Any number of servers may do so at once: each slice goes in once. */
export async function applyRun(server: ServerContext, run: RunKey, warnings?: Notes) {
  async function commit(position: number, slice?: Slice) {
    await server.store.write(
      run.orgId,
      async (org) => {
        const taken = await deleteSlices(org.db, run)
          .where('position', '=', position)
          .executeTakeFirst()
        if (!taken.numDeletedRows) return
        partOfBulkChange(org, run.id)
        if (slice) await applySlice(org, slice)
        await updateRun(org.db, run)
          .set({ slicesApplied: position + 1, touchedAt: org.now })
          .execute()
      },
      run.actorId ?? undefined,
    )
  }

  for (;;) {
    const next = await server.db
      .selectFrom('importSlices')
      .select(['position', 'sliceJson'])
      .where('orgId', '=', run.orgId)
      .where('runId', '=', run.id)
      .orderBy('position')
      .limit(1)
      .executeTakeFirst()
    if (!next) break
    for (let slice: Slice | undefined = sliceFromJson(next.sliceJson); ; await nextTurn()) {
      try {
        if (slice && 'user' in slice) await storeUser(server, run, slice.user)
        await commit(next.position, slice)
        break
      } catch (error) {
        if (!(error instanceof Refusal) || !slice) throw error
        // The file was sound when checked, so this row's subject has changed since. The rest stands.
        warnings?.add('row_outdated', {}, { detail: error.message })
        if (!dropRefusedRow(slice, error)) slice = undefined
      }
    }
    await nextTurn()
  }
  await updateRun(server.db, run).set({ state: 'done' }).execute()
}

const unfinishedRuns = (db: Database, state: 'staging' | 'applying') =>
  db
    .selectFrom('importRuns')
    .select(['orgId', 'id', 'actorId'])
    .where('state', '=', state)
    .orderBy('startedAt')

/** A new file is checked against whole data, never against half of an earlier one. */
export async function finishRunsOf(server: ServerContext, orgId: string) {
  const runs = await unfinishedRuns(server.db, 'applying').where('orgId', '=', orgId).execute()
  for (const run of runs) await applyRun(server, run)
}

/** Finishes the runs that a crash interrupted, and forgets those that were never staged whole. */
export async function resumeRuns(server: ServerContext) {
  const { db } = server
  const quiet = (state: 'staging' | 'applying', ms: number) =>
    unfinishedRuns(db, state).where('touchedAt', '<', addMs(server.now(), -ms)).execute()
  for (const run of await quiet('applying', MINUTE_MS / 6)) await applyRun(server, run)
  for (const run of await quiet('staging', 60 * MINUTE_MS)) {
    await deleteSlices(db, run).execute()
    await db
      .deleteFrom('importRuns')
      .where('orgId', '=', run.orgId)
      .where('id', '=', run.id)
      .execute()
  }
}

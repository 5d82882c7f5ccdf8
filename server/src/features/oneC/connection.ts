import {
  ONE_C_DEFAULTS,
  oneCSettings as settingsOnly,
  serviceUrlOf,
  type OneCAccess,
  type OneCReport,
  type OneCSettings,
  type OneCSetup,
  type OneCState,
} from '@sales/domain/protocol/oneC'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import type { ServerContext } from '../../context'
import type { Database } from '../../storage/schema'
import type { Member } from '../access/callers'
import { audit } from '../admin/audit'
import { rerouteWaitingDocuments } from '../exchange/standalone/reroute'
import { checkMetadata, requireComplete } from './metadata'
import { guid, OData, type Source } from './odata'
import { seal, unseal } from './password'
import { CATALOGUES, CHOICES, NO_KEY } from './sets'

const findConnection = (db: Database, orgId: string) =>
  db.selectFrom('oneCConnections').selectAll().where('orgId', '=', orgId).executeTakeFirst()

/** The stored password goes only where it went before, or changing the address would reveal it. */
async function passwordFor(
  { db, settings }: ServerContext,
  orgId: string,
  { address, user, password }: OneCAccess,
) {
  if (password) return password
  const stored = await findConnection(db, orgId)
  const was = stored?.oneCSettings
  if (!was || serviceUrlOf(was.address) !== serviceUrlOf(address) || was.user !== user) {
    throw invalidAt(['password'], 'A new address or user needs its password')
  }
  const kept = await unseal(settings, stored.sealedPassword)
  if (kept === null) throw invalidAt(['password'], 'The stored password can no longer be read')
  return kept
}

export async function readState(db: Database, orgId: string): Promise<OneCState> {
  const stored = await findConnection(db, orgId)
  return {
    settings: stored?.oneCSettings ?? null,
    pulledAt: stored?.pulledAt ?? null,
    problem: stored?.pullProblem ?? stored?.sendProblem ?? null,
  }
}

interface Choosable {
  Ref_Key: string
  Description: string
  DeletionMark: boolean
  IsFolder?: boolean
}

export async function testConnection(
  server: ServerContext,
  orgId: string,
  access: OneCAccess,
): Promise<OneCReport> {
  const base = new OData(access, await passwordFor(server, orgId, access))
  const checked = await checkMetadata(await base.metadata(), access)
  async function optionsIn(source: Source<Choosable>, filter?: string) {
    const rows = checked.passed.includes(source.name) ? await base.read(source, { filter }) : []
    return rows
      .filter((row) => !row.DeletionMark && !row.IsFolder)
      .map((row) => ({ value: row.Ref_Key, label: row.Description }))
      .sort((a, b) => a.label.localeCompare(b.label))
  }
  const choices = {
    company: await optionsIn(CHOICES.company),
    warehouse: await optionsIn(CHOICES.warehouse),
    currency: await optionsIn(CHOICES.currency),
    agreement: await optionsIn(CATALOGUES.agreements, `Партнер_Key eq ${guid(NO_KEY)}`),
    cashDesk: await optionsIn(CHOICES.cashDesk),
    cardTerminal: await optionsIn(CHOICES.cardTerminal),
    bankAccount: await optionsIn(CHOICES.bankAccount),
  }
  return { ...checked, choices }
}

/** For the audit log, whose reader knows a warehouse by its name and not by its key. */
function withNames(settings: OneCSettings, { choices }: OneCReport) {
  const names = ONE_C_DEFAULTS.map((field) => [
    field,
    choices[field].find(({ value }) => value === settings[field])?.label ?? settings[field],
  ])
  return { ...settings, ...Object.fromEntries(names) }
}

export async function connect(server: ServerContext, admin: Member, setup: OneCSetup) {
  const { settings, store } = server
  const { orgId } = admin
  const oneCSettings = settingsOnly.parse(setup)
  const password = await passwordFor(server, orgId, setup)
  const report = await testConnection(server, orgId, { ...setup, password })
  requireComplete(report)
  for (const field of ONE_C_DEFAULTS) {
    if (setup[field] && !report.choices[field].some(({ value }) => value === setup[field])) {
      throw invalidAt([field], '1C has no such item')
    }
  }
  const sealedPassword = await seal(settings, password)

  const isNew = await store.write(
    orgId,
    async (org) => {
      if (org.organisation.backOffice === 'none') {
        throw new Refusal('one_c_no_back_office', 'The organisation is set to have no back office')
      }
      const before = (await findConnection(org.db, orgId))?.oneCSettings
      const due = { checkedAt: org.now, sendDueAt: org.now, pullDueAt: org.now }
      const row = { ...due, oneCSettings, sealedPassword, sendProblem: null, pullProblem: null }
      await org.db
        .insertInto('oneCConnections')
        .values({ ...row, orgId })
        .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
        .execute()
      await audit(org, {
        action: 'one_c_saved',
        subjectId: orgId,
        before: before && withNames(before, report),
        after: withNames(oneCSettings, report),
      })
      return !before
    },
    admin.id,
  )
  if (isNew) await rerouteWaitingDocuments(server, orgId)
}

/** What came from 1C stays, and so does the memory of it, for when the base is connected again. */
export async function disconnect(server: ServerContext, { id, orgId }: Member) {
  await server.store.write(
    orgId,
    async (org) => {
      const before = (await findConnection(org.db, orgId))?.oneCSettings
      if (!before) return
      await org.db.deleteFrom('oneCConnections').where('orgId', '=', orgId).execute()
      const { address, user } = before
      await audit(org, {
        action: 'one_c_disconnected',
        subjectId: orgId,
        before: { address, user },
      })
    },
    id,
  )
}

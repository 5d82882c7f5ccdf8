import { randomUUID } from 'node:crypto'
import {
  IMPORT_LIMITS,
  MEGABYTE,
  type ImportKind,
  type ImportReport,
} from '@sales/domain/protocol/imports'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { ServerContext } from '../../context'
import { Counters } from '../../storage/feed/counters'
import { requireOrganisation } from '../../storage/organisations'
import { OrgWriter } from '../../storage/orgWriter'
import { planCommerceMl } from './commerceMl/planCommerceMl'
import { planCustomers } from './kinds/customers'
import { planDebts } from './kinds/debts'
import { planTargets } from './kinds/plans'
import { planPrices } from './kinds/prices'
import { planProducts } from './kinds/products'
import { planContracts, planSpecialPrices } from './kinds/terms'
import { planUsers } from './kinds/users'
import { planPictures } from './pictures/planPictures'
import { ImportPlan, type ImportFile } from './plan'
import { reviewPlan } from './review'
import { openSheet } from './sheets/openSheet'
import { applyRun, finishRunsOf, stageRun } from './staging'

export interface ImportRequest {
  orgId: string
  /** Null for the operator. */
  actorId: string | null
  kind: ImportKind
  file: ImportFile
  dryRun: boolean
}

export const fileTooBig = () =>
  new Refusal('too_large', `A file takes at most ${IMPORT_LIMITS.bytes / MEGABYTE} MB`)

async function fillPlan(
  server: ServerContext,
  plan: ImportPlan,
  { kind, file, actorId }: ImportRequest,
) {
  switch (kind) {
    case 'users':
      return planUsers(await openSheet(plan, kind, file), actorId)
    case 'products':
      return planProducts(plan, openSheet(plan, kind, file))
    case 'prices':
      return planPrices(plan, openSheet(plan, kind, file))
    case 'customers':
      return planCustomers(await openSheet(plan, kind, file))
    case 'contracts':
      return planContracts(await openSheet(plan, kind, file))
    case 'special-prices':
      return planSpecialPrices(await openSheet(plan, kind, file))
    case 'debts':
      return planDebts(await openSheet(plan, kind, file))
    case 'plans':
      return planTargets(await openSheet(plan, kind, file))
    case 'pictures':
      return planPictures(plan, file, server.settings)
    case 'commerceml':
      return planCommerceMl(plan, file)
  }
}

/** Checks a file whole and, unless it has errors or this is a dry run, stores it. */
export async function importFile(
  server: ServerContext,
  request: ImportRequest,
): Promise<ImportReport> {
  const { db } = server
  const { orgId, actorId, kind, file, dryRun } = request
  const organisation = await requireOrganisation(db, orgId)
  await finishRunsOf(server, orgId)

  const now = server.now().toISOString()
  const plan = new ImportPlan(new OrgWriter(db, organisation, new Counters(db, orgId), now, null))
  const { errors, warnings } = plan
  try {
    await fillPlan(server, plan, request)
    await reviewPlan(plan, { pricesCountAsProducts: kind === 'commerceml' })
  } catch (error) {
    // What is wrong with the whole file must not be lost among the notes on its rows.
    errors.clear()
    errors.addFault(error)
  } finally {
    plan.reading.abort()
  }
  if (errors.count === 0 && !dryRun) {
    const run = { orgId, actorId, id: randomUUID() }
    await plan.prepare?.()
    await stageRun(
      server,
      { ...run, kind, fileName: file.name.replaceAll('\0', '').slice(0, 300) },
      plan,
    )
    await applyRun(server, run, warnings)
  }
  return {
    ...plan.tally,
    warnings: warnings.inRowOrder(),
    warningCount: warnings.count,
    errors: errors.inRowOrder(),
    errorCount: errors.count,
    columns: plan.columns,
  }
}

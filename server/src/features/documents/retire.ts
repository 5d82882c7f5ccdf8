import type { EntityName, Row } from '@sales/domain/entities/registry'
import { DOCUMENTS } from '@sales/domain/protocol/documents'
import { dayIn } from '@sales/domain/rules/calendar'
import { firstDayOnPhones, isOpen } from '@sales/domain/rules/retention'
import { sql } from 'kysely'
import type { ServerContext } from '../../context'
import { anyEntity } from '../../storage/schema'
import { inSlices } from '../../storage/slices'

interface Ageing<Name extends EntityName = EntityName> {
  entity: Name
  /** The day or moment from which a row's age is counted. */
  datedBy: string
  isOpen(row: Row<Name>): boolean
}

const ageing = <Name extends EntityName>(rule: Ageing<Name>) => rule as Ageing

const AGEING: Ageing[] = [
  ...Object.values(DOCUMENTS).map(({ entity }) => ageing({ entity, datedBy: 'postedDay', isOpen })),
  ageing({ entity: 'shifts', datedBy: 'startedAt', isOpen: ({ endedAt }) => !endedAt }),
  ageing({
    entity: 'cashTakings',
    datedBy: 'countedAt',
    isOpen: ({ held, backed }) => held > backed,
  }),
  ageing({ entity: 'cashSettlements', datedBy: 'at', isOpen: () => false }),
]

/** Takes old, closed work off the phones. The server keeps it, for exports and the back office. */
export async function retireOldWork({ db, store, now }: ServerContext) {
  for (const { id: orgId, timeZone } of await db
    .selectFrom('organisations')
    .selectAll()
    .execute()) {
    const firstDay = firstDayOnPhones(dayIn(timeZone, now()))
    for (const rule of AGEING) {
      const old = await anyEntity(db)
        .selectFrom(rule.entity)
        .select('id')
        .where('orgId', '=', orgId)
        .where(sql.ref(rule.datedBy), '<', firstDay)
        .where('retired', '=', false)
        .execute()
      await inSlices(old, (slice) =>
        store.write(orgId, async (org) => {
          const rows = await org.findBy(
            rule.entity,
            'id',
            slice.map(({ id }) => id),
          )
          await org.retire(
            rule.entity,
            rows.filter((row) => !rule.isOpen(row)),
          )
          return []
        }),
      )
    }
  }
}

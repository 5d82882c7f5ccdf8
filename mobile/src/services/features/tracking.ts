import { can } from '@sales/domain/rules/access'

import { queueWaitingPoints } from '../../storage/commands/shift'
import type { OutboxEntry } from '../../storage/outbox'
import type { Workspace } from '../../storage/workspace'
import { anyReply } from '../api/serverClient'
import { refreshContacts } from '../api/team'
import type { Connected, PhoneFeature } from '../sync/phoneFeature'

const POINTS_PER_REQUEST = 500

const deletePoints = ({ db }: Workspace, shiftId: string) =>
  db.deleteFrom('trackPoints').where('shiftId', '=', shiftId)

async function sendShift(connected: Connected, { refId: shiftId }: OutboxEntry) {
  const { db, api, organisation } = connected
  for (let isFull = true; isFull;) {
    const points = await db
      .selectFrom('trackPoints')
      .select(['ts', 'lat', 'lon', 'accuracyM'])
      .where('shiftId', '=', shiftId)
      .orderBy('ts')
      .limit(POINTS_PER_REQUEST)
      .execute()
    const shift = await db
      .selectFrom('ownShifts')
      .select(['id', 'startedAt', 'endedAt'])
      .where('id', '=', shiftId)
      .executeTakeFirst()
    if (!shift) return
    await api.post('/tracks', { orgId: organisation.id, shift, points }, anyReply)
    const confirmed = points.map(({ ts }) => ts)
    await deletePoints(connected, shiftId).where('ts', 'in', confirmed).execute()
    isFull = points.length === POINTS_PER_REQUEST
  }
}

/** Once the pulled row has the shift's end and its points have gone, that row is enough. */
function forgetEndedShifts({ db }: Workspace) {
  return db
    .deleteFrom('ownShifts')
    .where('id', 'in', db.selectFrom('shifts').select('id').where('endedAt', 'is not', null))
    .where('id', 'not in', db.selectFrom('trackPoints').select('shiftId'))
    .execute()
}

export const trackingFeature: PhoneFeature = {
  outbox: {
    track: {
      send: sendShift,
      refused: async (workspace, { refId }) =>
        void (await deletePoints(workspace, refId).execute()),
    },
  },

  async afterPull(connected) {
    if (can(connected.me.role, 'manageTeam')) return refreshContacts(connected)
    await forgetEndedShifts(connected)
    await queueWaitingPoints(connected, connected.now().toISOString())
  },
}

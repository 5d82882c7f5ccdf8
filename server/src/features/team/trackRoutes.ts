import {
  teamTracksReply,
  trackDayQuery,
  trackReply,
  trackUpload,
} from '@sales/domain/protocol/tracks'
import { idValue } from '@sales/domain/protocol/values'
import { can } from '@sales/domain/rules/access'
import type { ServerContext } from '../../context'
import type { Api } from '../../http/api'
import { notFound, teamOf } from './members'
import { readOverview, readTrack, receiveTrack } from './tracks'

export function trackRoutes(api: Api, server: ServerContext) {
  const { db } = server

  api.post(
    '/tracks',
    {
      config: { access: 'workShifts' },
      schema: { summary: 'Upload a shift and its points; a repeat is harmless', body: trackUpload },
    },
    async (request) =>
      receiveTrack(server, await request.memberOf(request.body.orgId), request.body),
  )

  api.get(
    '/tracks',
    {
      schema: {
        summary: "One's own or a team member's points and visits on a day",
        querystring: trackDayQuery.extend({ userId: idValue }),
        response: { 200: trackReply },
      },
    },
    async (request) => {
      const { orgId, userId, date } = request.query
      const reader = await request.memberOf(orgId)
      if (userId !== reader.id && !(await teamOf(db, reader)).has(userId)) throw notFound('user')
      return readTrack(db, reader, userId, date)
    },
  )

  api.get(
    '/team/tracks',
    {
      config: { access: 'manageTeam' },
      schema: {
        summary: "The whole team's tracks on a day, thinned for an overview",
        querystring: trackDayQuery,
        response: { 200: teamTracksReply },
      },
    },
    async (request) => {
      const manager = await request.memberOf(request.query.orgId)
      const team = [...(await teamOf(db, manager)).values()]
      const userIds = team.filter(({ role }) => can(role, 'workShifts')).map(({ id }) => id)
      return { items: await readOverview(db, manager, userIds, request.query.date) }
    },
  )
}

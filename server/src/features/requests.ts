import { idValue } from '@sales/domain/protocol/values'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { ServerContext } from '../context'
import type { OrgWriter } from '../storage/orgWriter'
import type { Member } from './access/callers'

export const idParams = z.object({ id: idValue })
export const inOrganisation = z.object({ orgId: idValue })

/** One transaction on the caller's behalf. Work that returns nothing gives an empty reply. */
export async function writeAs<Reply>(
  { store }: ServerContext,
  request: Pick<FastifyRequest, 'memberOf'>,
  orgId: string,
  work: (org: OrgWriter, member: Member) => Promise<Reply>,
) {
  const member = await request.memberOf(orgId)
  const reply = await store.write(orgId, (org) => work(org, member), member.id)
  return (reply ?? {}) as Reply extends void ? object : Reply
}

/** As `writeAs`, in the organisation that the body names. */
export function writeBody<Body extends { orgId: string }, Reply>(
  server: ServerContext,
  request: Pick<FastifyRequest, 'memberOf'> & { body: Body },
  work: (org: OrgWriter, member: Member, body: Body) => Promise<Reply>,
) {
  const { body } = request
  return writeAs(server, request, body.orgId, (org, member) => work(org, member, body))
}

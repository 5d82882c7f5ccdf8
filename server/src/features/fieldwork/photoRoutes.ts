import { photoReply } from '@sales/domain/protocol/fieldworkBodies'
import { MEGABYTE } from '@sales/domain/protocol/imports'
import { invalidAt, parseOrRefuse, Refusal } from '@sales/domain/protocol/refusal'
import { clientIdValue, idValue } from '@sales/domain/protocol/values'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { ServerContext } from '../../context'
import type { Api } from '../../http/api'
import { seesRow } from '../../storage/feed/holdings'
import { MAX_PHOTO_BYTES, readPhotoFile, thumbnailOf } from './photoFiles'
import { claimsOn, findPhoto, storePhoto, type Photo } from './photos'

const photoFields = z.object({ id: clientIdValue, orgId: idValue })
const params = z.object({ id: idValue })
const querystring = z.object({ size: z.enum(['full', 'thumb']).default('full') })

const photoTooBig = () =>
  new Refusal('too_large', `A photo is at most ${MAX_PHOTO_BYTES / MEGABYTE} MB`)

async function readUpload(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MEGABYTE) throw photoTooBig()
  const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 }
  const fields = new Map<string, unknown>()
  let bytes: Buffer | undefined
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') bytes = await part.toBuffer()
      else fields.set(part.fieldname, part.value)
    }
  } catch (error) {
    if (Object(error).code === 'FST_REQ_FILE_TOO_LARGE') throw photoTooBig()
    throw new Refusal('invalid', 'Expected a multipart form with id, orgId and one file')
  }
  if (!bytes) throw invalidAt(['file'], 'Attach the picture')
  return { ...parseOrRefuse(photoFields, Object.fromEntries(fields)), bytes }
}

export function addPhotoRoutes(api: Api, server: ServerContext) {
  const { db, settings } = server

  async function maySee(request: FastifyRequest, photo: Photo): Promise<boolean> {
    const member = await request.memberOf(photo.orgId).catch((error: unknown) => {
      if (error instanceof Refusal && error.code !== 'subscription_inactive') return null
      throw error
    })
    if (!member) return false
    if (member.id === photo.uploaderId) return true
    for (const { entity, rowId } of await claimsOn(db, photo.id)) {
      if (await seesRow(db, member, entity, rowId)) return true
    }
    return false
  }

  /** One that is out of scope looks just like one that does not exist. */
  async function sendPhoto(
    reply: FastifyReply,
    { id, size }: z.output<typeof params> & z.output<typeof querystring>,
    isAllowed: (photo: Photo) => Promise<boolean>,
  ) {
    const photo = await findPhoto(db, id)
    const bytes = photo && (await isAllowed(photo)) && (await readPhotoFile(settings, photo.digest))
    if (!bytes) throw new Refusal('not_found', 'No such photo')
    if (size === 'thumb') return reply.type('image/jpeg').send(await thumbnailOf(bytes))
    return reply.type(`image/${photo.format}`).send(bytes)
  }

  api.post(
    '/photos',
    {
      schema: {
        summary: 'Upload multipart `id`, `orgId` and a JPEG or PNG `file`; a repeat is harmless',
        consumes: ['multipart/form-data'],
        response: { 200: photoReply },
      },
    },
    async (request) => {
      const { id, orgId, bytes } = await readUpload(request)
      await storePhoto(server, await request.memberOf(orgId), id, bytes)
      return { id, stored: true }
    },
  )

  api.get(
    '/photos/:id/status',
    {
      schema: {
        summary: "Whether the server has one's own photo, so that it need not be sent again",
        params,
        response: { 200: photoReply },
      },
    },
    async ({ params: { id }, caller }) => {
      const photo = await findPhoto(db, id)
      const isOwn = photo?.uploaderId === caller.id
      return { id, stored: isOwn && (await readPhotoFile(settings, photo.digest)) !== null }
    },
  )

  api.get(
    '/photos/:id',
    { schema: { summary: 'A photo, within the scope of what claimed it', params, querystring } },
    (request, reply) =>
      sendPhoto(reply, { ...request.params, ...request.query }, (photo) => maySee(request, photo)),
  )

  api.get(
    '/exchange/photos/:id',
    {
      config: { access: 'exchange' },
      schema: { summary: 'A photo of a return or an outlet report', params, querystring },
    },
    (request, reply) =>
      sendPhoto(reply, { ...request.params, ...request.query }, async ({ id, orgId }) => {
        const claims = orgId === request.exchangeOrgId ? await claimsOn(db, id) : []
        return claims.some(({ entity }) => entity !== 'messages')
      }),
  )
}

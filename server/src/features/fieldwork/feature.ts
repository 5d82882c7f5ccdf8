import { randomUUID } from 'node:crypto'
import { templateForm } from '@sales/domain/protocol/fieldworkBodies'
import { idValue } from '@sales/domain/protocol/values'
import { DAY_MS } from '@sales/domain/rules/calendar'
import { z } from 'zod'
import type { Feature } from '../feature'
import { idParams, inOrganisation } from '../requests'
import { markPrinted, markReviewed } from './marks'
import { addPhotoRoutes } from './photoRoutes'
import { removeUnclaimedPhotos } from './photos'
import { reportKind } from './reportKind'
import { returnKind } from './returnKind'
import { deleteTemplate, saveTemplate } from './templates'

export const fieldworkFeature: Feature = {
  documents: { return: returnKind, 'outlet-report': reportKind },
  jobs: [{ name: 'remove unclaimed photos', everyMs: DAY_MS, run: removeUnclaimedPhotos }],

  routes(api, server) {
    const { store } = server
    addPhotoRoutes(api, server)

    api.post(
      '/admin/survey-templates',
      {
        config: { access: 'administer' },
        schema: {
          summary: 'Create a survey template, or save a new edition of the one with this `id`',
          body: templateForm.extend({ ...inOrganisation.shape, id: idValue.optional() }),
        },
      },
      async (request) => {
        const { orgId, id = randomUUID(), ...form } = request.body
        const admin = await request.memberOf(orgId)
        return store.write(orgId, (org) => saveTemplate(org, id, form), admin.id)
      },
    )

    api.post(
      '/admin/survey-templates/:id/delete',
      {
        config: { access: 'administer' },
        schema: {
          summary: 'Withdraw a template; its reports stay',
          params: idParams,
          body: inOrganisation,
        },
      },
      async (request) => {
        const admin = await request.memberOf(request.body.orgId)
        await store.write(admin.orgId, (org) => deleteTemplate(org, request.params.id), admin.id)
        return {}
      },
    )

    api.post(
      '/outlet-reports/:id/review',
      {
        config: { access: 'manageTeam' },
        schema: {
          summary: 'Mark an outlet report as reviewed',
          params: idParams,
          body: inOrganisation,
        },
      },
      async (request) => {
        const reviewer = await request.memberOf(request.body.orgId)
        const { id } = request.params
        return store.write(reviewer.orgId, (org) => markReviewed(org, reviewer, id), reviewer.id)
      },
    )

    api.post(
      '/payments/:id/printed',
      {
        config: { access: 'takePayments' },
        schema: {
          summary: "Record that a payment's receipt was printed",
          params: idParams,
          body: inOrganisation.extend({ revision: z.int().optional() }),
        },
      },
      async (request) => {
        const { orgId, revision } = request.body
        const user = await request.memberOf(orgId)
        const { id } = request.params
        await store.write(orgId, (org) => markPrinted(org, user, id, revision), user.id)
        return {}
      },
    )
  },
}

import type { Feature } from '../feature'
import { storeMarks } from './commerceMl/marks'
import { addPictureRoutes } from './pictures/routes'
import { addImportRoutes } from './routes'
import { resumeRuns } from './staging'

export const importsFeature: Feature = {
  routes(api, server) {
    addPictureRoutes(api, server)
    addImportRoutes(api, server)
  },
  reactions: {
    // However a product was deleted, no CommerceML offer may bring it back.
    products: (org, changes) =>
      storeMarks(
        org,
        changes.flatMap(({ id, after }) =>
          after ? [] : { id, isDeleted: true, picturePaths: [] },
        ),
      ),
  },
  jobs: [{ name: 'resume imports', everyMs: 10_000, run: resumeRuns }],
}

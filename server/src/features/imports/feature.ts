import type { Feature } from '../feature'
import { addPictureRoutes } from './pictures/routes'

export const importsFeature: Feature = {
  routes(api, server) {
    addPictureRoutes(api, server)
  },
}

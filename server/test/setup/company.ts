import { startInstallation } from './installation'
import { foundSampleCompany } from './people'

export * from './people'

/** The sample company on a new installation. */
export async function startCompany({ shared = false, settings = {} } = {}) {
  return foundSampleCompany(await startInstallation({ shared }), settings)
}

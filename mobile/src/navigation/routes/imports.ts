import type { ImportKind } from '@sales/domain/protocol/imports'

import { FileImportScreen } from '../../features/admin/imports/FileImportScreen'
import { ImportsScreen } from '../../features/admin/imports/ImportsScreen'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Imports: undefined
    FileImport: { kind: ImportKind }
  }
}

export const importsRoutes: Routes = {
  Imports: { screen: ImportsScreen, ability: 'administer', list: true },
  FileImport: { screen: FileImportScreen, ability: 'administer' },
}

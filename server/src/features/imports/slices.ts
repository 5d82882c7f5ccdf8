import type { ExchangeChanges } from '@sales/domain/protocol/exchange'
import type { UserChanges } from '@sales/domain/protocol/session'
import type { PlanTarget } from '@sales/domain/protocol/team'

export const SLICE_ROWS = 1000

export interface ProductMark {
  id: string
  isDeleted: boolean
  picturePaths: string[]
}

export type StagedUser = Omit<UserChanges, 'password' | 'orgIds' | 'supervisorId'> & {
  login: string
  passwordHash?: string
  supervisorLogin?: string | null
}

/** As much of an import as one short transaction takes. */
export type Slice =
  | { changes: ExchangeChanges }
  | { targets: PlanTarget[] }
  | { marks: ProductMark[] }
  | { user: StagedUser }

import type { OrderLine } from '@sales/domain/entities/orders'
import type { Row } from '@sales/domain/entities/registry'

import type { Workspace } from '../../../storage/workspace'

/** The draft that a list's rows change. In the catalogue, the first change is what begins it. */
export interface OrderTarget {
  type: Row<'orders'>['type']
  lines: readonly OrderLine[]
  change<Result>(command: (workspace: Workspace, id: string) => Promise<Result>): Promise<Result>
}

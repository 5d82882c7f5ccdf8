import type { Link } from './link'
import type { Source } from './odata'

/** Summed by 1C over every dimension that the source does not name. */
export function readBalance<Row>({ base }: Link, source: Source<Row>, filter: string) {
  const fields = Object.keys(source.row.shape).filter((field) => !field.endsWith('Balance'))
  const dimensions = fields.map((field) => field.replace(/_Key$/, '')).join(',')
  const view = `Balance(Dimensions='${dimensions}')`
  return base.read(source, { view, filter, order: fields.join(',') })
}

import { toStored } from '@sales/domain/tables/storedValues'
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  TableNode,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryId,
  type QueryResult,
  type RootOperationNode,
} from 'kysely'

import type { SqliteConnection } from './connection'

export type ChangeListener = (tables: ReadonlySet<string>) => void

type TracedQuery = CompiledQuery & { tables?: string[] }

const READS = /^\s*(select|with|pragma)\b/i
const RETURNS_ROWS = /\sreturning\s/i

/**
 * The app's one SQLite file. Work takes turns on its single connection, so that no statement slips
 * into someone else's transaction, and listeners hear which tables each turn changed.
 */
export class LocalFile implements Driver, DatabaseConnection {
  private turn = Promise.resolve()
  private endTurn = () => {}
  private changed = new Set<string>()
  private readonly listeners = new Set<ChangeListener>()

  constructor(private readonly sqlite: SqliteConnection) {}

  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** `storedName` sees every table that a query names, and gives its name in the file. */
  dialect(storedName: (table: string) => string = (table) => table): Dialect {
    class Compiler extends SqliteQueryCompiler {
      private tables: string[] = []

      override compileQuery(node: RootOperationNode, queryId: QueryId): TracedQuery {
        this.tables = []
        return { ...super.compileQuery(node, queryId), tables: this.tables }
      }

      protected override visitTable(node: TableNode) {
        const name = storedName(node.table.identifier.name)
        this.tables.push(name)
        super.visitTable(TableNode.create(name))
      }

      protected override addParameter(parameter: unknown) {
        super.addParameter(toStored(parameter))
      }
    }
    return {
      createDriver: () => this,
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    }
  }

  async executeQuery<Row>({ sql, parameters, tables }: TracedQuery): Promise<QueryResult<Row>> {
    const reads = READS.test(sql)
    const rows =
      reads || RETURNS_ROWS.test(sql) ? await this.sqlite.all(sql, [...parameters]) : null
    if (reads) return { rows: rows as Row[] }
    const count = rows?.length ?? (await this.sqlite.run(sql, [...parameters]))
    const [target] = tables ?? []
    if (target && count > 0) this.changed.add(target)
    return { rows: (rows ?? []) as Row[], numAffectedRows: BigInt(count) }
  }

  streamQuery(): never {
    throw new Error('The local database does not stream')
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const earlier = this.turn
    let end = () => {}
    this.turn = new Promise((resolve) => (end = resolve))
    await earlier
    this.endTurn = end
    return this
  }

  async releaseConnection() {
    const { changed } = this
    this.changed = new Set()
    this.endTurn()
    if (changed.size > 0) for (const listener of [...this.listeners]) listener(changed)
  }

  async beginTransaction() {
    await this.executeQuery(CompiledQuery.raw('begin immediate'))
  }

  async commitTransaction() {
    await this.executeQuery(CompiledQuery.raw('commit'))
  }

  async rollbackTransaction() {
    this.changed.clear()
    // On a full disk SQLite has rolled back already, and that error is the one to report.
    await this.executeQuery(CompiledQuery.raw('rollback')).catch(() => {})
  }

  async init() {}
  async destroy() {}
}

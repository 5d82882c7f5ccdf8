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
import { Turns } from './turns'

export type ChangeListener = (tables: ReadonlySet<string>) => void

type TracedQuery = CompiledQuery & { tables?: string[] }

const READS = /^\s*(select|with|pragma)\b/i
const RETURNS_ROWS = /\sreturning\s/i

class Compiler extends SqliteQueryCompiler {
  private tables: string[] = []

  constructor(private readonly storedName: (table: string) => string) {
    super()
  }

  override compileQuery(node: RootOperationNode, queryId: QueryId): TracedQuery {
    this.tables = []
    return { ...super.compileQuery(node, queryId), tables: this.tables }
  }

  protected override visitTable(node: TableNode) {
    const name = this.storedName(node.table.identifier.name)
    this.tables.push(name)
    super.visitTable(TableNode.create(name))
  }

  protected override addParameter(parameter: unknown) {
    super.addParameter(toStored(parameter))
  }
}

/** One statement or one transaction. Its first statement waits for the turn that it then holds. */
class Lease implements DatabaseConnection {
  readonly changed = new Set<string>()
  endTurn?: () => void

  constructor(
    private readonly sqlite: SqliteConnection,
    private readonly turns: Turns,
  ) {}

  async executeQuery<Row>({ sql, parameters, tables }: TracedQuery): Promise<QueryResult<Row>> {
    const reads = READS.test(sql)
    this.endTurn ??= await this.turns.take(reads ? 'read' : 'write')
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
}

/**
 * The app's one SQLite file. Writes take turns on its single connection, so that no statement slips
 * into someone else's transaction, and listeners hear which tables each turn changed. Reads overlap,
 * or each would wait for the last one's rows to get through a thread that is busy drawing.
 */
export class LocalFile implements Driver {
  private readonly turns = new Turns()
  private readonly listeners = new Set<ChangeListener>()

  constructor(private readonly sqlite: SqliteConnection) {}

  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** `storedName` sees every table that a query names, and gives its name in the file. */
  dialect(storedName: (table: string) => string = (table) => table): Dialect {
    return {
      createDriver: () => this,
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(storedName),
    }
  }

  async acquireConnection(): Promise<Lease> {
    return new Lease(this.sqlite, this.turns)
  }

  async releaseConnection({ changed, endTurn }: Lease) {
    endTurn?.()
    if (changed.size > 0) for (const listener of [...this.listeners]) listener(changed)
  }

  async beginTransaction(lease: Lease) {
    await lease.executeQuery(CompiledQuery.raw('begin immediate'))
  }

  async commitTransaction(lease: Lease) {
    await lease.executeQuery(CompiledQuery.raw('commit'))
  }

  async rollbackTransaction(lease: Lease) {
    lease.changed.clear()
    // On a full disk SQLite has rolled back already, and that error is the one to report.
    await lease.executeQuery(CompiledQuery.raw('rollback')).catch(() => {})
  }

  async init() {}
  async destroy() {}
}

import { randomUUID } from 'node:crypto'
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { dirname, join, relative, resolve, sep } from 'node:path'
import Sqlite from 'better-sqlite3'
import { embeddedDatabaseFile, openDatabase } from '../../storage/database'
import { voidAllCursors } from '../../storage/feed/counters'
import { migrate } from '../../storage/migrate'

// A backup is one SQLite file: a snapshot of the database, with the files in one more table.
const FILE_FOLDERS = ['photos', 'pictures', 'keys']

function storedFiles(dataDir: string): string[] {
  return FILE_FOLDERS.map((folder) => join(dataDir, folder))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.part'))
    .map((entry) => join(entry.parentPath, entry.name))
}

function using<Result>(sqlite: Sqlite.Database, work: (sqlite: Sqlite.Database) => Result) {
  try {
    return work(sqlite)
  } finally {
    sqlite.close()
  }
}

function snapshot(source: Sqlite.Database, target: string) {
  // It holds password hashes and signing keys, so only the owner may read it.
  writeFileSync(target, '', { mode: 0o600 })
  source.prepare('vacuum into ?').run(target)
}

function addFiles(backup: Sqlite.Database, dataDir: string): number {
  backup.exec('create table backupFiles (path text primary key, bytes blob not null)')
  const insert = backup.prepare('insert into backupFiles values (?, ?)')
  let count = 0
  for (const path of storedFiles(dataDir)) {
    try {
      insert.run(relative(dataDir, path).split(sep).join('/'), readFileSync(path))
      count++
    } catch (error) {
      // The server may have cleared away an unclaimed photo since it was listed.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
    }
  }
  return count
}

export function requireEmbeddedDatabase(dataDir: string): string {
  const file = embeddedDatabaseFile(dataDir)
  if (!existsSync(file)) throw new Error(`There is no installation in DATA_DIR (${dataDir})`)
  return file
}

/** Returns how many files it holds. An earlier `file` is replaced only by a whole backup. */
export function writeBackup(dataDir: string, file: string): number {
  const live = requireEmbeddedDatabase(dataDir)
  if (['', '-wal', '-shm'].some((ending) => resolve(file) === resolve(live + ending))) {
    throw new Error(`${file} is the database itself`)
  }
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}`)
  const partial = `${file}.${randomUUID()}.part`
  try {
    // The database goes first: a file is written before the row that names it, so none is missed.
    using(new Sqlite(live), (source) => snapshot(source, partial))
    const count = using(new Sqlite(partial), (backup) =>
      backup.transaction(addFiles)(backup, dataDir),
    )
    renameSync(partial, file)
    return count
  } finally {
    rmSync(partial, { force: true })
  }
}

function requireWholeBackup(backup: Sqlite.Database, file: string) {
  try {
    backup.prepare('select 1 from backupFiles limit 1').get()
    if (backup.pragma('quick_check', { simple: true }) === 'ok') return
  } catch {
    // Whichever way SQLite words it, the operator needs to know only this.
  }
  throw new Error(`${file} is not a backup, or is damaged`)
}

function unpack(backup: Sqlite.Database, folder: string) {
  const files = backup.prepare<[], { path: string; bytes: Buffer }>('select * from backupFiles')
  for (const { path, bytes } of files.iterate()) {
    const target = resolve(folder, path)
    if (!FILE_FOLDERS.some((name) => target.startsWith(resolve(folder, name) + sep))) {
      throw new Error(`The backup holds a file that is no photo, picture or key: ${path}`)
    }
    mkdirSync(dirname(target), { recursive: true })
    writeFileSync(target, bytes, { mode: 0o600, flush: true })
  }
  snapshot(backup, embeddedDatabaseFile(folder))
  using(new Sqlite(embeddedDatabaseFile(folder)), (restored) =>
    restored.exec('drop table backupFiles; vacuum'),
  )
}

export async function restoreBackup(file: string, dataDir: string) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}`)
  // A volume of its own has lost+found even when new.
  if (existsSync(dataDir) && readdirSync(dataDir).some((name) => name !== 'lost+found')) {
    throw new Error(`DATA_DIR (${dataDir}) is not empty. Restore into an empty or new folder`)
  }
  const staging = join(dataDir, 'restoring')
  try {
    using(new Sqlite(file, { readonly: true }), (backup) => {
      requireWholeBackup(backup, file)
      mkdirSync(staging, { recursive: true, mode: 0o700 })
      unpack(backup, staging)
    })
    const db = openDatabase({ DATA_DIR: staging })
    await migrate(db)
      .then(() => voidAllCursors(db))
      .finally(() => db.destroy())
    // The database comes last, so that a restore cut short is never taken for an installation.
    for (const folder of FILE_FOLDERS.filter((name) => existsSync(join(staging, name)))) {
      renameSync(join(staging, folder), join(dataDir, folder))
    }
    renameSync(embeddedDatabaseFile(staging), embeddedDatabaseFile(dataDir))
  } finally {
    rmSync(staging, { recursive: true, force: true })
  }
}

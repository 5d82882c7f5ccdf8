/** The little that the app needs of SQLite: expo-sqlite on a device, any other build in tests. */
export interface SqliteConnection {
  all(query: string, parameters: unknown[]): Promise<unknown[]>
  /** Returns the number of rows changed. */
  run(query: string, parameters: unknown[]): Promise<number>
}

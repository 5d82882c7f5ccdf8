export const fieldworkTables = {}

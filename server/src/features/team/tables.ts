export const teamTables = {}

export const workdayTables = {}

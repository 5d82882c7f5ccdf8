export const orderTables = {}

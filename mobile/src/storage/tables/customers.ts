export const customerTables = {}

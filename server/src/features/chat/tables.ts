export const chatTables = {}

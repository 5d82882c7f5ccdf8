export const oneCTables = {}

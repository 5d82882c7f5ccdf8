export const trackingTables = {}

export const importsTables = {}

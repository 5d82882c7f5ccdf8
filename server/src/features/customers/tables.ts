export const customersTables = {}

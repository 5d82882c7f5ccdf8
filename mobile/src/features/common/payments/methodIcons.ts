export const METHOD_ICONS = {
  cashRegister: 'cash-outline',
  nonCash: 'card-outline',
  bankTransfer: 'business-outline',
} as const

import { defineTexts } from '../defineTexts'

export const deliveries = defineTexts({ en: {}, ru: {} })

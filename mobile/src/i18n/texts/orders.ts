import { defineTexts } from '../defineTexts'

export const orders = defineTexts({ en: {}, ru: {} })

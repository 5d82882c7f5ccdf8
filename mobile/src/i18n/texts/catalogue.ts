import { defineTexts } from '../defineTexts'

export const catalogue = defineTexts({ en: {}, ru: {} })

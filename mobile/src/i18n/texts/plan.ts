import { defineTexts } from '../defineTexts'

export const plan = defineTexts({ en: {}, ru: {} })

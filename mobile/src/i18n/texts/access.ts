import { defineTexts } from '../defineTexts'

export const access = defineTexts({ en: {}, ru: {} })

import { defineTexts } from '../defineTexts'

export const printing = defineTexts({ en: {}, ru: {} })

import { defineTexts } from '../defineTexts'

export const day = defineTexts({ en: {}, ru: {} })

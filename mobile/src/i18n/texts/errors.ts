import { defineTexts } from '../defineTexts'

export const errors = defineTexts({ en: {}, ru: {} })

import { defineTexts } from '../defineTexts'

export const fieldwork = defineTexts({ en: {}, ru: {} })

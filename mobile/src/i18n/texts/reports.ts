import { defineTexts } from '../defineTexts'

export const reports = defineTexts({ en: {}, ru: {} })

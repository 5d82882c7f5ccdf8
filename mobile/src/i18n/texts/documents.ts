import { defineTexts } from '../defineTexts'

export const documents = defineTexts({ en: {}, ru: {} })

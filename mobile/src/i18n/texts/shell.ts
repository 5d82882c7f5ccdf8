import { defineTexts } from '../defineTexts'

export const shell = defineTexts({ en: {}, ru: {} })

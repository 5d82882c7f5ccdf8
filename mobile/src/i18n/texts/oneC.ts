import { defineTexts } from '../defineTexts'

export const oneC = defineTexts({ en: {}, ru: {} })

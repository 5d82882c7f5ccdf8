import { defineTexts } from '../defineTexts'

export const tracking = defineTexts({ en: {}, ru: {} })

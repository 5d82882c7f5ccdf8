import { defineTexts } from '../defineTexts'

export const imports = defineTexts({ en: {}, ru: {} })

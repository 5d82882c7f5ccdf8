import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { languageNames, toLanguage } from '../../../i18n/i18n'
import { useLanguage } from '../../../i18n/language'
import { chooseLanguage } from '../../../state/language'
import { useSession } from '../../../state/session'

const options = Object.entries(languageNames).map(([code, label]) => ({
  value: toLanguage(code),
  label,
}))

export function LanguageSwitch() {
  const session = useSession()
  return (
    <SegmentedTabs
      options={options}
      value={useLanguage()}
      onChange={(language) => void chooseLanguage(session, language)}
    />
  )
}

import { useTranslation } from 'react-i18next'

import { KitProvider } from './components/ui/KitProvider'
import { Page } from './components/ui/Page'
import { TopBar } from './components/ui/TopBar'

export default function App() {
  const { t } = useTranslation()
  return (
    <KitProvider>
      <Page bar={<TopBar title={t('appName')} />} />
    </KitProvider>
  )
}

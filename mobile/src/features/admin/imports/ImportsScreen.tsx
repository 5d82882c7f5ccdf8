import { IMPORT_KINDS } from '@sales/domain/protocol/imports'
import { monthOf } from '@sales/domain/rules/calendar'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { DayField } from '../../../components/ui/DayField'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useAction } from '../../../hooks/useAction'
import { useToday } from '../../../hooks/useClock'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { saveWorkbook } from '../../../services/api/imports'
import { useWorkspace } from '../../../state/session'

const ICONS = {
  users: 'person-add-outline',
  products: 'cube-outline',
  prices: 'pricetags-outline',
  customers: 'people-outline',
  contracts: 'document-text-outline',
  'special-prices': 'ribbon-outline',
  debts: 'wallet-outline',
  plans: 'trending-up-outline',
  pictures: 'images-outline',
  commerceml: 'code-slash-outline',
} as const

export function ImportsScreen() {
  const { t, i18n } = useTranslation('imports')
  const workspace = useWorkspace()
  const today = useToday()
  const [from, setFrom] = React.useState(`${monthOf(today)}-01`)
  const [to, setTo] = React.useState(today)
  const download = useAction(() =>
    saveWorkbook(
      workspace,
      '/admin/export',
      { from, to, language: i18n.language },
      `sales-${from}-${to}`,
    ),
  )
  return (
    <Page bar={<ScreenBar title={t('title')} />}>
      <SectionTitle title={t('load')} />
      <Card className="gap-3">
        {IMPORT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            testID={`import-${kind}`}
            icon={ICONS[kind]}
            title={t(`kind.${kind}`)}
            chevron
            onPress={() => goTo('FileImport', { kind })}
          />
        ))}
      </Card>
      <SectionTitle title={t('export')} />
      <Card className="gap-3">
        <AppText tone="muted">{t('exportNote')}</AppText>
        <DayField label={t('from')} value={from} onChange={setFrom} max={to} />
        <DayField label={t('to')} value={to} onChange={setTo} min={from} />
        <AppButton
          kind="secondary"
          icon="download-outline"
          label={t('download')}
          busy={download.busy}
          onPress={download.run}
        />
      </Card>
    </Page>
  )
}

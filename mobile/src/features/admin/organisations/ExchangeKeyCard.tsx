import type { AdministeredOrganisation } from '@sales/domain/protocol/admin'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { confirm } from '../../../components/ui/confirm'
import { Notice } from '../../../components/ui/Notice'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { replaceExchangeKey } from '../../../services/api/admin'
import { useWorkspace } from '../../../state/session'
import { CopyableValue } from '../../common/CopyableValue'

export function ExchangeKeyCard({
  organisation: { id, keyCreatedAt },
}: {
  organisation: AdministeredOrganisation
}) {
  const { t } = useTranslation('admin')
  const format = useFormat()
  const workspace = useWorkspace()
  const [key, setKey] = React.useState<string>()
  const hasKey = Boolean(key ?? keyCreatedAt)

  const replace = useAction(async () => {
    const question = {
      title: t('key.question'),
      text: t('key.questionText'),
      confirmLabel: t('key.confirm'),
      destructive: true,
    }
    if (!hasKey || (await confirm(question))) setKey(await replaceExchangeKey(workspace, id))
  })

  return (
    <Card className="gap-3">
      <SectionTitle icon="key-outline" title={t('key.title')} />
      {key ? (
        <Notice tone="waiting" title={t('key.once')}>
          <CopyableValue label={t('key.title')} value={key} testID="exchange-key" />
        </Notice>
      ) : (
        <AppText tone="muted">
          {keyCreatedAt ? t('key.made', { time: format.dateTime(keyCreatedAt) }) : t('key.none')}
        </AppText>
      )}
      <AppButton
        kind="secondary"
        small
        label={t(hasKey ? 'key.replace' : 'key.create')}
        busy={replace.busy}
        onPress={() => void replace.run()}
      />
    </Card>
  )
}

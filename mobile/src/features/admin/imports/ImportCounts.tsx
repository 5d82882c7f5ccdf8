import type { ImportReport } from '@sales/domain/protocol/imports'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { useFormat } from '../../../hooks/useFormat'

const COUNTS = ['created', 'updated', 'unchanged', 'deleted'] as const

type Props = { report: ImportReport; fileName: string; isStored: boolean }

export function ImportCounts({ report, fileName, isStored }: Props) {
  const { t } = useTranslation('imports')
  const format = useFormat()
  return (
    <>
      <Notice
        tone={isStored ? 'success' : 'progress'}
        title={t(isStored ? 'imported' : 'preview')}
        text={fileName}
      />
      <Card className="gap-2" testID="import-counts">
        {COUNTS.filter((name) => name !== 'deleted' || report.deleted > 0).map((name) => (
          <LabelValue
            key={name}
            inline
            label={t(`counts.${name}`)}
            value={format.quantity(report[name])}
          />
        ))}
      </Card>
    </>
  )
}

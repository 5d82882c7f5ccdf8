import type { ImportReport } from '@sales/domain/protocol/imports'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { useFormat } from '../../../hooks/useFormat'

const COUNTS = ['created', 'updated', 'unchanged', 'deleted'] as const

type Props = {
  report: ImportReport
  fileName: string
  isStored: boolean
  /** From 0 to 1 while the file is being stored. */
  progress: number | null
}

export function ImportCounts({ report, fileName, isStored, progress }: Props) {
  const { t } = useTranslation('imports')
  const format = useFormat()
  return (
    <>
      {progress === null ? (
        <Notice
          tone={isStored ? 'success' : 'progress'}
          title={t(isStored ? 'imported' : 'preview')}
          text={fileName}
        />
      ) : (
        <Notice
          icon="cloud-upload-outline"
          title={`${t('progress')} · ${format.percent(Math.floor(progress * 100))}`}
          text={fileName}
        >
          <ProgressBar label={t('progress')} hue="progress" value={progress} />
        </Notice>
      )}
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

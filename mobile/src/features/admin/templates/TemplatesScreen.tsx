import { useTranslation } from 'react-i18next'

import { AddButton } from '../../../components/ui/AddButton'
import { Page } from '../../../components/ui/Page'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { TemplateList } from '../../common/reports/TemplateList'

export function TemplatesScreen() {
  const { t } = useTranslation(['reports', 'shell'])
  const { newId } = useWorkspace()
  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Templates')} />}
      floating={
        <AddButton
          label={t('template.new')}
          onPress={() => goTo('TemplateEditor', { id: newId() })}
        />
      }
    >
      <TemplateList
        emptyText={t('template.emptyText')}
        onPick={({ id }) => goTo('TemplateEditor', { id })}
      />
    </Page>
  )
}

import { KIND_RULES, NOTIFICATION_KINDS, type MutableKind } from '@sales/domain/notifications/kinds'
import { can } from '@sales/domain/rules/access'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { changeAlertSettings } from '../../../storage/commands/inbox'
import { findAlertSettings } from '../../../storage/queries/inbox'
import { PendingPage } from '../PendingPage'
import { BannerNotice } from './BannerNotice'

const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`)
const NIGHT = { quietFrom: '21:00', quietTo: '08:00' }

export function NotificationSettings() {
  const { t } = useTranslation('inbox')
  const workspace = useWorkspace()
  const { data: settings, error } = useLiveQuery(findAlertSettings)
  const change = useAction((changes: Parameters<typeof changeAlertSettings>[1]) =>
    changeAlertSettings(workspace, changes),
  )
  if (!settings) return <PendingPage title={t('settings.title')} data={settings} error={error} />

  const { mutedKinds, quietFrom, quietTo } = settings
  const isQuiet = quietFrom !== null && quietTo !== null
  const kinds: MutableKind[] = [
    'message',
    ...NOTIFICATION_KINDS.filter((kind) =>
      KIND_RULES[kind].to.some((ability) => can(workspace.me.role, ability)),
    ),
  ]
  const hourField = (field: 'quietFrom' | 'quietTo', other: string | null) => (
    <View className="flex-1">
      <SelectField
        label={t(`settings.${field}`)}
        value={settings[field]}
        options={HOURS.map((value) => ({ value, label: value, disabled: value === other }))}
        onChange={(time) => change.run({ [field]: time })}
      />
    </View>
  )
  return (
    <Page bar={<ScreenBar title={t('settings.title')} />}>
      <BannerNotice whenDenied />
      <Card className="gap-3">
        <SwitchRow
          label={t('settings.quiet')}
          note={t('settings.quietNote', { zone: workspace.organisation.timeZone })}
          value={isQuiet}
          onChange={(on) => change.run(on ? NIGHT : { quietFrom: null, quietTo: null })}
        />
        {isQuiet && (
          <View className="flex-row gap-3">
            {hourField('quietFrom', quietTo)}
            {hourField('quietTo', quietFrom)}
          </View>
        )}
      </Card>
      <SectionTitle title={t('settings.kinds')} />
      <AppText tone="muted">{t('settings.kindsNote')}</AppText>
      <Card className="gap-1">
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            label={kind === 'message' ? t('settings.messages') : t(`worded.${kind}.title`)}
            value={!mutedKinds.includes(kind)}
            onChange={(on) =>
              change.run({
                mutedKinds: on
                  ? mutedKinds.filter((other) => other !== kind)
                  : [...mutedKinds, kind],
              })
            }
          />
        ))}
      </Card>
      <Notice
        tone="neutral"
        icon="information-circle-outline"
        title={t('settings.closedApp')}
        text={t('settings.closedAppText')}
      />
    </Page>
  )
}

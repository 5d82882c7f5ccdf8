import { zodResolver } from '@hookform/resolvers/zod'
import type { AdministeredOrganisation } from '@sales/domain/protocol/admin'
import { organisationSettings, type OrganisationSettings } from '@sales/domain/protocol/session'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { FormInput } from '../../../components/ui/FormInput'
import { Notice } from '../../../components/ui/Notice'
import { OptionRow } from '../../../components/ui/OptionRow'
import { Page } from '../../../components/ui/Page'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { toast } from '../../../components/ui/toast'
import { useFormField } from '../../../components/ui/useFormField'
import { useAction } from '../../../hooks/useAction'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { goBack } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import {
  changeOrganisation,
  createOrganisation,
  fetchOrganisations,
} from '../../../services/api/admin'
import { useSession, useWorkspace } from '../../../state/session'
import { CopyableValue } from '../../common/CopyableValue'
import { pointToMarkedFields, problemOf, showAtField } from '../../common/fieldProblems'
import { PendingPage } from '../../common/PendingPage'
import { ExchangeKeyCard } from './ExchangeKeyCard'

function Subscription({
  organisation: { id, subscriptionActive },
}: {
  organisation: AdministeredOrganisation
}) {
  const { t } = useTranslation('admin')
  return (
    <Notice
      tone={subscriptionActive ? 'success' : 'error'}
      title={t(subscriptionActive ? 'organisation.subscribed' : 'organisation.lapsed')}
      text={t('organisation.subscriptionText')}
    >
      <CopyableValue label={t('organisation.id')} value={id} />
    </Notice>
  )
}

function OrganisationForm({ organisation }: { organisation: AdministeredOrganisation | null }) {
  const { t } = useTranslation(['admin', 'common'])
  const session = useSession()
  const workspace = useWorkspace()
  const start = organisation ?? {
    ...workspace.organisation,
    name: '',
    backOffice: 'external',
    cashFreesCredit: false,
  }
  const { name, timeZone, currency, backOffice, cashFreesCredit } = start
  const form = useForm({
    resolver: zodResolver(organisationSettings),
    defaultValues: { name, timeZone, currency, backOffice, cashFreesCredit },
  })
  const {
    control,
    formState: { errors, isDirty },
  } = form
  const mode = useFormField({ control, name: 'backOffice' })
  const cash = useFormField({ control, name: 'cashFreesCredit' })
  const markSaved = useLeaveGuard(isDirty)

  async function store(settings: OrganisationSettings) {
    await (organisation
      ? changeOrganisation(workspace, organisation.id, settings)
      : createOrganisation(workspace, settings))
    markSaved()
    toast(t('common:saved'))
    goBack()
    await session.refreshProfile()
  }
  const save = useAction(
    form.handleSubmit(
      (values) => store(values).catch((error: unknown) => showAtField(form, error)),
      pointToMarkedFields,
    ),
  )

  return (
    <Page
      bar={<ScreenBar title={organisation?.name ?? t('organisation.add')} />}
      footer={
        <AppButton label={t('common:save')} busy={save.busy} onPress={() => void save.run()} />
      }
    >
      <Card className="gap-3">
        <FormInput
          control={control}
          name="name"
          label={t('organisation.name')}
          error={problemOf(errors.name, t('editor.nameRule'))}
        />
        <FormInput
          control={control}
          name="timeZone"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('field.timeZone')}
          hint={t('organisation.zoneHint')}
          error={problemOf(errors.timeZone, t('organisation.zoneRule'))}
        />
        <FormInput
          control={control}
          name="currency"
          autoCapitalize="characters"
          label={t('field.currency')}
          hint={t('organisation.currencyHint')}
          error={problemOf(errors.currency, t('organisation.currencyRule'))}
        />
      </Card>
      <Card className="gap-2">
        {organisationSettings.shape.backOffice.options.map((option) => (
          <OptionRow
            key={option}
            label={t(`organisation.backOffice.${option}`)}
            note={t(`organisation.backOfficeNote.${option}`)}
            selected={mode.value === option}
            onPress={() => mode.onChange(option)}
          />
        ))}
        <SwitchRow
          label={t('field.cashFreesCredit')}
          note={t('organisation.cashNote')}
          value={cash.value === true}
          onChange={cash.onChange}
        />
      </Card>
      {organisation && <ExchangeKeyCard organisation={organisation} />}
      {organisation && <Subscription organisation={organisation} />}
    </Page>
  )
}

function ExistingOrganisation({ id }: { id: string }) {
  const { t } = useTranslation('shell')
  const query = useServerQuery(fetchOrganisations)
  const organisation = query.data?.find((each) => each.id === id)
  if (!organisation) return <PendingPage title={t('screen.Organisations')} {...query} />
  if (organisation.subscriptionActive) return <OrganisationForm organisation={organisation} />
  return (
    <Page bar={<ScreenBar title={organisation.name} />}>
      <Subscription organisation={organisation} />
    </Page>
  )
}

export function OrganisationEditor({ id }: { id?: string }) {
  return id ? <ExistingOrganisation key={id} id={id} /> : <OrganisationForm organisation={null} />
}

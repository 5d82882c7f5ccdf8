import type { EditedList } from '@sales/domain/protocol/customerBody'
import * as React from 'react'
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { confirm } from '../../../components/ui/confirm'
import { Page } from '../../../components/ui/Page'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { goBack } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { deleteRow } from '../../../services/api/customers'
import { useEngine } from '../../../state/session'
import { pointToMarkedFields } from '../../common/fieldProblems'

type Props<Values extends FieldValues, Output> = {
  title: string
  form: UseFormReturn<Values, unknown, Output>
  /** False means that the admin thought better of it, and nothing was saved. */
  onSave: (row: Output) => Promise<unknown>
  afterSave?: () => void
  deletable?: { list: EditedList; id: string }
  children: React.ReactNode
}

/** Saves straight to the server, then pulls, so that the screen underneath shows the change. */
export function EditorPage<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  afterSave = goBack,
  deletable,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation(['customers', 'common'])
  const engine = useEngine()
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty)

  const save = useAction(() =>
    form.handleSubmit(async (row) => {
      if ((await onSave(row)) === false) return
      await engine.syncNow()
      toast(t('common:saved'))
      allowLeaving()
      afterSave()
    }, pointToMarkedFields)(),
  )

  const remove = useAction(async ({ list, id }: NonNullable<typeof deletable>) => {
    const agreed = await confirm({
      title: t('form.deleteQuestion'),
      text: list === 'specialPrices' ? undefined : t('form.deleteText'),
      confirmLabel: t('common:delete'),
      destructive: true,
    })
    if (!agreed) return
    await deleteRow(engine.connected, list, id)
    allowLeaving()
    goBack()
    await engine.syncNow()
  })

  return (
    <Page
      bar={<ScreenBar title={title} />}
      footer={<AppButton label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {deletable && (
        <AppButton
          kind="destructive"
          icon="trash-outline"
          label={t('common:delete')}
          busy={remove.busy}
          onPress={() => remove.run(deletable)}
        />
      )}
    </Page>
  )
}

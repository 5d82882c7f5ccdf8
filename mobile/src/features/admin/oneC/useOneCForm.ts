import { zodResolver } from '@hookform/resolvers/zod'
import {
  ONE_C_DEFAULTS,
  oneCAccess,
  oneCSetup,
  PRICE_REGISTERS,
  type OneCReport,
  type OneCSettings,
} from '@sales/domain/protocol/oneC'
import * as React from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { connectOneC, testOneC } from '../../../services/api/oneC'
import { useWorkspace } from '../../../state/session'
import { pointToMarkedFields, showAtField } from '../../common/fieldProblems'

/** The test comes first, since it is what brings the lists to choose the defaults from. */
export function useOneCForm(settings: OneCSettings | null, onSaved: () => void) {
  const { t } = useTranslation()
  const workspace = useWorkspace()
  const [report, setReport] = React.useState<OneCReport | null>(null)
  const form = useForm({
    resolver: zodResolver(oneCSetup),
    defaultValues: {
      address: '',
      user: '',
      password: '',
      allowPlainHttp: false,
      priceRegister: PRICE_REGISTERS[0],
      timeZone: workspace.organisation.timeZone,
      pullMinutes: 15,
      discountFromAgreement: false,
      ...settings,
    },
  })
  useLeaveGuard(form.formState.isDirty)
  const showRefusal = (error: unknown) => showAtField(form, error)

  const test = useAction(async () => {
    form.clearErrors()
    setReport(null)
    const access = oneCAccess.safeParse(form.getValues())
    for (const { path } of access.error?.issues ?? []) {
      form.setError(path[0] as 'address', { type: 'rule' })
    }
    const found = access.data && (await testOneC(workspace, access.data).catch(showRefusal))
    if (!found) return
    for (const field of settings ? [] : ONE_C_DEFAULTS) {
      const [only, another] = found.choices[field]
      if (only && !another) form.setValue(field, only.value)
    }
    setReport(found)
  })

  const save = useAction(
    form.handleSubmit(async (setup) => {
      if (!(await connectOneC(workspace, setup).catch(showRefusal))) return
      form.reset({ ...setup, password: '' })
      setReport(null)
      toast(t('saved'))
      onSaved()
    }, pointToMarkedFields),
  )
  return { control: form.control, report, test, save }
}

export type OneCControl = ReturnType<typeof useOneCForm>['control']

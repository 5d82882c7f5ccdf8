import { zodResolver } from '@hookform/resolvers/zod'
import type { Account } from '@sales/domain/protocol/admin'
import { newUserBody, type UserChanges } from '@sales/domain/protocol/session'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { goBack, replaceWith } from '../../../navigation/navigator'
import { changeUser, createUser } from '../../../services/api/admin'
import { useWorkspace } from '../../../state/session'
import { pointToMarkedFields, showAtField } from '../../common/fieldProblems'

const creating = newUserBody.omit({ messengerChatId: true })
const editing = creating.extend({ password: z.string() })

export function useUserForm(user: Account | null) {
  const { t } = useTranslation()
  const workspace = useWorkspace()
  const form = useForm({
    resolver: zodResolver(user ? editing : creating),
    defaultValues: {
      name: user?.name ?? '',
      login: user?.login ?? '',
      password: '',
      role: user?.role ?? 'agent',
      orgIds: user?.orgIds ?? [workspace.organisation.id],
      supervisorId: user?.supervisorId ?? null,
    },
  })
  const markSaved = useLeaveGuard(form.formState.isDirty)

  async function store(values: z.output<typeof creating>) {
    if (!user) {
      const { id } = await createUser(workspace, values)
      markSaved()
      return replaceWith('User', { id })
    }
    // Only what was touched is sent, so as not to undo another admin's change.
    const initial: Record<string, unknown> = form.formState.defaultValues ?? {}
    const changes: UserChanges = Object.fromEntries(
      Object.entries(values).filter(([key, value]) => String(value) !== String(initial[key])),
    )
    if (Object.keys(changes).length > 0) await changeUser(workspace, user.id, changes)
    markSaved()
    toast(t('saved'))
    goBack()
  }

  const save = useAction(
    form.handleSubmit(
      (values) => store(values).catch((error: unknown) => showAtField(form, error)),
      pointToMarkedFields,
    ),
  )
  return { form, save }
}

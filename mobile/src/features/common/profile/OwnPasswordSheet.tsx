import { zodResolver } from '@hookform/resolvers/zod'
import { passwordChangeBody } from '@sales/domain/protocol/session'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { AppButton } from '../../../components/ui/AppButton'
import { FormInput } from '../../../components/ui/FormInput'
import { Sheet } from '../../../components/ui/Sheet'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { changeOwnPassword } from '../../../services/api/access'
import { useSession, useWorkspace } from '../../../state/session'
import { problemOf, showAtField } from '../fieldProblems'

const schema = passwordChangeBody
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, { path: ['repeated'] })

export function OwnPasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['access', 'common', 'errors'])
  const session = useSession()
  const workspace = useWorkspace()
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', password: '', repeated: '' },
  })
  const {
    control,
    formState: { errors },
  } = form
  const save = useAction(
    form.handleSubmit(({ currentPassword, password }) =>
      changeOwnPassword(workspace, currentPassword, password).then(
        async () => {
          await session.signOut()
          toast(t('profile.passwordChanged'))
        },
        (error: unknown) => showAtField(form, error),
      ),
    ),
  )

  return (
    <Sheet
      visible
      title={t('profile.changePassword')}
      onClose={onClose}
      footer={
        <AppButton label={t('common:save')} busy={save.busy} onPress={() => void save.run()} />
      }
    >
      <FormInput
        control={control}
        name="currentPassword"
        secure
        autoComplete="current-password"
        label={t('profile.currentPassword')}
        error={problemOf(errors.currentPassword, t('errors:required'))}
      />
      <FormInput
        control={control}
        name="password"
        secure
        autoComplete="new-password"
        label={t('profile.newPassword')}
        hint={t('profile.passwordRule')}
        error={problemOf(errors.password, t('profile.passwordRule'))}
      />
      <FormInput
        control={control}
        name="repeated"
        secure
        autoComplete="new-password"
        label={t('profile.repeatPassword')}
        error={problemOf(errors.repeated, t('profile.passwordsDiffer'))}
      />
    </Sheet>
  )
}

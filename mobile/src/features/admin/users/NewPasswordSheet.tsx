import { passwordValue } from '@sales/domain/protocol/session'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Input } from '../../../components/ui/Input'
import { Sheet } from '../../../components/ui/Sheet'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { changeUser } from '../../../services/api/admin'
import { useWorkspace } from '../../../state/session'

export function NewPasswordSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation(['admin', 'access', 'common'])
  const workspace = useWorkspace()
  const [password, setPassword] = React.useState('')
  const [tried, setTried] = React.useState(false)
  const isValid = passwordValue.safeParse(password).success

  const save = useAction(async () => {
    setTried(true)
    if (!isValid) return
    await changeUser(workspace, userId, { password })
    onClose()
    toast(t('entry.passwordSet'))
  })

  return (
    <Sheet
      visible
      title={t('entry.password')}
      onClose={onClose}
      footer={
        <AppButton label={t('common:save')} busy={save.busy} onPress={() => void save.run()} />
      }
    >
      <Input
        secure
        autoFocus
        autoComplete="new-password"
        label={t('access:password')}
        hint={t('entry.passwordNote')}
        error={tried && !isValid ? t('access:profile.passwordRule') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => void save.run()}
      />
    </Sheet>
  )
}

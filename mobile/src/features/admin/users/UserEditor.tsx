import type { Account } from '@sales/domain/protocol/admin'
import { ROLES } from '@sales/domain/rules/access'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { CheckRow } from '../../../components/ui/CheckRow'
import { FieldError } from '../../../components/ui/FieldError'
import { FormInput } from '../../../components/ui/FormInput'
import { OptionRow } from '../../../components/ui/OptionRow'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { useFormField } from '../../../components/ui/useFormField'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { fetchAccount } from '../../../services/api/admin'
import { useSessionState } from '../../../state/session'
import { listPossibleManagers } from '../../../storage/queries/users'
import { problemOf } from '../../common/fieldProblems'
import { PendingPage } from '../../common/PendingPage'
import { useUserForm } from './useUserForm'

const ROLE_ICONS = {
  agent: 'briefcase-outline',
  forwarder: 'car-outline',
  supervisor: 'people-outline',
  admin: 'settings-outline',
} as const
const NO_MANAGER = 'none'

function UserForm({ user }: { user: Account | null }) {
  const { t } = useTranslation(['admin', 'access', 'common'])
  const organisations = useSessionState(({ profile }) => profile?.organisations) ?? []
  const { data: managers = [] } = useLiveQuery(listPossibleManagers)
  const { form, save } = useUserForm(user)
  const {
    control,
    formState: { errors },
  } = form
  const role = useFormField({ control, name: 'role' })
  const supervisor = useFormField({ control, name: 'supervisorId' })
  const membership = useFormField({ control, name: 'orgIds' })
  const orgIds = [membership.value ?? []].flat()
  const former = user?.supervisorId
  const managerOptions = [
    { value: NO_MANAGER, label: t('editor.noManager') },
    ...(former && !managers.some(({ id }) => id === former)
      ? [{ value: former, label: t('editor.otherManager') }]
      : []),
    ...managers
      .filter(({ id }) => id !== user?.id)
      .map(({ id, name }) => ({ value: id, label: name })),
  ]

  return (
    <Page
      bar={<ScreenBar title={t(user ? 'editor.edit' : 'users.add')} />}
      footer={
        <AppButton label={t('common:save')} busy={save.busy} onPress={() => void save.run()} />
      }
    >
      <Card className="gap-3">
        <FormInput
          control={control}
          name="name"
          label={t('editor.fullName')}
          autoCapitalize="words"
          error={problemOf(errors.name, t('editor.nameRule'))}
        />
        <FormInput
          control={control}
          name="login"
          label={t('field.login')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          error={problemOf(errors.login, t('editor.loginRule'))}
        />
        {!user && (
          <FormInput
            control={control}
            name="password"
            secure
            autoComplete="new-password"
            label={t('access:password')}
            hint={t('editor.passwordHint')}
            error={problemOf(errors.password, t('access:profile.passwordRule'))}
          />
        )}
        <SelectField
          label={t('field.supervisorId')}
          value={String(supervisor.value ?? NO_MANAGER)}
          options={managerOptions}
          onChange={(id) => supervisor.onChange(id === NO_MANAGER ? null : id)}
          error={supervisor.error}
        />
      </Card>
      <Card className="gap-2">
        <SectionTitle title={t('field.role')} />
        {ROLES.map((each) => (
          <OptionRow
            key={each}
            icon={ROLE_ICONS[each]}
            label={t(`common:role.${each}`)}
            note={t(`editor.role.${each}`)}
            selected={role.value === each}
            onPress={() => role.onChange(each)}
          />
        ))}
      </Card>
      {organisations.length > 1 && (
        <Card className="gap-1">
          <SectionTitle title={t('field.orgIds')} />
          {organisations.map(({ id, name, subscriptionActive }) => (
            <CheckRow
              key={id}
              label={name}
              note={subscriptionActive ? undefined : t('organisation.lapsed')}
              disabled={!subscriptionActive && !user?.orgIds.includes(id)}
              value={orgIds.includes(id)}
              onChange={(on) =>
                membership.onChange(on ? [...orgIds, id] : orgIds.filter((other) => other !== id))
              }
            />
          ))}
          <FieldError text={membership.error && t('editor.organisationRule')} />
        </Card>
      )}
    </Page>
  )
}

function ExistingUser({ id }: { id: string }) {
  const { t } = useTranslation('admin')
  const query = useServerQuery(fetchAccount, id)
  const user = query.data
  return user ? <UserForm user={user} /> : <PendingPage title={t('editor.edit')} {...query} />
}

export function UserEditor({ id }: { id?: string }) {
  return id ? <ExistingUser key={id} id={id} /> : <UserForm user={null} />
}

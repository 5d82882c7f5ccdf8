import type { Profile } from '@sales/domain/protocol/session'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../components/ui/AppButton'
import { Card } from '../../components/ui/Card'
import { Icon } from '../../components/ui/Icon'
import { ListRow } from '../../components/ui/ListRow'
import { useAction } from '../../hooks/useAction'
import { useSession } from '../../state/session'
import { useSignOut } from '../common/profile/useSignOut'
import { AccessFrame } from './AccessFrame'

export function OrganisationStep({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['access', 'errors'])
  const session = useSession()
  const choose = useAction((orgId: string) => session.chooseOrganisation(orgId))
  const signOut = useSignOut()

  return (
    <AccessFrame
      title={t('picker.title')}
      subtitle={t('picker.subtitle', { name: profile.user.name })}
    >
      <View className="gap-3">
        {profile.organisations.map(({ id, name, currency, timeZone, subscriptionActive }) =>
          subscriptionActive ? (
            <Card key={id} accessibilityLabel={name} onPress={() => void choose.run(id)}>
              <ListRow
                icon="business-outline"
                title={name}
                subtitle={`${currency} · ${timeZone}`}
                chevron
              />
            </Card>
          ) : (
            <Card key={id} tone="neutral">
              <ListRow
                icon="business-outline"
                hue="neutral"
                title={name}
                subtitle={t('errors:refusal.subscription_inactive')}
                trailing={<Icon name="lock-closed" />}
              />
            </Card>
          ),
        )}
      </View>
      <AppButton kind="link" label={t('signOut.action')} onPress={() => void signOut.run()} />
    </AccessFrame>
  )
}

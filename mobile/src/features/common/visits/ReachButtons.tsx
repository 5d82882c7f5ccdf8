import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../../components/ui/IconButton'
import { canOpenMaps, dialPhone, openInMaps } from '../../../services/device/outsideApps'
import { leaveFor } from './leaveFor'

type Props = { customer: Pick<Row<'customers'>, 'name' | 'address' | 'geo' | 'contacts'> }

/** Calls a customer, or finds the way there. */
export function ReachButtons({ customer }: Props) {
  const { t } = useTranslation('day')
  const { name, address, geo } = customer
  const contact = customer.contacts.find(({ phone }) => phone)
  return (
    <>
      {contact && (
        <IconButton
          kind="soft"
          hue="success"
          icon="call-outline"
          label={t('call', { name })}
          onPress={() => leaveFor(dialPhone(contact.phone))}
        />
      )}
      {canOpenMaps && !!(geo ?? address) && (
        <IconButton
          kind="soft"
          hue="progress"
          icon="navigate-outline"
          label={t('wayTo', { name })}
          onPress={() => leaveFor(openInMaps(customer))}
        />
      )}
    </>
  )
}

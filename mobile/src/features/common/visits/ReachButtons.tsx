import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../../components/ui/IconButton'
import { toast } from '../../../components/ui/toast'
import { canOpenMaps, dialPhone, openInMaps } from '../../../services/device/outsideApps'

type Props = { customer: Pick<Row<'customers'>, 'name' | 'address' | 'geo' | 'contacts'> }

/** Calls a customer, or finds the way there. */
export function ReachButtons({ customer }: Props) {
  const { t } = useTranslation('day')
  const { name, address, geo } = customer
  const contact = customer.contacts.find(({ phone }) => phone)
  const report = (opened: boolean) => opened || toast(t('noApp'), { tone: 'error' })
  return (
    <>
      {contact && (
        <IconButton
          kind="soft"
          hue="success"
          icon="call-outline"
          label={t('call', { name })}
          onPress={() => dialPhone(contact.phone).then(report)}
        />
      )}
      {canOpenMaps && !!(geo ?? address) && (
        <IconButton
          kind="soft"
          hue="progress"
          icon="navigate-outline"
          label={t('wayTo', { name })}
          onPress={() => openInMaps(customer).then(report)}
        />
      )}
    </>
  )
}

import { access } from './texts/access'
import { admin } from './texts/admin'
import { catalogue } from './texts/catalogue'
import { chat } from './texts/chat'
import { common } from './texts/common'
import { customers } from './texts/customers'
import { day } from './texts/day'
import { deliveries } from './texts/deliveries'
import { documents } from './texts/documents'
import { errors } from './texts/errors'
import { fieldwork } from './texts/fieldwork'
import { imports } from './texts/imports'
import { inbox } from './texts/inbox'
import { orders } from './texts/orders'
import { oneC } from './texts/oneC'
import { plan } from './texts/plan'
import { tracking } from './texts/tracking'
import { payments } from './texts/payments'
import { printing } from './texts/printing'
import { reports } from './texts/reports'
import { shell } from './texts/shell'
import { team } from './texts/team'

export const namespaces = {
  common,
  shell,
  errors,
  access,
  admin,
  customers,
  catalogue,
  orders,
  documents,
  day,
  deliveries,
  team,
  chat,
  inbox,
  fieldwork,
  imports,
  reports,
  printing,
  payments,
  tracking,
  plan,
  oneC,
}

type Namespaces = typeof namespaces

declare module 'i18next' {
  interface CustomTypeOptions {
    // Listing them all lets any `t` take a prefixed key, such as `orders:title`.
    defaultNS: ['common', ...(keyof Namespaces)[]]
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] }
  }
}

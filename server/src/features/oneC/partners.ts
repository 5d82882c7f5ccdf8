import { MAX_CONTACTS } from '@sales/domain/entities/customers'
import type { ExchangeRow } from '@sales/domain/protocol/exchange'
import { groupBy } from '@sales/domain/rules/grouping'
import { findDefaultTerms } from '../customers/defaultTerms'
import { living, type Catalogues, type Item } from './catalogues'
import { nameOf } from './goods'
import type { Link } from './link'

const IN_FORCE = 'Действует'

const fold = (name: string) =>
  name.toLowerCase().replaceAll('ё', 'е').split(/\s+/).filter(Boolean).sort().join(' ')

/** Each user of 1C, by key, whose name there is just one of our users' name or login. */
export async function matchUsers({ server, orgId }: Link, all: Catalogues) {
  const ours = await server.db
    .selectFrom('users')
    .select(['id', 'login', 'name', 'role'])
    .where('orgId', '=', orgId)
    .where('active', '=', true)
    .execute()
  const byName = groupBy(ours, ({ name }) => fold(name))
  const byLogin = groupBy(ours, ({ login }) => fold(login))
  return new Map(
    living(all.users).flatMap(({ Ref_Key, Description }) => {
      const [user, namesake] = byLogin.get(fold(Description)) ?? byName.get(fold(Description)) ?? []
      return user && !namesake ? [[Ref_Key, user] as const] : []
    }),
  )
}

export const clientsIn = ({ partners }: Catalogues) => living(partners).filter((row) => row.Клиент)

export const counterpartiesByPartner = ({ counterparties }: Catalogues) =>
  groupBy(living(counterparties), (row) => row.Партнер_Key)

export async function customerRows(
  link: Link,
  all: Catalogues,
): Promise<ExchangeRow<'customers'>[]> {
  const users = await matchUsers(link, all)
  const counterparties = counterpartiesByPartner(all)
  return clientsIn(all).map((row) => {
    const listed = (type: string) =>
      row.КонтактнаяИнформация.flatMap((line) => (line.Тип === type && line.Представление) || [])
    const phones = listed('Телефон').slice(0, MAX_CONTACTS)
    const manager = users.get(row.ОсновнойМенеджер_Key ?? '')
    // What 1C does not know is left out, so that what was entered here stays.
    return {
      id: row.Ref_Key,
      name: nameOf(row),
      taxId: counterparties.get(row.Ref_Key)?.[0]?.ИНН.slice(0, 50) || undefined,
      address: listed('Адрес')[0]?.slice(0, 500),
      contacts: phones[0]
        ? phones.map((phone) => ({ name: '', phone: phone.slice(0, 50) }))
        : undefined,
      agentLogins: manager?.role === 'agent' ? [manager.login] : undefined,
    }
  })
}

/**
 * Ours is a pair in 1C: an agreement gives the prices, and a contract the credit. Its id holds both
 * keys, the partner's standing in where there is no contract.
 */
export async function contractRows(link: Link, all: Catalogues, partners = clientsIn(all)) {
  const { settings, server, orgId } = link
  const { creditLimit } = await findDefaultTerms(server.db, orgId)
  const inForce = (row: Item<'agreements' | 'contracts'>) =>
    row.Статус === IN_FORCE && (row.Организация_Key ?? settings.company) === settings.company
  // With no price type, it would sell at our base prices, which 1C knows nothing of.
  const isPriced = (row: Item<'agreements'>) =>
    inForce(row) && all.priceTypes.get(row.ВидЦен_Key ?? '')?.DeletionMark === false
  const priced = living(all.agreements).filter(isPriced)
  const agreements = groupBy(priced, (row) => row.Партнер_Key)
  const standard = priced.filter((row) => row.Ref_Key === settings.agreement)
  const contracts = groupBy(
    living(all.contracts).filter((row) => inForce(row) && row.ТипДоговора === 'СПокупателем'),
    (row) => row.Партнер_Key,
  )

  return partners.flatMap(({ Ref_Key: customerId }) => {
    const own = agreements.get(customerId) ?? standard
    return (contracts.get(customerId) ?? [null]).flatMap((contract) =>
      own.map((agreement) => {
        const number = contract && (contract.Номер || contract.Description)
        const names = [number, (!number || own.length > 1) && agreement.Description]
        const limit = contract?.ОграничиватьСуммуЗадолженности
          ? Math.max(0, contract.ДопустимаяСуммаЗадолженности)
          : null
        const discount = Math.min(100, Math.max(0, agreement.ПроцентРучнойСкидки))
        const ends = [contract?.ДатаОкончанияДействия, agreement.ДатаОкончанияДействия]
        return {
          id: `${contract?.Ref_Key ?? customerId}:${agreement.Ref_Key}`,
          customerId,
          number: nameOf({ Description: names.filter(Boolean).join(' · ') }),
          priceTypeId: agreement.ВидЦен_Key,
          discountPct: settings.discountFromAgreement ? discount : 0,
          creditLimit: contract ? limit : creditLimit,
          validTo: ends.filter(Boolean).sort()[0] ?? null,
        }
      }),
    )
  })
}

import { Fault } from '../notes'
import { stableId } from '../plan'
import type { Cell } from '../reading/grid'
import { loadDirectory } from '../sheets/directory'
import { userFinder } from '../sheets/references'
import type { Sheet } from '../sheets/sheet'
import type { SheetRow } from '../sheets/sheetRow'
import { foldName, readCode, readWeekdays, readYesNo, splitList } from '../sheets/words'

type CustomerRow = SheetRow<'customers'>

function readPoint(cell: Cell) {
  const [, lat, lon] =
    /^(-?\d+(?:[.,]\d+)?)(?:\s*[,;]\s*|\s+)(-?\d+[.,]\d+)$/.exec(String(cell)) ?? []
  if (!lat || !lon) throw new Fault('not_an_option', { value: cell, options: '41.3111, 69.2797' })
  return { lat: Number(lat.replace(',', '.')), lon: Number(lon.replace(',', '.')) }
}

function geoOf(row: CustomerRow) {
  if (!row.isFilled('lat') && !row.isFilled('lon')) return row.read('geo', readPoint)
  row.needs('lat')
  row.needs('lon')
  return {
    lat: row.decimal('lat', { min: -90, max: 90, decimals: 20 }) ?? 0,
    lon: row.decimal('lon', { min: -180, max: 180, decimals: 20 }) ?? 0,
  }
}

/** `Anna +998 90 123 45 67; Oleg: 555-12-34` */
function readContacts(cell: Cell) {
  return splitList(readCode(cell), /[;\n]/).map((contact) => {
    const phone = /[+(]?\d[\d\s()-]{3,30}\d/.exec(contact)?.[0] ?? ''
    return { name: contact.replace(phone, '').replace(/^[\s,:–-]+|[\s,:–-]+$/g, ''), phone }
  })
}

function contactsOf(row: CustomerRow) {
  const [name, phone] = [row.text('contactName'), row.code('phone')]
  const listed = row.read('contacts', readContacts)
  if (!name && !phone) return name === null || phone === null ? null : listed
  const phones = phone ? splitList(phone) : ['']
  return [...phones.map((each) => ({ name: name ?? '', phone: each })), ...(listed ?? [])]
}

export async function planCustomers(sheet: Sheet<'customers'>) {
  const { plan } = sheet
  plan.counted = ['customers']
  sheet.needs('name', 'taxId', 'id')
  const customers = await loadDirectory(plan.org, 'customers', ['taxId', 'name', 'address'])
  const findUser = await userFinder(plan.org)

  // Outlets of one company share a tax id and may share a name, so the file's own repeats decide
  // how much it takes to tell its rows apart.
  const repeats = new Map<string, number>()
  const keysOf = (row: CustomerRow) => {
    const [taxId = '', name = '', address = ''] = (['taxId', 'name', 'address'] as const).map(
      (field) => row.peek(field),
    )
    return { taxId, name: foldName(name), address: foldName(address) }
  }
  await sheet.lookAhead((row) => {
    const { taxId, name } = keysOf(row)
    for (const key of [taxId, `${taxId}\n${name}`]) repeats.set(key, (repeats.get(key) ?? 0) + 1)
  })

  function identify(row: CustomerRow) {
    const { taxId, name, address } = keysOf(row)
    const sharesTaxId = !taxId || repeats.get(taxId) !== 1
    const sharesName = repeats.get(`${taxId}\n${name}`) !== 1
    const namesakes = customers.matching('name', name)
    let matches = taxId ? customers.matching('taxId', taxId) : namesakes
    if (matches.length === 0) matches = namesakes.filter((entry) => !entry.taxId)
    if (name && (sharesTaxId || matches.length > 1)) {
      matches = matches.filter((entry) => foldName(entry.name) === name)
    }
    if (address && (sharesName || matches.length > 1)) {
      matches = matches.filter((entry) => foldName(entry.address ?? '') === address)
    }
    if (matches.length > 1) throw new Fault('several_found', { value: taxId || name })
    return matches[0]?.id ?? stableId('customers', taxId, name, address)
  }

  await sheet.eachRow((row) => {
    row.needs('name', 'taxId', 'id')
    const key = (['id', 'name'] as const).find((field) => row.isFilled(field)) ?? 'taxId'
    const customer = {
      id: row.read(key, (cell) => (key === 'id' ? readCode(cell) : identify(row))),
      name: row.text('name'),
      taxId: row.code('taxId'),
      address: row.text('address'),
      geo: geoOf(row),
      contacts: contactsOf(row),
      category: row.text('category'),
      visitDays: row.read('visitDays', readWeekdays),
      debt: row.money('debt', { signed: true }),
      blocked: row.read('blocked', readYesNo),
      blockReason: row.text('blockReason'),
      agentLogins: row.read('agentLogins', (cell) =>
        splitList(String(cell)).map((agent) => findUser(agent).login),
      ),
    }
    if (row.isSound) plan.add('customers', row.number, customer, key)
  })
}

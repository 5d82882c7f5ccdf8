import { hash } from '@node-rs/argon2'
import { Refusal } from '@sales/domain/protocol/refusal'
import { newUserBody } from '@sales/domain/protocol/session'
import { can } from '@sales/domain/rules/access'
import type { z } from 'zod'
import type { ServerContext } from '../../../context'
import { inSlices } from '../../../storage/slices'
import { changeUser, createUser, orgIdsOf } from '../../admin/users'
import { Fault } from '../notes'
import type { Cell } from '../reading/grid'
import type { Sheet } from '../sheets/sheet'
import type { SheetRow } from '../sheets/sheetRow'
import { foldName, optionReader, readCode, readYesNo } from '../sheets/words'
import type { StagedUser } from '../slices'

const readRole = optionReader({
  agent: ['агент', 'торговый представитель', 'sales agent'],
  forwarder: ['экспедитор'],
  supervisor: ['супервайзер', 'руководитель'],
  admin: ['administrator', 'администратор', 'админ'],
})

const readBy =
  <Value>(schema: z.ZodType<Value>) =>
  (cell: Cell) => {
    const result = schema.safeParse(readCode(cell))
    if (result.success) return result.data
    throw new Fault('bad_value', { detail: result.error.issues[0]?.message ?? '' })
  }

export async function planUsers(sheet: Sheet<'users'>, actorId: string | null) {
  const { plan } = sheet
  const { db, orgId } = plan.org
  const { shape } = newUserBody
  sheet.needs('login')
  const members = await db
    .selectFrom('accounts')
    .select(['id', 'login', 'name', 'role', 'supervisorId', 'active', 'messengerChatId'])
    .where('id', 'in', db.selectFrom('users').select('id').where('orgId', '=', orgId))
    .execute()
  const loginById = new Map(members.map(({ id, login }) => [id, login]))
  const known = new Map(
    members.map((member) => [
      member.login,
      { ...member, supervisorLogin: loginById.get(member.supervisorId ?? '') ?? null },
    ]),
  )
  const staff = new Map<string, StagedUser>(known)
  const entries = new Map<
    string,
    { row: SheetRow<'users'>; user: StagedUser; password?: string | null }
  >()

  await sheet.eachRow((row) => {
    row.needs('login')
    const login = row.read('login', readBy(shape.login))
    if (!login) return
    if (!known.has(login))
      for (const field of ['name', 'role', 'password'] as const) row.needs(field)
    else if (row.isFilled('password')) plan.warnings.addOnce('password_kept', '')
    const other = entries.get(login)?.row.number
    if (other) row.fail('login', 'repeated_row', { other })
    const user = {
      login,
      name: row.read('name', readBy(shape.name)) ?? undefined,
      role: row.read('role', readRole) ?? undefined,
      messengerChatId: row.read('messengerChatId', readBy(shape.messengerChatId)),
      active: row.read('active', readYesNo) ?? undefined,
    }
    const password = known.has(login) ? null : row.read('password', readBy(shape.password))
    if (!row.isSound) return
    entries.set(login, { row, user, password })
    const before = known.get(login)
    staff.set(login, {
      ...before,
      login,
      name: user.name ?? before?.name,
      role: user.role ?? before?.role,
    })
  })

  for (const { row, user } of entries.values()) {
    user.supervisorLogin = row.read('supervisor', (cell) => {
      const value = foldName(loginById.get(String(cell)) ?? String(cell))
      const namesakes = [...staff.values()].filter(({ name = '' }) => foldName(name) === value)
      const manager = staff.get(value) ?? (namesakes.length === 1 ? namesakes[0] : undefined)
      if (!manager?.role) throw new Fault('not_found', { value: cell })
      if (!can(manager.role, 'manageTeam')) throw new Fault('not_a_manager', { value: cell })
      return manager.login
    })
  }
  const supervisorOf = (login: string) => {
    const given = entries.get(login)?.user.supervisorLogin
    return given === undefined ? known.get(login)?.supervisorLogin : given
  }
  const taken = await inSlices(
    [...entries.keys()].filter((login) => !known.has(login)),
    (slice) => db.selectFrom('accounts').select('login').where('login', 'in', slice).execute(),
  )
  for (const { login } of taken)
    entries.get(login)?.row.fail('login', 'login_taken', { value: login })

  const administered = actorId && (await orgIdsOf(db, actorId))
  const changed = []
  for (const [login, entry] of entries) {
    const { row, user } = entry
    const chain = new Set<string>()
    let above = supervisorOf(login)
    for (; above && !chain.has(above); above = supervisorOf(above)) chain.add(above)
    if (above) row.fail('supervisor', 'manager_loop')
    const before = known.get(login)
    const differs = (
      Object.keys(user) as (keyof StagedUser & keyof NonNullable<typeof before>)[]
    ).some((field) => user[field] !== undefined && user[field] !== before?.[field])
    plan.tally[!before ? 'created' : differs ? 'updated' : 'unchanged']++
    if (differs) changed.push({ ...entry, depth: chain.size })
    if (!before || !differs) continue
    const stepsDown =
      before.role === 'admin' && (user.active === false || (user.role ?? 'admin') !== 'admin')
    if (stepsDown) row.fail(user.active === false ? 'active' : 'role', 'admin_steps_down')
    if (administered && (await orgIdsOf(db, before.id)).some((id) => !administered.includes(id))) {
      row.fail('login', 'login_taken', { value: login })
    }
  }
  // Managers go first, so that each exists by the time their team names them.
  const ordered = changed.sort((a, b) => a.depth - b.depth)
  for (const { user } of ordered) plan.slices.push({ user })
  plan.prepare = async () => {
    for (const { user, password } of ordered) if (password) user.passwordHash = await hash(password)
  }
}

/** Safe to repeat, as it is after a crash. The admin's rights were checked with the file. */
export async function storeUser(
  server: ServerContext,
  { orgId }: { orgId: string },
  { supervisorLogin, passwordHash, login, ...fields }: StagedUser,
) {
  const idOf = async (wanted: string) => {
    const members = server.db.selectFrom('users').select('id').where('orgId', '=', orgId)
    return (await members.where('login', '=', wanted).executeTakeFirst())?.id
  }
  const supervisorId = supervisorLogin && (await idOf(supervisorLogin))
  const changes = supervisorId === undefined ? fields : { ...fields, supervisorId }
  const id = await idOf(login)
  if (id) return void (await changeUser(server, null, id, changes))
  const { name, role } = fields
  if (!passwordHash || !name || !role)
    throw new Refusal('not_found', `No user has the login ${login}`)
  const user = await createUser(server, null, {
    ...changes,
    login,
    name,
    role,
    passwordHash,
    orgIds: [orgId],
  })
  if (fields.active === false) await changeUser(server, null, user.id, { active: false })
}

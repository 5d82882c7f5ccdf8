import { expect, test } from 'vitest'
import { startCompany } from '../../setup/company'
import { foundCompany, ok, PASSWORD } from '../../setup/people'

const cause = ({ status, body: { error } }) => [status, error.details?.reason ?? error.code]
const SECOND = { name: 'Second', timeZone: 'UTC', currency: 'USD' }

test('a taken login is refused in any letter case, on creation and on change', async () => {
  const { admin, forwarder, orgId } = await startCompany()
  const user = {
    login: ' Agent ',
    name: 'Other',
    password: PASSWORD,
    role: 'agent',
    orgIds: [orgId],
  }
  expect(cause(await admin.post('/admin/users', user))).toEqual([409, 'login_taken'])
  expect(cause(await admin.patch(`/admin/users/${forwarder.id}`, { login: 'AGENT' }))).toEqual([
    409,
    'login_taken',
  ])
})

test('a bad manager is refused by its cause, and nothing changes', async () => {
  const { installation, admin, agent, supervisor, addUser } = await startCompany()
  const stranger = (await foundCompany(installation, 'stranger')).admin
  const junior = await addUser('junior', 'supervisor', { supervisorId: supervisor.id })
  const appoint = async (supervisorId) =>
    cause(await admin.patch(`/admin/users/${supervisor.id}`, { supervisorId, name: 'Renamed' }))
  expect(await appoint(junior)).toEqual([422, 'manager_loop'])
  expect(await appoint(supervisor.id)).toEqual([422, 'manager_loop'])
  expect(await appoint(stranger.id)).toEqual([422, 'foreign_manager'])
  expect(await appoint(agent.id)).toEqual([422, 'not_a_manager'])
  expect(ok(await admin.get(`/admin/users/${supervisor.id}`))).toMatchObject({
    name: 'supervisor',
    supervisorId: null,
  })
})

test('the last admin cannot be deactivated, demoted or removed', async () => {
  const { admin, addUser } = await startCompany()
  const second = ok(await admin.post('/admin/organisations', SECOND))
  await addUser('deputy', 'admin')
  for (const change of [{ active: false }, { role: 'agent' }, { orgIds: [admin.orgId] }]) {
    const reply = await admin.patch(`/admin/users/${admin.id}`, change)
    expect(reply.body.error).toMatchObject({
      code: 'last_admin',
      details: { organisation: 'Second' },
    })
  }
  ok(await admin.patch(`/admin/users/${admin.id}`, { orgIds: [second.id] }))
})

test('two admins who deactivate each other at once leave one', async () => {
  const { admin, hire } = await startCompany()
  const deputy = await hire('deputy', 'admin')
  const replies = await Promise.all([
    admin.patch(`/admin/users/${deputy.id}`, { active: false }),
    deputy.patch(`/admin/users/${admin.id}`, { active: false }),
  ])
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1)
})

test('an admin changes only users all of whose organisations are theirs', async () => {
  const { admin, agent, orgId, hire } = await startCompany()
  const local = await hire('local', 'admin')
  const second = ok(await admin.post('/admin/organisations', SECOND))
  const path = `/admin/users/${agent.id}`
  expect((await local.patch(path, { orgIds: [orgId, second.id] })).status).toBe(404)
  ok(await admin.patch(path, { orgIds: [orgId, second.id] }))
  expect(cause(await local.patch(path, { password: 'taken over' }))).toEqual([403, 'shared_user'])
  for (const action of ['invite', 'one-time-code', 'reset-device']) {
    expect(cause(await local.post(`${path}/${action}`))).toEqual([403, 'shared_user'])
  }
  expect(ok(await local.get(path))).toMatchObject({ shared: true, orgIds: [orgId] })
})

test('a new role holds for a token issued under the old one, and the audit log has no secret', async () => {
  const { admin, supervisor, orgId } = await startCompany()
  const log = `/admin/audit?orgId=${orgId}&subjectId=${supervisor.id}`
  expect((await supervisor.get(log)).status).toBe(403)
  ok(await admin.patch(`/admin/users/${supervisor.id}`, { role: 'admin' }))
  expect(ok(await supervisor.get(log)).items[0]).toMatchObject({
    actorName: 'admin',
    before: { role: 'supervisor' },
    after: { role: 'admin' },
  })
  ok(await admin.patch(`/admin/users/${supervisor.id}`, { password: 'a new secret' }))
  expect(JSON.stringify(ok(await admin.get(log)))).not.toMatch(/secret|argon/)
})

import { verify } from '@node-rs/argon2'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { passwordChangeBody } from '@sales/domain/protocol/session'
import type { z } from 'zod'
import type { ServerContext } from '../../context'
import { changeUser } from '../admin/users'
import { countAttempts, refuseIfExhausted, type Attempt } from './attempts'
import type { Caller } from './callers'

export async function changeOwnPassword(
  server: ServerContext,
  caller: Caller,
  { currentPassword, password }: z.output<typeof passwordChangeBody>,
) {
  const guess: Attempt = ['wrongPasswords', caller.login]
  await refuseIfExhausted(server, guess)
  const { passwordHash } = await server.db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow()
  if (!(await verify(passwordHash, currentPassword))) {
    await countAttempts(server, guess)
    throw new Refusal('wrong_password', 'The current password is wrong', {
      field: 'currentPassword',
    })
  }
  await changeUser(server, caller, caller.id, { password })
}

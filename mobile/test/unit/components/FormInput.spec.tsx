import { fireEvent, render, screen } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'

import { AppButton } from '../../../src/components/ui/AppButton'
import { FormInput } from '../../../src/components/ui/FormInput'
import { i18n } from '../../../src/i18n/i18n'

function PasswordForm({ refusal }) {
  const { control, setError } = useForm({ defaultValues: { password: '' } })
  return (
    <>
      <FormInput control={control} name="password" label="Password" secure />
      <AppButton label="Check" onPress={() => setError('password', { message: refusal })} />
    </>
  )
}

test('a password starts hidden and can be shown', () => {
  render(<PasswordForm />)
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)
  fireEvent.press(screen.getByLabelText('Show password'))
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

test.each([
  ['sample_code', 'Worded from its code'],
  ['Too short: use 8 or more.', 'Too short: use 8 or more.'],
])('the error %s shows beside its field', async (refusal, shown) => {
  i18n.addResource('en', 'errors', 'sample_code', 'Worded from its code')
  render(<PasswordForm refusal={refusal} />)
  fireEvent.press(screen.getByRole('button', { name: 'Check' }))
  expect(await screen.findByText(shown)).toBeOnTheScreen()
})

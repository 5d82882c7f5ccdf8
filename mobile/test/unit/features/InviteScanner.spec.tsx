import { inviteLink } from '@sales/domain/rules/invite'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { InviteScanner } from '../../../src/features/access/InviteScanner'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true, status: 'granted' }) },
  CameraView: (props) => require('react').createElement('View', { ...props, testID: 'camera' }),
}))
jest.mock('../../../src/services/device/deviceIdentity', () => ({ isBrowser: false }))
jest.mock('../../../src/services/device/connectivity', () => ({ onForeground: () => () => {} }))

it('goes on looking past another QR code, and closes on an invite', async () => {
  const onInvite = jest.fn()
  const link = inviteLink('https://sales.example.com', 'a'.repeat(32))
  render(<InviteScanner onInvite={onInvite} />)
  fireEvent.press(screen.getByText('Scan an invite'))
  const camera = await screen.findByTestId('camera')
  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] })

  fireEvent(camera, 'barcodeScanned', { data: 'https://example.com/menu' })
  expect(screen.getByText(/not an invite/)).toBeTruthy()
  expect(onInvite).not.toHaveBeenCalled()

  fireEvent(camera, 'barcodeScanned', { data: link })
  expect(onInvite.mock.calls).toEqual([[link]])
  expect(screen.queryByTestId('camera')).toBeNull()
})

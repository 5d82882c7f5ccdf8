import { inviteLink } from '@sales/domain/rules/invite'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { createStore } from 'zustand/vanilla'

import { AccessFlow } from '../../../src/features/access/AccessFlow'
import { SessionContext } from '../../../src/state/session'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true, status: 'granted' }) },
  CameraView: (props) => require('react').createElement('View', { ...props, testID: 'camera' }),
}))
jest.mock('expo-linking', () => ({ useLinkingURL: () => null }))
jest.mock('../../../src/services/device/deviceIdentity', () => ({ isBrowser: false }))
jest.mock('../../../src/services/device/connectivity', () => ({ onForeground: () => () => {} }))
jest.mock('../../../src/services/session/leftBehind', () => ({}))
jest.mock('../../../src/services/api/access', () => ({
  isOurServer: async () => true,
  findInvitation: () => new Promise((resolve) => setTimeout(resolve, 20, { login: 'nino' })),
}))

it('takes a fresh install from a scanned invite to a sign-in with the login filled in', async () => {
  const state = createStore(() => ({ serverUrl: null, profile: null, endedBy: null }))
  const session = { state, useServer: async (serverUrl) => state.setState({ serverUrl }) }
  render(
    <SessionContext value={session}>
      <AccessFlow />
    </SessionContext>,
  )
  fireEvent.press(screen.getByText('Scan an invite'))
  const camera = await screen.findByTestId('camera')
  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] })
  fireEvent(camera, 'barcodeScanned', { data: 'https://example.com/menu' })
  expect(screen.getByText('This QR code is not an invite')).toBeTruthy()

  const link = inviteLink('https://sales.example.com', 'a'.repeat(32))
  fireEvent(camera, 'barcodeScanned', { data: link })
  expect(screen.queryByTestId('camera')).toBeNull()
  fireEvent.press(screen.getByText('Continue'))
  await screen.findByDisplayValue('nino', {}, { timeout: 10_000 })
  expect(state.getState().serverUrl).toBe('https://sales.example.com')
}, 60_000)

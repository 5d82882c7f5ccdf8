import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'

import { PrintReceiptButton } from '../../../src/features/common/printer/PrintReceiptButton'
import { Viewfinder } from '../../../src/features/common/scanning/Viewfinder'
import { openAppSettings } from '../../../src/services/device/outsideApps'
import { getPrinterAccess } from '../../../src/services/device/printer'

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }))
jest.mock('../../../src/services/device/printer', () => ({ getPrinterAccess: jest.fn() }))
jest.mock('../../../src/services/device/deviceIdentity', () => ({ isBrowser: false }))
jest.mock('../../../src/services/device/connectivity', () => ({ onForeground: () => () => {} }))
jest.mock('../../../src/services/device/outsideApps', () => ({
  canOpenAppSettings: true,
  openAppSettings: jest.fn(),
}))
jest.mock('../../../src/services/printing/receipts', () => ({}))
jest.mock('../../../src/navigation/navigator', () => ({}))
jest.mock('../../../src/state/session', () => ({ useCan: () => true, useWorkspace: () => ({}) }))

it('offers the settings where the camera is denied', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'denied',
    canAskAgain: false,
  })
  render(<Viewfinder height={100} />)
  fireEvent.press(await screen.findByText('Open settings'))
  expect(openAppSettings).toHaveBeenCalled()
})

it('hides printing only where Bluetooth is denied', async () => {
  getPrinterAccess.mockResolvedValueOnce('denied').mockResolvedValueOnce('undetermined')
  render(
    <>
      <PrintReceiptButton payment={{ status: 'sent', receiptPrinted: true }} />
      <PrintReceiptButton payment={{ status: 'sent', receiptPrinted: false }} />
    </>,
  )
  await screen.findByText('Print receipt')
  expect(screen.queryByText('Print a copy')).toBeNull()
})

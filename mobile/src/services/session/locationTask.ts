import { recordFixes } from '../../storage/commands/shift'
import { defineLocationHandler, stopLocationSampling } from '../device/location'
import { deviceSession } from './deviceSession'

// The system may start the app only to deliver positions, so this is defined as the bundle loads.
defineLocationHandler(async (fixes) => {
  const { engine } = (await deviceSession()).state.getState()
  const isOnShift = engine !== null && (await recordFixes(engine.connected, fixes))
  if (!isOnShift) await stopLocationSampling()
})

import qrcode from 'qrcode-generator'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { palette } from '../../../theme/palette'

const SIZE = 232
/** Scanners need this many empty cells around the code. */
const QUIET_ZONE = 4

function drawQr(text: string) {
  const qr = qrcode(0, 'M')
  // The library takes each character for one byte.
  qr.addData(String.fromCharCode(...new TextEncoder().encode(text)))
  qr.make()
  const cells = Array.from({ length: qr.getModuleCount() }, (_, index) => index)
  const squares = cells.flatMap((row) =>
    cells
      .filter((column) => qr.isDark(row, column))
      .map((column) => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  )
  return { path: squares.join(''), side: cells.length + 2 * QUIET_ZONE }
}

export function QrPicture({ text, label }: { text: string; label: string }) {
  const { path, side } = drawQr(text)
  return (
    <View accessible role="img" aria-label={label} className="self-center bg-white">
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={palette.black} />
      </Svg>
    </View>
  )
}

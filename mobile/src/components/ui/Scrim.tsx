import * as React from 'react'
import { KeyboardAvoidingView, Modal, View } from 'react-native'

import { palette, translucent } from '../../theme/palette'

type Props = { label: string; centred: boolean; onClose: () => void; children: React.ReactNode }

/** Dims the screen behind a sheet or dialog. A tap outside, Back or Escape closes it. */
export function Scrim({ label, centred, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: translucent(palette.black, 0.5) }}
      >
        <View className={`flex-1 items-center ${centred ? 'justify-center p-6' : 'justify-end'}`}>
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

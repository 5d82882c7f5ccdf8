import { Refusal } from '@sales/domain/protocol/refusal'
import type { CameraView } from 'expo-camera'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Sheet } from '../../../components/ui/Sheet'
import { useAction } from '../../../hooks/useAction'
import { Viewfinder } from '../scanning/Viewfinder'

const FIRST_FRAME = { tries: 50, pauseMs: 100 }

/** A browser calls its camera ready before the first frame has come. */
async function takePicture(camera: React.RefObject<CameraView | null>) {
  for (let tries = 0; tries < FIRST_FRAME.tries; tries++) {
    try {
      return await camera.current?.takePictureAsync({ quality: 0.9 })
    } catch (error) {
      if (Object(error).code !== 'ERR_CAMERA_NOT_READY') break
      await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME.pauseMs))
    }
  }
  return null
}

type Props = { onTaken: (uri: string) => Promise<void>; onClose: () => void }

export function CameraSheet({ onTaken, onClose }: Props) {
  const { t } = useTranslation('fieldwork')
  const { height } = useWindowDimensions()
  const camera = React.useRef<CameraView>(null)
  const [ready, setReady] = React.useState(false)

  const shoot = useAction(async () => {
    const picture = await takePicture(camera)
    if (!picture) throw new Refusal('camera_failed', 'The camera gave no picture')
    await onTaken(picture.uri)
    onClose()
  })

  return (
    <Sheet
      visible
      title={t('camera.title')}
      onClose={onClose}
      footer={
        <AppButton
          icon="camera"
          label={t('camera.shoot')}
          disabled={!ready}
          busy={shoot.busy}
          onPress={shoot.run}
        />
      }
    >
      <Viewfinder ref={camera} height={height * 0.55} onCameraReady={() => setReady(true)} />
    </Sheet>
  )
}

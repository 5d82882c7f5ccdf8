import { CameraView, type CameraViewProps } from 'expo-camera'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '../../../components/ui/IconButton'
import { Notice } from '../../../components/ui/Notice'
import { useDeviceAccess } from '../../../hooks/useDeviceAccess'
import { getCameraAccess, requestCameraAccess } from '../../../services/device/cameraAccess'
import { isBrowser } from '../../../services/device/deviceIdentity'
import { AccessDeniedNotice } from './AccessDeniedNotice'

type Props = Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned' | 'onCameraReady'
> & { height: number; ref?: React.Ref<CameraView> }

/** The back camera's picture. It asks for the permission, and says so where there is none. */
export function Viewfinder({ height, ...camera }: Props) {
  const { t } = useTranslation('fieldwork')
  const { access } = useDeviceAccess(getCameraAccess, requestCameraAccess)
  const [failed, setFailed] = React.useState(false)
  const [torch, setTorch] = React.useState(false)

  if (access === 'denied') return <AccessDeniedNotice to="camera" />
  if (failed) return <Notice tone="error" title={t('refusal.camera_failed')} />
  return (
    <View className="overflow-hidden rounded-2xl bg-black" style={{ height }}>
      {access === 'granted' && (
        <CameraView
          {...camera}
          facing="back"
          enableTorch={torch}
          onMountError={() => setFailed(true)}
          style={{ flex: 1 }}
        />
      )}
      {!isBrowser && (
        <View className="absolute right-2 top-2">
          <IconButton
            kind="soft"
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  )
}

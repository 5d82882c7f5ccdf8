import { MAX_PHOTOS } from '@sales/domain/entities/fieldwork'
import { Refusal } from '@sales/domain/protocol/refusal'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Icon, type IconName } from '../../../components/ui/Icon'
import { useAction } from '../../../hooks/useAction'
import { useDeviceAccess } from '../../../hooks/useDeviceAccess'
import { getCameraAccess } from '../../../services/device/cameraAccess'
import { isBrowser } from '../../../services/device/deviceIdentity'
import { pickPhotos } from '../../../services/device/photoPicker'
import { addPhoto } from '../../../services/deviceFeatures/photos'
import { useWorkspace } from '../../../state/session'
import { AccessDeniedNotice } from '../scanning/AccessDeniedNotice'
import { CameraSheet } from './CameraSheet'
import { StoredPhoto } from './StoredPhoto'

type SourceProps = { icon: IconName; label: string; disabled: boolean; onPress: () => void }

function SourceTile({ icon, label, disabled, onPress }: SourceProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-1 rounded-2xl border-2 border-dashed border-brand-line bg-brand-wash p-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={26} hue="deep" />
      <AppText variant="strong">{label}</AppText>
    </Pressable>
  )
}

type Props = {
  value: readonly string[]
  /** The photos are kept on the phone. `queuePhotos` sends them. */
  onChange: (photoIds: string[]) => void
  max?: number
  /** A browser always offers its files, as a computer may have no camera. */
  gallery?: boolean
}

export function PhotoInput({ value, onChange, max = MAX_PHOTOS, gallery = false }: Props) {
  const { t } = useTranslation('fieldwork')
  const workspace = useWorkspace()
  const { access, recheck } = useDeviceAccess(getCameraAccess)
  const [shooting, setShooting] = React.useState(false)

  async function keep(uris: readonly string[]) {
    const ids = [...value]
    for (const uri of uris) {
      ids.push(await addPhoto(workspace, uri))
      onChange([...ids])
    }
  }

  const pick = useAction(async () => {
    const picked = await pickPhotos(max - value.length)
    if (picked.ok) await keep(picked.uris)
    else if (picked.reason !== 'cancelled') throw new Refusal('photo_unreadable', picked.reason)
  })

  function handleCameraClose() {
    setShooting(false)
    void recheck()
  }

  const disabled = access === 'denied' || value.length >= max || pick.busy
  return (
    <View className="gap-3">
      {value.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {value.map((id, index) => (
            <View key={id}>
              <StoredPhoto id={id} label={t('photo.numbered', { number: index + 1 })} />
              <Pressable
                role="button"
                aria-label={t('photo.remove', { number: index + 1 })}
                disabled={pick.busy}
                onPress={() => onChange(value.filter((other) => other !== id))}
                className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
              >
                <View className="h-6 w-6 items-center justify-center rounded-full border border-white bg-ink">
                  <Icon name="close" size={16} hue="white" />
                </View>
              </Pressable>
            </View>
          ))}
        </View>
      )}
      {access === 'denied' && <AccessDeniedNotice to="camera" />}
      <View className="flex-row gap-3">
        <SourceTile
          icon="camera-outline"
          label={t('camera.title')}
          disabled={disabled}
          onPress={() => setShooting(true)}
        />
        {(gallery || isBrowser) && (
          <SourceTile
            icon="images-outline"
            label={t('photo.gallery')}
            disabled={disabled}
            onPress={pick.run}
          />
        )}
      </View>
      {max > 1 && value.length > 0 && (
        <AppText variant="label" tone="muted">
          {t('photo.tally', { number: value.length, max })}
        </AppText>
      )}
      {shooting && <CameraSheet onTaken={(uri) => keep([uri])} onClose={handleCameraClose} />}
    </View>
  )
}

import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Picture } from '../../../components/ui/Picture'
import { Sheet } from '../../../components/ui/Sheet'
import { Touchable } from '../../../components/ui/Touchable'
import { findPhotoSource, type PhotoSource } from '../../../services/deviceFeatures/photos'
import { useSyncStatus, useWorkspace } from '../../../state/session'

export const PHOTO_SIDE = 96

type PictureProps = { id: string; label: string; side?: number }

/** A thumbnail of the given side, or else the whole photo, filling its parent. */
export function PhotoPicture({ id, label, side }: PictureProps) {
  const connected = useWorkspace()
  const online = useSyncStatus((status) => status.online)
  const [source, setSource] = React.useState<PhotoSource | null>(null)
  const size = side ? 'thumb' : 'full'
  React.useEffect(() => {
    void findPhotoSource(connected, id, size).then(setSource, () => setSource(null))
  }, [connected, id, size, online])

  return (
    <Picture
      // A picture that failed without a signal is tried again with one.
      key={String(online)}
      source={source}
      label={label}
      size={side}
      fit={side ? 'cover' : 'contain'}
      icon="image-outline"
      className={side ? '' : 'flex-1'}
    />
  )
}

type Props = { id: string; size?: number; label?: string }

/** A thumbnail that opens the whole photo, from this phone or from the server. */
export function StoredPhoto({ id, size = PHOTO_SIDE, label }: Props) {
  const { t } = useTranslation('fieldwork')
  const { height } = useWindowDimensions()
  const [open, setOpen] = React.useState(false)
  const name = label ?? t('photo.name')
  return (
    <>
      <Touchable accessibilityLabel={name} onPress={() => setOpen(true)}>
        <PhotoPicture key={id} id={id} label={name} side={size} />
      </Touchable>
      <Sheet visible={open} title={name} onClose={() => setOpen(false)}>
        <View style={{ height: height * 0.65 }}>
          <PhotoPicture id={id} label={name} />
        </View>
      </Sheet>
    </>
  )
}

export function PhotoGrid({ photoIds }: { photoIds: readonly string[] }) {
  const { t } = useTranslation('fieldwork')
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((id, index) => (
        <StoredPhoto key={id} id={id} label={t('photo.numbered', { number: index + 1 })} />
      ))}
    </View>
  )
}

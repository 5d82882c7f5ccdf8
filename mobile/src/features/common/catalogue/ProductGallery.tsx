import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Picture } from '../../../components/ui/Picture'
import { Touchable } from '../../../components/ui/Touchable'
import { useProductPictures } from './useProductPictures'

type Props = { name: string; photoUrls: readonly string[] }

export function ProductGallery({ name, photoUrls }: Props) {
  const { t } = useTranslation('catalogue')
  const { full, thumbnail } = useProductPictures()
  const [chosen, setChosen] = React.useState(0)
  const url = photoUrls[chosen] ?? photoUrls[0]
  return (
    <View className="gap-2">
      <Picture
        source={url && full(url)}
        label={name}
        fit="contain"
        className={url ? 'h-64 w-64 self-center' : 'h-32'}
      />
      {photoUrls.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', gap: 8 }}
        >
          {photoUrls.map((each, index) => (
            <Touchable
              key={index}
              accessibilityLabel={t('picture', { name, number: index + 1 })}
              onPress={() => setChosen(index)}
              className={`rounded-2xl border-2 p-0.5 ${index === chosen ? 'border-brand' : 'border-line-soft'}`}
            >
              <Picture source={thumbnail([each])} size={52} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  )
}

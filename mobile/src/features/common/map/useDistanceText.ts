import { useTranslation } from 'react-i18next'

import { useFormat } from '../../../hooks/useFormat'

export function useDistanceText() {
  const { t } = useTranslation('tracking')
  const { quantity } = useFormat()
  return (metres: number) =>
    metres < 1000
      ? t('map.metres', { number: Math.round(metres) })
      : t('map.kilometres', { number: quantity(Math.round(metres / 100) / 10) })
}

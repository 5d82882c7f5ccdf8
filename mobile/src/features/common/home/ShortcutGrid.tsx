import { useTranslation } from 'react-i18next'

import { ShortcutTile } from '../../../components/ui/ShortcutTile'
import { TileGrid } from '../../../components/ui/TileGrid'
import { MENU_ICONS, MENUS } from '../../../navigation/menus'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'

const HUES = ['brand', 'indigo', 'emerald', 'amber', 'blue', 'violet'] as const

export function ShortcutGrid() {
  const { t } = useTranslation('shell')
  const { shortcuts } = MENUS[useWorkspace().me.role]
  return (
    <TileGrid columns={shortcuts.length % 3 === 0 ? 3 : 2}>
      {shortcuts.map((name, index) => (
        <ShortcutTile
          key={name}
          label={t(`screen.${name}`)}
          icon={MENU_ICONS[name]}
          hue={HUES[index % HUES.length]}
          onPress={() => goTo(name)}
        />
      ))}
    </TileGrid>
  )
}

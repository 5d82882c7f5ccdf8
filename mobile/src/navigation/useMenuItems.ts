import { useTranslation } from 'react-i18next'

import type { MenuItem } from '../components/ui/MenuItem'
import { useLiveQuery } from '../hooks/useLiveQuery'
import type { Workspace } from '../storage/workspace'
import { MENU_ICONS, type MenuRoute } from './menus'
import { routesFor } from './routeTable'

async function countsByRoute(workspace: Workspace, names: readonly MenuRoute[]) {
  const routes = routesFor(workspace.me.role)
  const counts = new Map<MenuRoute, number | undefined>()
  for (const name of names) {
    const route = routes.get(name)
    if (route) counts.set(name, await route.count?.(workspace))
  }
  return counts
}

/** Rows or tabs for those of the routes that this role has, each with its live count. */
export function useMenuItems(
  names: readonly MenuRoute[],
  open: (name: MenuRoute) => void,
): MenuItem[] {
  const { t } = useTranslation('shell')
  const { data: counts } = useLiveQuery(countsByRoute, names)
  return names
    .filter((name) => !counts || counts.has(name))
    .map((name) => ({
      key: name,
      label: t(`screen.${name}`),
      icon: MENU_ICONS[name],
      count: counts?.get(name),
      onPress: () => open(name),
    }))
}

import { Page } from '../../../components/ui/Page'
import { useRefresh } from '../../../hooks/useRefresh'
import { GreetingBar } from '../../../navigation/ScreenBar'
import { DayCard } from '../../common/home/DayCard'
import { ShortcutGrid } from '../../common/home/ShortcutGrid'
import { TeamOverview } from '../../common/team/TeamOverview'

export function SupervisorHome() {
  return (
    <Page bar={<GreetingBar />} {...useRefresh()}>
      <DayCard />
      <TeamOverview />
      <ShortcutGrid />
    </Page>
  )
}

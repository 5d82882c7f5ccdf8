import { Page } from '../../../components/ui/Page'
import { GreetingBar } from '../../../navigation/ScreenBar'

export function SupervisorHome() {
  return <Page bar={<GreetingBar />} />
}

import { Page } from '../../../components/ui/Page'
import { GreetingBar } from '../../../navigation/ScreenBar'

export function AgentHome() {
  return <Page bar={<GreetingBar />} />
}

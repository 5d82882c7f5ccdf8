import { Page } from '../../../components/ui/Page'
import { GreetingBar } from '../../../navigation/ScreenBar'

export function ForwarderHome() {
  return <Page bar={<GreetingBar />} />
}

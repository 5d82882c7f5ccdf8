import { Page } from '../../../components/ui/Page'
import { GreetingBar } from '../../../navigation/ScreenBar'

export function AdminHome() {
  return <Page bar={<GreetingBar />} />
}

import { Page } from '../../components/ui/Page'

/** All that comes before an organisation is open: server address, sign-in, code and picker. */
export function AccessFlow() {
  return <Page />
}

import { toast } from '../../../components/ui/toast'
import { i18n } from '../../../i18n/i18n'

/** Says so where the phone has no dialler or maps to hand over to. */
export async function leaveFor(opening: Promise<boolean>) {
  if (!(await opening)) toast(i18n.t('day:noApp'), { tone: 'error' })
}
